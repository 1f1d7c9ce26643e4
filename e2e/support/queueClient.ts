import {randomUUID} from 'node:crypto';
import {createRequire} from 'node:module';
import {setImmediate} from 'node:timers/promises';
import type {TestPlayer} from '../../server/test/support/factories.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import {connectSocket, type TestSocket} from '../../server/test/support/testSocket.ts';
import type * as CommandQueueModule from '../../src/data/realtime/liveGame/commandQueue.ts';
import type * as StoreModule from '../../src/data/realtime/liveGame/liveGameStore.ts';
import type {EndResult} from '../../src/data/realtime/liveGame/score.ts';
import type {SocketEvent} from '../../src/data/realtime/socketClient.ts';

// The app's package is CommonJS, and Node finds no named exports in its TypeScript source.
const require = createRequire(import.meta.url);
const {
  listQueuedEnds,
  projectEnds,
}: typeof CommandQueueModule = require('../../src/data/realtime/liveGame/commandQueue.ts');
const {
  LiveGameStore,
}: typeof StoreModule = require('../../src/data/realtime/liveGame/liveGameStore.ts');

/** Long enough never to fire: a lost message is resent on reconnect only, which keeps a seed reproducible. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 3_600_000;

/** The clientIds of ends, by what the players did or were told. */
export interface EndLog {
  entered: Set<string>;
  undone: Set<string>;
  undoRefused: Set<string>;
  /** Reported as already entered, or taken out of the queue in the conflict sheet. */
  withdrawn: Set<string>;
}

function createMemoryValue<Value>() {
  let text: string | undefined;
  return {
    read: async (): Promise<Value | undefined> => text && JSON.parse(text),
    write: async (value: Value) => void (text = JSON.stringify(value)),
    remove: async () => void (text = undefined),
  };
}

/** The app's `LiveGameStore` on a real socket that can lose messages, with storage that outlives a restart. */
export class QueueClient {
  store: StoreModule.LiveGameStore;
  sentCount = 0;
  /** Applies until the next connect. */
  lostDirection?: 'outgoing' | 'incoming';
  private connection?: TestSocket;
  private readonly listeners = new Set<(event: SocketEvent) => void>();
  private readonly storage = {queueStorage: createMemoryValue(), gameStorage: createMemoryValue()};
  private readonly socket = {
    isOpen: false,
    send: (command: {clientId: string; endClientId?: string}) => {
      this.lastCommand = command;
      if (this.lostDirection !== 'outgoing') {
        this.sentCount++;
        this.connection.send(command);
      }
      return true;
    },
    subscribe: (listener: (event: SocketEvent) => void) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };
  private lastCommand: {clientId: string; endClientId?: string};

  constructor(
    private readonly server: TestServer,
    private readonly player: TestPlayer,
    private readonly gameId: string,
    private readonly log: EndLog,
  ) {}

  /** Simulates an app kill: only storage remains, and the socket is closed. */
  async restart() {
    this.stop();
    this.store = new LiveGameStore({
      ...this.storage,
      socket: this.socket,
      acknowledgementTimeoutMs: ACKNOWLEDGEMENT_TIMEOUT_MS,
      createClientId: randomUUID,
      onNotice: notice => {
        if (notice === 'alreadyEntered') {
          this.log.withdrawn.add(this.lastCommand.clientId);
        } else if (notice === 'undoRefused') {
          this.log.undoRefused.add(this.lastCommand.endClientId);
        }
      },
      onError(error) {
        throw error;
      },
    });
    this.store.subscribe(() =>
      listQueuedEnds(this.store.state.queue).forEach(end => this.log.entered.add(end.clientId)),
    );
    await this.store.start();
  }

  stop() {
    this.store?.stop();
    this.disconnect();
  }

  async connect() {
    this.disconnect();
    this.lostDirection = undefined;
    this.connection = await connectSocket(this.server, this.player);
    this.connection.socket.on('message', data => {
      if (this.lostDirection !== 'incoming') {
        this.emit({type: 'message', message: JSON.parse(String(data))});
      }
    });
    await this.store.receiveGame(await this.loadGame());
    this.socket.isOpen = true;
    this.emit({type: 'opened'});
  }

  disconnect() {
    this.connection?.socket.removeAllListeners('message').terminate();
    this.connection = undefined;
    this.socket.isOpen = false;
  }

  async loadGame() {
    return (await this.player.api.get(`/games/${this.gameId}`).expect(200)).body;
  }

  /** The server answers a connection's messages in order, so the pong follows every earlier reply. */
  async waitForReplies() {
    await setImmediate();
    this.connection?.send({type: 'ping'});
    await this.connection?.waitForMessage({type: 'pong'});
    await setImmediate();
  }

  private getDisplayedEnds() {
    const {game, queue} = this.store.state;
    return game ? projectEnds(game, queue) : [];
  }

  enterEnd(result: EndResult) {
    return this.store.enterEnd(result, this.getDisplayedEnds().at(-1)?.clientId ?? null);
  }

  async undoLastEnd() {
    const {game, queue} = this.store.state;
    const end = this.getDisplayedEnds().at(-1);
    if (end && game.status === 'live' && !queue.hasConflict) {
      this.log.undone.add(end.clientId);
      await this.store.undoEnd(end.clientId);
    }
  }

  async resolveConflict(keepsEnds: boolean) {
    const {queue} = this.store.state;
    if (queue.hasConflict) {
      const clientIds = listQueuedEnds(queue).map(end => end.clientId);
      clientIds.forEach(clientId => this.log.withdrawn.add(clientId));
      await this.store.resolveConflict(keepsEnds ? clientIds : []);
    }
  }

  private emit(event: SocketEvent) {
    this.listeners.forEach(listener => listener(event));
  }
}
