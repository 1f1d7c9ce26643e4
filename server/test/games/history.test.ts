import {expect, test} from 'vitest';
import {locations} from '../../src/modules/locations/tables.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {setUpLiveGame, setUpLobby} from '../support/gameClient.ts';
import {setUpGameRecorder} from '../support/gameRecorder.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test('history lists whole finished and abandoned games, newest first', async () => {
  const {player, recordGame, recordAbandonedGame} = await setUpGameRecorder(server);
  const games = [await recordGame(), await recordAbandonedGame(), await recordGame()];
  await player.api.get('/games').expect(200, {items: games.toReversed()});
});

test('the next page continues after the cursor, also among games with the same time', async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  const startedAt = new Date();
  const games = [
    await recordGame({startedAt}),
    await recordGame({startedAt}),
    await recordGame({startedAt}),
  ];
  const {body: firstPage} = await player.api.get('/games').query({limit: 2});
  const {body: lastPage} = await player.api
    .get('/games')
    .query({limit: 2, cursor: firstPage.nextCursor});
  expect(new Set([...firstPage.items, ...lastPage.items])).toEqual(new Set(games));
  expect(lastPage.nextCursor).toBeUndefined();
});

test('history is filtered by location', async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  const location = await createLocation(server, {name: 'Museumplein'});
  const game = await recordGame({location});
  await recordGame();
  await player.api
    .get('/games')
    .query({locationId: location.id})
    .expect(200, {items: [game]});
});

test('a game that began in a lobby is found by its location', async () => {
  const {creator, location, gameId} = await setUpLobby(server, 2);
  await creator.sendCommand({type: 'start', gameId});
  const {game} = await creator.sendCommand({type: 'abandon_game', gameId});
  await creator.api
    .get('/games')
    .query({locationId: location.id})
    .expect(200, {items: [game]});
});

test('a hidden location stays in history', async () => {
  const {player, recordGame} = await setUpGameRecorder(server);
  const game = await recordGame();
  await server.database.update(locations).set({status: 'hidden'});
  await player.api.get('/games').expect(200, {items: [game]});
});

test("history omits other players' games", async () => {
  await (await setUpGameRecorder(server)).recordGame();
  await (await createPlayer(server)).api.get('/games').expect(200, {items: []});
});

test('history omits a live game', async () => {
  const {creator} = await setUpLiveGame(server);
  await creator.api.get('/games').expect(200, {items: []});
});

test('history omits an expired lobby that was replaced', async () => {
  const {creator, guest, court} = await setUpLobby(server, 2);
  server.clock.advance({minutes: 11});
  await guest.joinLobby(court);
  await creator.api.get('/games').expect(200, {items: []});
});
