import {createBoules, type EndLayout} from 'components/RulesFigure/endLayout';

const OPPONENTS = {A: 'B', B: 'A'} as const;

const EXERCISE_ENDS: EndLayout[] = [
  // A clear count.
  {
    boules: [
      ...createBoules('A', [4, 200], [9, 40], [28, 160]),
      ...createBoules('B', [16, -50], [25, 20], [22, 222]),
    ],
  },
  // A cluster loses to one closer boule.
  {
    boules: [
      ...createBoules('A', [10, 165], [11, 205], [13, 115]),
      ...createBoules('B', [4, -20], [24, 28], [30, -25]),
    ],
  },
  // Every boule counts.
  {
    boules: [
      ...createBoules('A', [20, 195], [26, -28], [27, 150]),
      ...createBoules('B', [5, 130], [9, -60], [14, 20]),
    ],
  },
  // A biberon is worth one point.
  {
    boules: [
      ...createBoules('A', [0, 190], [17, 35], [25, 205]),
      ...createBoules('B', [8, -45], [12, 110], [29, -10]),
    ],
  },
  // A dead boule does not stop the count.
  {
    boundaryCm: 7,
    boules: [
      ...createBoules('A', [9, 5], [22, 160], [28, 205]),
      ...createBoules('B', [5, 150], [15, 225], [31, 178]),
    ],
  },
  // Equal best boules make the end void.
  {
    boules: [
      ...createBoules('A', [10, 180], [15, 60], [28, -22]),
      ...createBoules('B', [10, 0], [23, 215], [27, 155]),
    ],
  },
];

export const END_COUNT = EXERCISE_ENDS.length;

/** Each later attempt has another order, orientation and assignment of teams. Indexes start at 0. */
export function createExerciseEnd(attemptIndex: number, endIndex: number): EndLayout {
  const {boules, boundaryCm} = EXERCISE_ENDS[
    (endIndex + attemptIndex * 2) % END_COUNT
  ] as EndLayout;
  const isSwapped = (attemptIndex * (endIndex + 1)) % 3 === 1;
  const isMirrored = attemptIndex % 2 === 1;
  return {
    boundaryCm,
    boules: boules.map(({team, distanceCm, angleDegrees}) => ({
      team: isSwapped ? OPPONENTS[team] : team,
      distanceCm,
      angleDegrees: isMirrored ? -angleDegrees : angleDegrees,
    })),
  };
}
