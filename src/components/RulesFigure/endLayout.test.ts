import {calculateEndScore, createBoules} from './endLayout';

function scoreDistances(distancesA: number[], distancesB: number[], boundaryCm?: number) {
  const {team, scoringBoules} = calculateEndScore({
    boundaryCm,
    boules: [
      ...distancesA.flatMap(distanceCm => createBoules('A', [distanceCm, 0])),
      ...distancesB.flatMap(distanceCm => createBoules('B', [distanceCm, 180])),
    ],
  });
  return {team, points: scoringBoules.length};
}

test("each boule closer than the other team's best scores", () => {
  expect(scoreDistances([5, 30, 9], [12, 14, 40])).toEqual({team: 'A', points: 2});
});

test("a boule as far as the other team's best does not score", () => {
  expect(scoreDistances([12], [5, 12])).toEqual({team: 'B', points: 1});
});

test('equal best boules make the end void', () => {
  expect(scoreDistances([10, 11], [10, 30])).toEqual({team: undefined, points: 0});
});

test('a boule wholly over the boundary is ignored', () => {
  expect(scoreDistances([9], [12, 20], 10)).toEqual({team: 'B', points: 2});
});

test('a boule on the boundary counts', () => {
  expect(scoreDistances([9], [12, 20], 11)).toEqual({team: 'A', points: 1});
});
