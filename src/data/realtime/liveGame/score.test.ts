import openApi from '../../../../server/openapi.json';
import {canAppendEnds, MAX_END_POINTS, WINNING_SCORE} from './score';

const {Game, End} = openApi.components.schemas;

test('the winning score equals the limit in openapi.json', () => {
  expect(WINNING_SCORE).toBe(Game.properties.scoreA.maximum);
});

test('the points of an end equal the limit in openapi.json', () => {
  expect(MAX_END_POINTS).toBe(End.properties.points.maximum);
});

test.each([
  ['reaching 13', [{team: 'A', points: 1}], true],
  ['passing 13', [{team: 'A', points: 2}], false],
  [
    'an end after the win',
    [
      {team: 'A', points: 1},
      {team: 'B', points: 1},
    ],
    false,
  ],
])('at 12–0, canAppendEnds decides on %s', (_name, newEnds, expected) => {
  const ends = [
    {team: 'A', points: 6},
    {team: 'A', points: 6},
  ];
  expect(canAppendEnds(ends, newEnds)).toBe(expected);
});
