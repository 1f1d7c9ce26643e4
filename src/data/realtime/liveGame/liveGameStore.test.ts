import {openStoredValue} from 'data/storage/storedValue';
import {createTestDevice} from '../../../../test/createTestDevice';
import {appendEnd, createGame} from '../../../../test/fixtures/liveGame';
import {SocketClient} from '../socketClient';
import {projectEnds} from './commandQueue';
import {ACKNOWLEDGEMENT_TIMEOUT_MS} from './gameMessages';
import {LiveGameStore} from './liveGameStore';
import type {Game, Team} from './score';
import {storedGame, storedQueue} from './storedValues';

const game = createGame();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** A started store whose socket is still closed. The same `device` again simulates a restart. */
async function startStore(device = createTestDevice()) {
  const {socketServer, services} = device;
  const socket = new SocketClient(handlers => socketServer.openSocket('', '', handlers));
  const onNotice = jest.fn();
  const store = new LiveGameStore({
    socket,
    queueStorage: openStoredValue(services.storage, storedQueue, 'user'),
    gameStorage: openStoredValue(services.storage, storedGame, 'user'),
    createClientId: () => String(Math.random()),
    onNotice,
    onError: services.crashReporter.recordError,
  });
  await store.start();
  const getEnds = () => projectEnds(store.state.game, store.state.queue);
  const getLastEndId = () => getEnds().at(-1)?.clientId ?? null;

  /** Answers the command that was sent last. */
  async function reply(fields: object) {
    const {type, clientId} = socketServer.commands.at(-1);
    socketServer.emit({type, clientId, ...fields});
    await flushTasks();
  }

  return {
    device,
    store,
    socket,
    onNotice,
    getEnds,
    sentCommands: socketServer.commands,
    acknowledge: (newGame: Game) => reply({game: newGame}),
    refuse: (reason: string, newGame?: Game) => reply({type: 'refused', reason, game: newGame}),
    enterEnd: (team: Team, points: number) =>
      store.enterEnd({team, points}, getLastEndId()).then(flushTasks),
    undoLastEnd: () => store.undoEnd(getLastEndId()).then(flushTasks),
    async connect() {
      socket.connect();
      await flushTasks();
    },
  };
}

/** An offline client in `game` that has queued 3 points for team A and 1 for team B. */
async function queueTwoEnds() {
  const client = await startStore();
  await client.store.receiveGame(game);
  await client.enterEnd('A', 3);
  await client.enterEnd('B', 1);
  return client;
}

async function sendFirstOfTwoEnds() {
  const client = await queueTwoEnds();
  await client.connect();
  return client;
}

async function causeConflict() {
  const client = await sendFirstOfTwoEnds();
  await client.refuse('already_entered', appendEnd(game, 'A', 2));
  return client;
}

describe('storage', () => {
  test('an end does not show before its write has finished', async () => {
    const {device, store, getEnds} = await startStore();
    await store.receiveGame(game);
    device.services.storage.setItem.mockReturnValueOnce(new Promise(() => {}));
    void store.enterEnd({team: 'A', points: 2}, null);
    await flushTasks();
    expect(getEnds()).toEqual([]);
  });

  test('an end entered online changes the state once', async () => {
    const {store, connect, enterEnd} = await startStore();
    await store.receiveGame(game);
    await connect();
    const listener = jest.fn();
    store.subscribe(listener);
    await enterEnd('A', 2);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a failed write rejects and enters nothing', async () => {
    const {device, enterEnd, getEnds} = await queueTwoEnds();
    device.services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await expect(enterEnd('A', 2)).rejects.toThrow('Disk full');
    expect(getEnds()).toHaveLength(2);
  });

  test('the game and its queued ends survive a restart', async () => {
    const {device, getEnds} = await queueTwoEnds();
    expect((await startStore(device)).getEnds()).toEqual(getEnds());
  });

  test('a corrupt stored game leaves the queue to be sent', async () => {
    const {device} = await queueTwoEnds();
    device.storedItems.set('queue:user:game', '{"version":1,"data":{"id":"game-1"}}');
    const {connect, sentCommands} = await startStore(device);
    await connect();
    expect(sentCommands).toMatchObject([{index: 1, team: 'A', points: 3}]);
  });

  test('nothing is written after stop', async () => {
    const {device, store} = await queueTwoEnds();
    store.stop();
    device.storedItems.clear();
    await store.receiveGame(appendEnd(game, 'A', 1));
    expect(device.storedItems.size).toBe(0);
  });
});

