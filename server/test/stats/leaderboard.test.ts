import {expect, test} from 'vitest';
import {leaderboardEntries} from '../../src/modules/games/tables.ts';
import type {Leaderboard} from '../../src/modules/stats/schemas.ts';
import {createLocation, createPlayer, type TestPlayer} from '../support/factories.ts';
import {setUpGameRecorder} from '../support/gameRecorder.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function getLeaderboard(player: TestPlayer, location: {id: string}): Promise<Leaderboard> {
  return (await player.api.get(`/locations/${location.id}/leaderboard`).expect(200)).body;
}

/** Gives each entry a new player, named "Player <index>". */
async function setUpEntries(entries: {points: number; wins?: number; reachedAt?: Date}[]) {
  const location = await createLocation(server);
  const players: TestPlayer[] = [];
  for (const [index, entry] of entries.entries()) {
    players.push(await createPlayer(server, {displayName: `Player ${index}`}));
    await server.database.insert(leaderboardEntries).values({
      locationId: location.id,
      userId: players[index].id,
      wins: 0,
      games: 1,
      reachedAt: new Date(0),
      ...entry,
    });
  }
  return {location, players};
}

test('the winner has 4 points and the loser 1', async () => {
  const {player, opponent, location, recordGame} = await setUpGameRecorder(server);
  await recordGame();
  expect((await getLeaderboard(player, location)).items).toEqual([
    {rank: 1, userId: player.id, displayName: 'Sanne Evers', points: 4, wins: 1, games: 1},
    {rank: 2, userId: opponent.id, displayName: 'Anouk Visser', points: 1, wins: 0, games: 1},
  ]);
});

test('an abandoned game earns no points', async () => {
  const {player, location, recordAbandonedGame} = await setUpGameRecorder(server);
  await recordAbandonedGame();
  expect(await getLeaderboard(player, location)).toEqual({
    items: [],
    ownEntry: null,
    nextPlayer: null,
  });
});

test('equal points are ordered by wins', async () => {
  const {location, players} = await setUpEntries([
    {points: 4},
    {points: 4, wins: 1, reachedAt: new Date(1000)},
  ]);
  const {items, ownEntry} = await getLeaderboard(players[0], location);
  expect([items[0].displayName, ownEntry?.rank]).toEqual(['Player 1', 2]);
});

test('equal points and wins are ordered by who reached the current total first', async () => {
  const {player, opponent, location, recordGame} = await setUpGameRecorder(server);
  const [thirdPlayer, fourthPlayer] = [await createPlayer(server), await createPlayer(server)];
  await recordGame({teamA: [player], teamB: [thirdPlayer]});
  await recordGame({teamA: [opponent], teamB: [fourthPlayer]});
  await recordGame({teamA: [opponent], teamB: [fourthPlayer]});
  await recordGame({teamA: [player], teamB: [thirdPlayer]});
  const {items, ownEntry} = await getLeaderboard(player, location);
  expect([items[0].userId, ownEntry?.rank]).toEqual([opponent.id, 2]);
});

test("each player's own rank matches the list when everything is tied", async () => {
  const {location, players} = await setUpEntries([{points: 1}, {points: 1}, {points: 1}]);
  for (const player of players) {
    const {items, ownEntry} = await getLeaderboard(player, location);
    expect(items).toContainEqual(ownEntry);
  }
});

test('a player outside the top 20 gets their own entry', async () => {
  const {location, players} = await setUpEntries(
    Array.from({length: 24}, (_, index) => ({points: index + 1})),
  );
  const {items, ownEntry} = await getLeaderboard(players[0], location);
  expect([items.length, ownEntry?.rank]).toEqual([20, 24]);
});

test('passing the next player takes one point more than the difference', async () => {
  const {location, players} = await setUpEntries([
    {points: 20},
    {points: 9},
    {points: 5},
    {points: 1},
  ]);
  expect((await getLeaderboard(players[2], location)).nextPlayer).toEqual({
    displayName: 'Player 1',
    pointsToPass: 5,
  });
});

test('the boss has no next player', async () => {
  const {location, players} = await setUpEntries([{points: 4}, {points: 1}]);
  expect((await getLeaderboard(players[0], location)).nextPlayer).toBeNull();
});

test('an unknown location is not found', async () => {
  const player = await createPlayer(server);
  await player.api.get(`/locations/${crypto.randomUUID()}/leaderboard`).expect(404);
});
