import {createGamePlayer} from '../../../test/fixtures/liveGame';
import {balanceTeams, fitTeams} from './teams';

const players = [
  createGamePlayer('1', 'A', 1300),
  createGamePlayer('2', 'A', 1200),
  createGamePlayer('3', 'B', 1000),
  createGamePlayer('4', null, 900),
];

test('balancing pairs the strongest player with the weakest', () => {
  expect(balanceTeams(players, '2v2')).toEqual({A: ['user-1', 'user-4'], B: ['user-2', 'user-3']});
});

test('a smaller format leaves the last players out', () => {
  expect(fitTeams(players, '1v1')).toEqual({A: ['user-1'], B: ['user-3']});
});

test('a format with room gives an unassigned player the smaller team', () => {
  expect(fitTeams(players, '3v3').B).toEqual(['user-3', 'user-4']);
});