describe('sending', () => {
  test('one command is in flight at a time', async () => {
    expect((await sendFirstOfTwoEnds()).sentCommands).toHaveLength(1);
  });

  test('an acknowledgement releases the next end, which names its predecessor', async () => {
    const {acknowledge, sentCommands} = await sendFirstOfTwoEnds();
    const {clientId} = sentCommands[0];
    await acknowledge(appendEnd(game, 'A', 3, clientId));
    expect(sentCommands[1]).toMatchObject({index: 2, previousEndClientId: clientId});
  });

  test('a command without an acknowledgement is resent unchanged', async () => {
    const {sentCommands} = await sendFirstOfTwoEnds();
    await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS + 1);
    expect(sentCommands).toEqual([sentCommands[0], sentCommands[0]]);
  });

  test.each(['service_unavailable', 'internal_error'])(
    'a command refused as %s is resent',
    async reason => {
      const {refuse, sentCommands} = await sendFirstOfTwoEnds();
      await refuse(reason);
      await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS + 1);
      expect(sentCommands).toEqual([sentCommands[0], sentCommands[0]]);
    },
  );

  test('a stored end whose acknowledgement was lost shows once', async () => {
    const {store, sentCommands, getEnds} = await sendFirstOfTwoEnds();
    await store.receiveGame(appendEnd(game, 'A', 3, sentCommands[0].clientId));
    expect(getEnds().map(end => end.isPending)).toEqual([false, true]);
  });

  test('an older revision is ignored', async () => {
    const {store} = await startStore();
    await store.receiveGame(appendEnd(game, 'A', 3));
    await store.receiveGame(game);
    expect(store.state.game.scoreA).toBe(3);
  });

  test('another game does not replace one that has queued ends', async () => {
    const {store} = await queueTwoEnds();
    await store.receiveGame(createGame({id: 'game-2'}));
    expect(store.state.game.id).toBe(game.id);
  });

  test('two taps after the same end enter one end', async () => {
    const {store, getEnds} = await startStore();
    await store.receiveGame(game);
    await Promise.all([1, 2].map(() => store.enterEnd({team: 'A', points: 2}, null)));
    expect(getEnds()).toHaveLength(1);
  });

  test('abandoning a game that the server does not know forgets it', async () => {
    const {store, connect, refuse} = await startStore();
    await store.receiveGame(game);
    await store.abandonGame();
    await connect();
    await refuse('not_found');
    expect(store.state.game).toBeUndefined();
  });
});

describe('undo', () => {
  test('two taps that name one end remove one end', async () => {
    const {store, getEnds} = await queueTwoEnds();
    const {clientId} = getEnds()[1];
    await Promise.all([store.undoEnd(clientId), store.undoEnd(clientId)]);
    expect(getEnds()).toHaveLength(1);
  });

  test('an end that was never sent leaves the queue', async () => {
    const {store, undoLastEnd} = await queueTwoEnds();
    await undoLastEnd();
    await undoLastEnd();
    expect(store.state.queue.commands).toEqual([]);
  });

  test('an end that was sent before a restart is replaced by end_undone', async () => {
    const {device, sentCommands} = await sendFirstOfTwoEnds();
    const {store, undoLastEnd} = await startStore(device);
    await undoLastEnd();
    await undoLastEnd();
    expect(store.state.queue.commands).toMatchObject([
      {type: 'end_undone', endClientId: sentCommands[0].clientId},
    ]);
  });

  test('a refused undo is reported', async () => {
    const {store, connect, undoLastEnd, refuse, onNotice} = await startStore();
    await store.receiveGame(appendEnd(game, 'A', 3));
    await connect();
    await undoLastEnd();
    await refuse('not_last_end');
    expect(onNotice).toHaveBeenCalledWith('undoRefused');
  });
});

describe('refused ends', () => {
  test('after an equal stored end, the queue continues from that end', async () => {
    const {refuse, sentCommands} = await sendFirstOfTwoEnds();
    await refuse('already_entered', appendEnd(game, 'A', 3, 'stored'));
    expect(sentCommands[1]).toMatchObject({index: 2, previousEndClientId: 'stored'});
  });

  test.each(['already_entered', 'index_mismatch', 'game_not_live'])(
    'a differing end refused as %s stops the queue and keeps its ends',
    async reason => {
      const {store, refuse, sentCommands} = await sendFirstOfTwoEnds();
      await refuse(reason, appendEnd(game, 'A', 2));
      await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS + 1);
      expect(store.state.queue).toMatchObject({
        hasConflict: true,
        commands: [{index: 1}, {index: 2}],
      });
      expect(sentCommands).toHaveLength(1);
    },
  );

  test('a conflict survives a restart', async () => {
    const {device} = await causeConflict();
    expect((await startStore(device)).store.state.queue.hasConflict).toBe(true);
  });

  test("kept ends follow the server's last end", async () => {
    const {store, sentCommands} = await causeConflict();
    await store.resolveConflict([sentCommands[0].clientId]);
    await flushTasks();
    expect(sentCommands[1]).toMatchObject({
      index: 2,
      previousEndClientId: 'end-1',
      team: 'A',
      points: 3,
    });
  });

  test('discarding leaves the ends of the server', async () => {
    const {store, getEnds} = await causeConflict();
    await store.resolveConflict([]);
    expect(getEnds()).toMatchObject([{team: 'A', points: 2}]);
  });
});
