import {beforeEach, expect, test} from 'vitest';
import type {Player} from '../../src/modules/friends/schemas.ts';
import {gamePlayers, games, leaderboardEntries} from '../../src/modules/games/tables.ts';
import {
  createFriendship,
  createLocation,
  createPlayer,
  type TestPlayer,
} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
let sanne: TestPlayer;

beforeEach(async () => {
  sanne = await createPlayer(server);
});

async function searchPlayers(query: string): Promise<Player[]> {
  return (await sanne.api.get('/players').query({query}).expect(200)).body.items;
}

async function searchNames(query: string) {
  return (await searchPlayers(query)).map(player => player.displayName);
}

async function insertGame(players: TestPlayer[]) {
  const {id: locationId, courts} = await createLocation(server);
  const now = server.clock.now();
  const [game] = await server.database
    .insert(games)
    .values({
      locationId,
      courtId: courts[0].id,
      format: '2v2',
      status: 'finished',
      createdAt: now,
      startedAt: now,
      endedAt: now,
    })
    .returning();
  await server.database.insert(gamePlayers).values(
    players.map(({id}) => ({
      gameId: game.id,
      userId: id,
      team: 'A' as const,
      ratingBefore: 1000,
      joinedAt: now,
    })),
  );
}

test('a result has the name, rating and most-played location, and no e-mail address', async () => {
  const joris = await createPlayer(server, {displayName: 'Joris Bakker', rating: 1040});
  for (const [name, gameCount] of [
    ['Vondelpark', 2],
    ['Oosterpark', 7],
  ] as const) {
    const {id: locationId} = await createLocation(server, {name});
    await server.database.insert(leaderboardEntries).values({
      locationId,
      userId: joris.id,
      games: gameCount,
      points: gameCount,
      wins: 0,
      reachedAt: new Date(),
    });
  }
  expect(await searchPlayers('joris')).toEqual([
    {
      id: joris.id,
      displayName: 'Joris Bakker',
      rating: 1040,
      mostPlayedLocationName: 'Oosterpark',
      relation: 'none',
    },
  ]);
});

test.each(['jean', 'JEAN-RENÉ', 'jean rene', 'lefevre', 'fèvr', 'le'])(
  '"%s" finds Jean-René Lefèvre',
  async query => {
    await createPlayer(server, {displayName: 'Jean-René Lefèvre'});
    expect(await searchNames(query)).toEqual(['Jean-René Lefèvre']);
  },
);

test.each([
  ["van 't", 'Ans van ’t Hof'],
  ['van ’t', "Ans van 't Hof"],
])('"%s" finds %s', async (query, displayName) => {
  await createPlayer(server, {displayName});
  expect(await searchNames(query)).toEqual([displayName]);
});

test('an e-mail address finds nobody', async () => {
  await createPlayer(server, {displayName: 'Joris Bakker', email: 'jb@example.com'});
  expect(await searchNames('jb@example.com')).toEqual([]);
});

test('names that start with the query come first', async () => {
  await createPlayer(server, {displayName: 'Anouk Jansen'});
  await createPlayer(server, {displayName: 'Jan de Wit'});
  expect(await searchNames('jan')).toEqual(['Jan de Wit', 'Anouk Jansen']);
});

test('a surname that starts with the query precedes a match inside a word', async () => {
  await createPlayer(server, {displayName: 'Marjan de Wit'});
  await createPlayer(server, {displayName: 'Anouk Jansen'});
  expect(await searchNames('jan')).toEqual(['Anouk Jansen', 'Marjan de Wit']);
});

test('a player whose first name and surname both match is listed once', async () => {
  await createPlayer(server, {displayName: 'Jan Jansen'});
  expect(await searchNames('jan')).toEqual(['Jan Jansen']);
});

test.each(['%%%', '___', 'a\\'])('"%s" is text and not a pattern', async query => {
  await createPlayer(server, {displayName: 'Joris Bakker'});
  expect(await searchNames(query)).toEqual([]);
});

test('a NUL character is refused', async () => {
  await sanne.api.get('/players').query({query: 'jo\0ris'}).expect(400);
});

test('the searching player is not a result', async () => {
  expect(await searchNames('sanne')).toEqual([]);
});

test('a player who blocked the searcher is not a result', async () => {
  const joris = await createPlayer(server, {displayName: 'Joris Bakker'});
  await joris.api.put(`/blocks/${sanne.id}`).expect(204);
  expect(await searchNames('joris')).toEqual([]);
});

test('a search returns 20 players at most', async () => {
  await Promise.all(
    Array.from({length: 24}, (_, index) =>
      createPlayer(server, {displayName: index % 2 ? 'Jan Smit' : 'Els Jansen'}),
    ),
  );
  expect(await searchNames('jan')).toHaveLength(20);
});

test('suggestions are the players from recent games who are not friends yet', async () => {
  const [opponent, friend] = [await createPlayer(server), await createPlayer(server)];
  await createFriendship(server, sanne, friend);
  await insertGame([sanne, opponent, friend]);
  await insertGame([sanne, opponent]);
  await insertGame([opponent, await createPlayer(server)]);
  expect((await sanne.api.get('/players/suggestions')).body.items).toMatchObject([
    {id: opponent.id},
  ]);
});
