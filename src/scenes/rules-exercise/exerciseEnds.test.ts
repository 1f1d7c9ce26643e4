import {DIAGRAM_WIDTH} from 'components/RulesFigure/Diagram';
import {END_DRAWING_HEIGHT, UNITS_PER_CM} from 'components/RulesFigure/EndDrawing';
import {
  BOULE_RADIUS_CM,
  calculateEndScore,
  calculateOffset,
} from 'components/RulesFigure/endLayout';
import {createExerciseEnd, END_COUNT} from './exerciseEnds';

function listEnds(attemptIndex: number) {
  return Array.from({length: END_COUNT}, (_, endIndex) =>
    createExerciseEnd(attemptIndex, endIndex),
  );
}

function listAnswers(attemptIndex: number) {
  return listEnds(attemptIndex)
    .map(calculateEndScore)
    .map(({team = 'void', scoringBoules}) => `${team} ${scoringBoules.length}`);
}

test('the first attempt covers both teams, each point count and a void end', () => {
  expect(listAnswers(0)).toEqual(['A 2', 'B 1', 'B 3', 'A 1', 'B 2', 'void 0']);
});

test.each([0, 1, 2, 3])('attempt %i has other answers than the next', attemptIndex => {
  expect(listAnswers(attemptIndex)).not.toEqual(listAnswers(attemptIndex + 1));
});

test.each(listEnds(0))('the boules of end %# do not overlap', ({boules}) => {
  const offsets = boules.map(calculateOffset);
  const distancesCm = offsets.flatMap((offset, index) =>
    offsets.slice(index + 1).map(other => Math.hypot(offset.x - other.x, offset.y - other.y)),
  );
  expect(Math.min(...distancesCm)).toBeGreaterThan(2 * BOULE_RADIUS_CM);
});

test.each(listEnds(0))('the boules of end %# are inside the diagram', ({boules}) => {
  for (const {x, y} of boules.map(calculateOffset)) {
    expect((Math.abs(x) + BOULE_RADIUS_CM) * UNITS_PER_CM).toBeLessThan(DIAGRAM_WIDTH / 2);
    expect((Math.abs(y) + BOULE_RADIUS_CM) * UNITS_PER_CM).toBeLessThan(END_DRAWING_HEIGHT / 2);
  }
});
