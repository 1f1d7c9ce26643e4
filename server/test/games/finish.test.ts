import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test, vi} from 'vitest';
import {calculateRatingChange} from '../../src/modules/games/rating.ts';
import {createEndCommand, setUpLiveGame} from '../support/gameClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test.each([
  [[1000], [1000], 16],
  [[1400], [1000], 3],
  [[1000], [1400], 29],
  [[900, 1300], [1000, 1000], 12],
  [[2000], [1000], 0],
])(
  'winners rated %j gain from losers rated %j: %i points',
  (winnerRatings, loserRatings, expectedChange) => {
    const players = [
      ...loserRatings.map(ratingBefore => ({team: 'A' as const, ratingBefore})),
      ...winnerRatings.map(ratingBefore => ({team: 'B' as const, ratingBefore})),
    ];
    expect(calculateRatingChange(players, 'B')).toBe(expectedChange);
  },
);

test('the winning end is followed by game_finished', async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {score: [11, 8]});
  await creator.enterEnd(game, 'A', 2);
  await expect
    .poll(() => opponent.unreadMessages.map(({type}) => type))
    .toEqual(['end_entered', 'game_finished']);
});

test('the rating changes are equal and opposite', async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {score: [11, 8]});
  expect((await creator.enterEnd(game, 'A', 2)).game).toMatchObject({
    status: 'finished',
    scoreA: 13,
    scoreB: 8,
    players: [{ratingAfter: 1016}, {ratingAfter: 984}],
  });
  expect((await opponent.api.get('/me')).body.rating).toBe(984);
});

test('a resent winning end changes the rating once', async () => {
  const {creator, game} = await setUpLiveGame(server, {score: [11, 8]});
  const command = createEndCommand(game, 'A', 2);
  await creator.sendCommand(command);
  await creator.waitForMessage({type: 'game_finished'});
  expect((await creator.sendCommand(command)).type).toBe('end_entered');
  expect((await creator.api.get('/me')).body.rating).toBe(1016);
});

test("the other player's entry of the winning end is already entered", async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {score: [11, 8]});
  await creator.enterEnd(game, 'A', 2);
  expect(await opponent.enterEnd(game, 'A', 2)).toMatchObject({
    reason: 'already_entered',
    game: {status: 'finished'},
  });
});

test("a rematch starts from the players' new ratings", async () => {
  const {creator, court, game} = await setUpLiveGame(server, {score: [11, 8]});
  await creator.enterEnd(game, 'A', 2);
  expect((await creator.joinLobby(court)).game.players).toMatchObject([{ratingBefore: 1016}]);
});

test('a failed leaderboard update rolls back the end and the ratings', async () => {
  const {creator, game} = await setUpLiveGame(server, {score: [11, 8]});
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => {});
  await server.database.execute(
    sql`ALTER TABLE leaderboard_entries ADD CONSTRAINT always_fails CHECK (false)`,
  );
  onTestFinished(async () => {
    consoleError.mockRestore();
    await server.database.execute(
      sql`ALTER TABLE leaderboard_entries DROP CONSTRAINT always_fails`,
    );
  });
  expect((await creator.enterEnd(game, 'A', 2)).reason).toBe('internal_error');
  expect(await creator.getGame(game)).toEqual(game);
  expect((await creator.api.get('/me')).body.rating).toBe(1000);
});
