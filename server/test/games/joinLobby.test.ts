import {expect, test} from 'vitest';
import {gamePlayers, games} from '../../src/modules/games/tables.ts';
import {deleteExpiredLobbies} from '../../src/modules/games/service.ts';
import {createLocation} from '../support/factories.ts';
import {createGameClient, setUpLiveGame, setUpLobby} from '../support/gameClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test('the first player at a court creates a lobby that lasts ten minutes', async () => {
  server.clock.set('2027-05-12T15:00:00.000Z');
  const {game, creator, court} = await setUpLobby(server, 1);
  expect(game).toMatchObject({
    status: 'lobby',
    courtId: court.id,
    courtLabel: '1',
    locationName: 'Sarphatipark',
    createdBy: creator.id,
    lobbyExpiresAt: '2027-05-12T15:10:00.000Z',
    players: [{userId: creator.id, displayName: 'Player 1', ratingBefore: 1000, ratingAfter: null}],
  });
});

test('the players in a lobby are told who joins', async () => {
  const {creator} = await setUpLobby(server, 2);
  expect((await creator.waitForMessage({type: 'join_lobby'})).game.players).toHaveLength(2);
});

test.each([
  [2, '1v1', 'AB'],
  [3, '2v2', 'ABA'],
  [4, '2v2', 'ABAB'],
  [6, '3v3', 'ABABAB'],
])('%i players make format %s with teams %s', async (playerCount, format, teams) => {
  const {game} = await setUpLobby(server, playerCount);
  expect([game.format, game.players.map(player => player.team).join('')]).toEqual([format, teams]);
});

test('simultaneous scans of one court give one lobby', async () => {
  const {courts} = await createLocation(server);
  const clients = await Promise.all([1, 2, 3, 4].map(() => createGameClient(server)));
  const replies = await Promise.all(clients.map(client => client.joinLobby(courts[0])));
  expect(replies.map(reply => reply.game.id)).toEqual(Array(4).fill(replies[0].game.id));
});

test('scanning the same court again changes nothing', async () => {
  const {creator, court, game} = await setUpLobby(server, 2);
  expect((await creator.joinLobby(court)).game).toEqual(game);
});

test('a repeated join is acknowledged with its game, also after that game started', async () => {
  const {creator, court, gameId} = await setUpLobby(server, 1);
  const guest = await createGameClient(server);
  const command = {type: 'join_lobby', clientId: 'join', courtId: court.id};
  await guest.sendCommand(command);
  await creator.sendCommand({type: 'start', gameId});
  expect(await guest.sendCommand(command)).toMatchObject({
    type: 'join_lobby',
    game: {id: gameId, status: 'live'},
  });
});

test('a seventh player is refused', async () => {
  const {court} = await setUpLobby(server, 6);
  const client = await createGameClient(server);
  expect(await client.joinLobby(court)).toMatchObject({reason: 'lobby_full'});
});

test('joining a lobby leaves the previous one', async () => {
  const {creator, guest, otherCourt} = await setUpLobby(server, 2);
  await guest.joinLobby(otherCourt);
  expect((await creator.waitForMessage({type: 'remove_player'})).game.players).toMatchObject([
    {userId: creator.id},
  ]);
});

test('players who swap lobbies at the same time do not deadlock', async () => {
  const lobbies = [await setUpLobby(server, 3), await setUpLobby(server, 3)];
  for (let round = 1; round <= 6; round++) {
    const replies = await Promise.all(
      lobbies.flatMap(({clients}, index) =>
        clients.map(client => client.joinLobby(lobbies[(index + round) % 2].court)),
      ),
    );
    expect(replies.map(reply => reply.reason)).toEqual(Array(6).fill(undefined));
  }
});

test('a player with a live game is refused, and receives that game', async () => {
  const {creator, location, game} = await setUpLiveGame(server);
  expect(await creator.joinLobby(location.courts[1])).toMatchObject({
    reason: 'already_in_game',
    game,
  });
});

test('a live game does not block a new lobby on its court', async () => {
  const {court} = await setUpLiveGame(server);
  const client = await createGameClient(server);
  expect((await client.joinLobby(court)).game.status).toBe('lobby');
});

test('a hidden location is refused', async () => {
  const {courts} = await createLocation(server, {status: 'hidden'});
  const client = await createGameClient(server);
  expect(await client.joinLobby(courts[0])).toMatchObject({reason: 'location_hidden'});
});

test('an unknown court is refused', async () => {
  const client = await createGameClient(server);
  expect(await client.joinLobby({id: crypto.randomUUID()})).toMatchObject({reason: 'not_found'});
});

test('a scan after ten minutes creates a new lobby', async () => {
  const {creator, court, gameId} = await setUpLobby(server, 2);
  server.clock.advance({minutes: 10});
  const {game} = await creator.joinLobby(court);
  expect(game.id).not.toBe(gameId);
  expect(game.players).toMatchObject([{userId: creator.id}]);
});

test('an expired lobby is not the current game', async () => {
  const {creator} = await setUpLobby(server, 1);
  server.clock.advance({minutes: 10});
  await creator.api.get('/games/current').expect(200, {game: null});
});

test('a location lists its open lobbies', async () => {
  const {creator, location, court, game} = await setUpLobby(server, 2);
  const {body} = await creator.api.get(`/locations/${location.id}/lobbies`);
  expect(body.items).toEqual([
    {
      gameId: game.id,
      courtId: court.id,
      courtLabel: '1',
      lobbyExpiresAt: game.lobbyExpiresAt,
      playerNames: ['Player 1', 'Player 2'],
    },
  ]);
});

test('a location does not list an expired lobby', async () => {
  const {creator, location} = await setUpLobby(server, 1);
  server.clock.advance({minutes: 10});
  await creator.api.get(`/locations/${location.id}/lobbies`).expect(200, {items: []});
});

test('the cleanup deletes old lobbies and never a live game', async () => {
  await setUpLobby(server, 2);
  const {game} = await setUpLiveGame(server);
  server.clock.advance({days: 2});
  await deleteExpiredLobbies(server.context);
  expect(await server.database.select().from(games)).toMatchObject([{id: game.id, status: 'live'}]);
});

test('the database refuses a second active game for a player', async () => {
  const {creator} = await setUpLiveGame(server);
  const {game} = await setUpLiveGame(server);
  const player = {
    gameId: game.id,
    userId: creator.id,
    ratingBefore: 1000,
    joinedAt: new Date(),
    isActive: true,
  };
  await expect(server.database.insert(gamePlayers).values(player)).rejects.toMatchObject({
    cause: {constraint: 'game_players_one_active_game'},
  });
});

test('the database refuses a second open lobby on a court', async () => {
  await setUpLobby(server, 1);
  const [{id, ...lobby}] = await server.database.select().from(games);
  await expect(server.database.insert(games).values(lobby)).rejects.toMatchObject({
    cause: {constraint: 'games_one_lobby_per_court'},
  });
});
