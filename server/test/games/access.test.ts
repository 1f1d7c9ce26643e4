import {expect, test} from 'vitest';
import {
  createEndCommand,
  createGameClient,
  createUndoCommand,
  setUpLiveGame,
} from '../support/gameClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test('every command of an outsider is refused without revealing or changing the game', async () => {
  const {creator, game} = await setUpLiveGame(server, {score: [2, 0]});
  const outsider = await createGameClient(server);
  const gameId = game.id;
  for (const command of [
    {type: 'update_lobby', gameId, format: '1v1', teams: {A: [], B: []}},
    {type: 'remove_player', gameId, userId: creator.id},
    {type: 'start', gameId},
    createEndCommand(game, 'A', 1),
    createUndoCommand(game),
    {type: 'abandon_game', gameId},
  ]) {
    const reply = await outsider.sendCommand(command);
    expect([reply.reason, reply.game]).toEqual(['not_in_game', undefined]);
  }
  expect(await creator.getGame(game)).toEqual(game);
});

test("an outsider who repeats a player's clientId is refused", async () => {
  const {creator, game} = await setUpLiveGame(server);
  const command = createEndCommand(game, 'A', 1);
  await creator.sendCommand(command);
  const outsider = await createGameClient(server);
  expect((await outsider.sendCommand(command)).reason).toBe('not_in_game');
});

test('an outsider cannot read a game', async () => {
  const {game} = await setUpLiveGame(server);
  const outsider = await createGameClient(server);
  await outsider.api.get(`/games/${game.id}`).expect(404);
});

test('an unknown game is refused', async () => {
  const client = await createGameClient(server);
  expect((await client.sendCommand({type: 'start', gameId: crypto.randomUUID()})).reason).toBe(
    'not_found',
  );
});

test('an index beyond the integer range of the database is a mismatch', async () => {
  const {creator, game} = await setUpLiveGame(server);
  expect(
    (await creator.sendCommand({...createEndCommand(game, 'A', 1), index: 2 ** 40})).reason,
  ).toBe('index_mismatch');
});

test.each([
  ['malformed', '{"type": "end_entered"', 'invalid_request'],
  [
    'oversized',
    JSON.stringify({type: 'end_entered', padding: 'x'.repeat(5000)}),
    'message_too_large',
  ],
])(
  'a message that is %s is refused to its sender alone, and the game continues',
  async (_name, text, reason) => {
    const {creator, opponent, game} = await setUpLiveGame(server);
    opponent.socket.send(text);
    await opponent.waitForMessage({type: 'refused', reason});
    expect((await creator.enterEnd(game, 'A', 1)).game.scoreA).toBe(1);
    expect(creator.unreadMessages).toEqual([]);
  },
);
