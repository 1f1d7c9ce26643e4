import {describe, expect, test} from 'vitest';
import {
  createEndCommand,
  createUndoCommand,
  setUpLiveGame,
  setUpLobby,
} from '../support/gameClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

describe('end_entered', () => {
  test('reaches the other player with the new score', async () => {
    const {creator, opponent, game} = await setUpLiveGame(server);
    const {clientId} = await creator.enterEnd(game, 'B', 3);
    expect((await opponent.waitForMessage({type: 'end_entered'})).game).toMatchObject({
      revision: game.revision + 1,
      scoreA: 0,
      scoreB: 3,
      ends: [{clientId, index: 1, team: 'B', points: 3, enteredBy: creator.id}],
    });
  });

  test.each([0, 7, 1.5])('refuses %d points', async points => {
    const {creator, game} = await setUpLiveGame(server);
    expect((await creator.enterEnd(game, 'A', points)).reason).toBe('invalid_request');
  });

  test('accepts six points in a 1v1', async () => {
    const {creator, game} = await setUpLiveGame(server);
    expect((await creator.enterEnd(game, 'A', 6)).game.scoreA).toBe(6);
  });

  test('refuses a score above 13', async () => {
    const {creator, game} = await setUpLiveGame(server, {score: [11, 8]});
    expect(await creator.enterEnd(game, 'A', 3)).toMatchObject({
      reason: 'score_limit_exceeded',
      game,
    });
  });

  test('stores one of two simultaneous entries and refuses the other', async () => {
    const {creator, opponent, game} = await setUpLiveGame(server);
    const replies = await Promise.all([
      creator.enterEnd(game, 'A', 2),
      opponent.enterEnd(game, 'B', 1),
    ]);
    expect(replies.flatMap(reply => reply.reason ?? [])).toEqual(['already_entered']);
    expect((await creator.getGame(game)).ends).toHaveLength(1);
  });

  test('counts a resent end once', async () => {
    const {creator, game} = await setUpLiveGame(server);
    const command = createEndCommand(game, 'A', 2);
    const firstReply = await creator.sendCommand(command);
    expect(await creator.sendCommand(command)).toEqual(firstReply);
  });

  test('refuses an index that skips an end', async () => {
    const {creator, game} = await setUpLiveGame(server);
    expect((await creator.sendCommand({...createEndCommand(game, 'A', 2), index: 2})).reason).toBe(
      'index_mismatch',
    );
  });

  test('refuses an end whose predecessor was replaced', async () => {
    const {creator, opponent, game} = await setUpLiveGame(server, {score: [1, 0]});
    const {game: emptyGame} = await creator.sendCommand(createUndoCommand(game));
    await creator.enterEnd(emptyGame, 'B', 4);
    expect((await opponent.enterEnd(game, 'A', 2)).reason).toBe('index_mismatch');
  });

  test('is refused in a lobby', async () => {
    const {creator, game} = await setUpLobby(server, 2);
    expect((await creator.enterEnd(game, 'A', 1)).reason).toBe('game_not_live');
  });

  test('is refused with the game after that game was abandoned', async () => {
    const {creator, opponent, game} = await setUpLiveGame(server);
    await creator.sendCommand({type: 'abandon_game', gameId: game.id});
    expect(await opponent.enterEnd(game, 'A', 1)).toMatchObject({
      reason: 'game_not_live',
      game: {status: 'abandoned'},
    });
  });
});

describe('end_undone', () => {
  test('reverts the score and removes the end', async () => {
    const {opponent, game} = await setUpLiveGame(server, {score: [5, 3]});
    const {game: scoredGame} = await opponent.enterEnd(game, 'B', 2);
    const reply = await opponent.sendCommand(createUndoCommand(scoredGame));
    expect(reply.game).toEqual({...game, revision: game.revision + 2});
  });

  test("lets the creator undo another player's end", async () => {
    const {creator, opponent, game} = await setUpLiveGame(server);
    const {game: scoredGame} = await opponent.enterEnd(game, 'B', 2);
    expect((await creator.sendCommand(createUndoCommand(scoredGame))).game.ends).toEqual([]);
  });

  test('refuses a player who neither entered the end nor created the game', async () => {
    const {opponent, game} = await setUpLiveGame(server, {score: [2, 0]});
    expect((await opponent.sendCommand(createUndoCommand(game))).reason).toBe('undo_not_allowed');
  });

  test('refuses an end that is not the last', async () => {
    const {creator, game} = await setUpLiveGame(server, {score: [2, 1]});
    expect((await creator.sendCommand(createUndoCommand(game, game.ends[0].clientId))).reason).toBe(
      'not_last_end',
    );
  });

  test('two taps remove one end', async () => {
    const {creator, game} = await setUpLiveGame(server, {score: [5, 3]});
    await creator.sendCommand(createUndoCommand(game));
    const reply = await creator.sendCommand(createUndoCommand(game));
    expect(reply).toMatchObject({type: 'end_undone', game: {ends: game.ends.slice(0, -1)}});
  });

  test('a late resend does not restore an undone end', async () => {
    const {creator, game} = await setUpLiveGame(server);
    const command = createEndCommand(game, 'A', 2);
    await creator.sendCommand(command);
    await creator.sendCommand(createUndoCommand(game, command.clientId));
    expect(await creator.sendCommand(command)).toMatchObject({
      type: 'end_entered',
      game: {ends: []},
    });
  });

  test('an undo that arrives before its end prevents that end', async () => {
    const {creator, game} = await setUpLiveGame(server);
    const command = createEndCommand(game, 'A', 2);
    expect((await creator.sendCommand(createUndoCommand(game, command.clientId))).type).toBe(
      'end_undone',
    );
    expect(await creator.sendCommand(command)).toMatchObject({
      type: 'end_entered',
      game: {ends: []},
    });
  });

  test('cannot reopen a finished game', async () => {
    const {creator, game} = await setUpLiveGame(server, {score: [13, 8]});
    expect((await creator.sendCommand(createUndoCommand(game))).reason).toBe('game_not_live');
  });
});

describe('abandon_game', () => {
  test('ends the game without changing a rating', async () => {
    const {creator, opponent, game} = await setUpLiveGame(server, {score: [12, 0]});
    await opponent.sendCommand({type: 'abandon_game', gameId: game.id});
    expect((await creator.waitForMessage({type: 'abandon_game'})).game).toMatchObject({
      status: 'abandoned',
      endedAt: expect.any(String),
      players: [{ratingAfter: null}, {ratingAfter: null}],
    });
  });

  test('lets the players join another lobby', async () => {
    const {creator, opponent, court, game} = await setUpLiveGame(server);
    await opponent.sendCommand({type: 'abandon_game', gameId: game.id});
    expect((await creator.joinLobby(court)).type).toBe('join_lobby');
  });

  test('is refused for a finished game', async () => {
    const {opponent, game} = await setUpLiveGame(server, {score: [13, 8]});
    expect((await opponent.sendCommand({type: 'abandon_game', gameId: game.id})).reason).toBe(
      'game_not_live',
    );
  });
});
