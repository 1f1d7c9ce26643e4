import {sql} from 'drizzle-orm';
import {afterAll, expect, test} from 'vitest';
import {setUpLiveGame} from '../support/gameClient.ts';
import {startTestServer} from '../support/testServer.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const opponentServer = await startTestServer({databaseUrl: server.context.config.databaseUrl});
afterAll(() => opponentServer.stop());

test('an end reaches a player on another instance', async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {opponentServer});
  const reply = await creator.enterEnd(game, 'A', 2);
  expect(await opponent.waitForMessage({type: 'end_entered'})).toEqual(reply);
});

test('the sender gets one acknowledgement', async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {opponentServer});
  const {game: scoredGame} = await creator.enterEnd(game, 'A', 2);
  const {clientId} = await opponent.enterEnd(scoredGame, 'B', 1);
  await creator.waitForMessage({clientId});
  expect(creator.unreadMessages).toEqual([]);
});

test('the sender is acknowledged while its instance does not listen', async () => {
  const instance = await startTestServer({databaseUrl: server.context.config.databaseUrl});
  const {creator, game} = await setUpLiveGame(instance);
  await instance.context.eventBus.stop();
  const reply = await creator.enterEnd(game, 'A', 2);
  await instance.stop();
  expect(reply).toMatchObject({type: 'end_entered', game: {scoreA: 2}});
});

test('a player who reloads on resync has the end that was entered as LISTEN failed', async () => {
  const {creator, opponent, game} = await setUpLiveGame(server, {opponentServer});
  const [reply] = await Promise.all([
    creator.enterEnd(game, 'A', 2),
    server.database.execute(
      sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = 'carreau-listener' AND datname = current_database()`,
    ),
  ]);
  await opponent.waitForMessage({type: 'resync'});
  expect(await opponent.getGame(game)).toEqual(reply.game);
});
