import type {StoredValue} from 'data/storage/storedValue';
import type {SocketClient, SocketEvent} from '../socketClient';
import {
  appendCommand,
  applyUndo,
  type CommandQueue,
  continueFromStoredEnd,
  createEndCommand,
  EMPTY_QUEUE,
  type EndCommand,
  findEqualEnd,
  hasQueuedAbandonment,
  listQueuedEnds,
  projectEnds,
  type QueuedCommand,
  removeFirstCommand,
  replaceQueuedEnds,
} from './commandQueue';
import {ACKNOWLEDGEMENT_TIMEOUT_MS, type GameEvent, parseGameEvent} from './gameMessages';
import {canAppendEnds, type EndResult, type Game} from './score';

const TRANSIENT_REASONS = ['service_unavailable', 'internal_error'];
const UNKNOWN_GAME_REASONS = ['not_found', 'not_in_game'];

export interface LiveGameState {
  /** The highest known revision of the player's live game. It stays after the game ends. */
  game: Game | undefined;
  queue: CommandQueue;
}

/** Why a command left the queue without effect, or stopped it. */
export type LiveGameNotice = 'alreadyEntered' | 'conflict' | 'undoRefused' | 'abandonRefused';

interface LiveGameStoreOptions {
  socket: Pick<SocketClient, 'isOpen' | 'send' | 'subscribe'>;
  queueStorage: StoredValue<CommandQueue>;
  gameStorage: StoredValue<Game>;
  createClientId(): string;
  onNotice(notice: LiveGameNotice): void;
  onError(error: Error): void;
  acknowledgementTimeoutMs?: number;
}

/** The id of the game that is live or still has queued commands. */
export function getActiveGameId({game, queue}: LiveGameState): string | undefined {
  return queue.commands[0]?.gameId ?? (game?.status === 'live' ? game.id : undefined);
}

/**
 * The live game and its persistent command queue. `enterEnd`, `undoEnd`, `abandonGame` and
 * `resolveConflict` change the state only after the storage write, and reject when that fails.
 */
export class LiveGameStore {
  state: LiveGameState = {game: undefined, queue: EMPTY_QUEUE};
  private readonly listeners = new Set<() => void>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private inFlight?: {clientId: string; resendTimer: ReturnType<typeof setTimeout>};
  private unsubscribeFromSocket?: () => void;

  constructor(private readonly options: LiveGameStoreOptions) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the stored state and starts sending. */
  start(): Promise<void> {
    const {socket, queueStorage, gameStorage, onError} = this.options;
    this.unsubscribeFromSocket = socket.subscribe(event => this.handleSocketEvent(event));
    return this.runTask(async () => {
      const queue = (await queueStorage.read()) ?? EMPTY_QUEUE;
      const game = (await gameStorage.read().catch(onError)) ?? undefined;
      this.setState({game: game?.id === getActiveGameId({game, queue}) ? game : undefined, queue});
    });
  }

  stop(): void {
    this.unsubscribeFromSocket?.();
    this.unsubscribeFromSocket = undefined;
    this.clearInFlight();
  }

  receiveGame(game: Game): Promise<void> {
    return this.runTask(() => this.storeGame(game));
  }

  /** Does nothing unless `previousEndClientId` still names the last end, so one tap counts once. */
  enterEnd(result: EndResult, previousEndClientId: string | null): Promise<void> {
    return this.updateOpenGame((game, queue) => {
      const ends = projectEnds(game, queue);
      const command = createEndCommand(game.id, this.options.createClientId(), ends.at(-1), result);
      return command.previousEndClientId === previousEndClientId && canAppendEnds(ends, [result])
        ? appendCommand(queue, command)
        : queue;
    });
  }

  /** Does nothing unless `endClientId` names the last end. */
  undoEnd(endClientId: string): Promise<void> {
    const clientId = this.options.createClientId();
    return this.updateOpenGame((game, queue) =>
      projectEnds(game, queue).at(-1)?.clientId === endClientId
        ? applyUndo(queue, {type: 'end_undone', clientId, gameId: game.id, endClientId})
        : queue,
    );
  }

  abandonGame(): Promise<void> {
    const clientId = this.options.createClientId();
    return this.updateOpenGame((game, queue) =>
      appendCommand(queue, {type: 'abandon_game', clientId, gameId: game.id}),
    );
  }

  /** Queues the ends in `keptClientIds` again, after the server's last end, and discards the others. */
  resolveConflict(keptClientIds: string[]): Promise<void> {
    const lastStoredEnd = this.state.game?.ends.at(-1);
    return this.runTask(async () => {
      const {queue} = this.state;
      if (!queue.hasConflict) {
        return;
      }
      const ends: EndCommand[] = [];
      for (const end of listQueuedEnds(queue)) {
        if (keptClientIds.includes(end.clientId)) {
          const previousEnd = ends.at(-1) ?? lastStoredEnd;
          ends.push(createEndCommand(end.gameId, this.options.createClientId(), previousEnd, end));
        }
      }
      await this.storeQueue(replaceQueuedEnds(queue, ends));
    });
  }

  private updateOpenGame(update: (game: Game, queue: CommandQueue) => CommandQueue) {
    return this.runTask(async () => {
      const {game, queue} = this.state;
      if (game?.status === 'live' && !queue.hasConflict && !hasQueuedAbandonment(queue)) {
        await this.storeQueue(update(game, queue));
      }
    });
  }

  /** Tasks run one at a time, so that each reads what the previous one stored. None runs after `stop`. */
  private runTask(task: () => Promise<void>): Promise<void> {
    const {onError} = this.options;
    const runUnlessStopped = (step: () => Promise<void>) => () =>
      this.unsubscribeFromSocket && step();
    const result = this.lastTask.then(runUnlessStopped(task));
    this.lastTask = result
      .catch(onError)
      .then(runUnlessStopped(() => this.sendFirstCommand()))
      .catch(onError);
    return result;
  }

  private setState(changes: Partial<LiveGameState>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }

  /** On an open socket the first command is sent next, so the same write marks it as sent. */
  private async storeQueue(changedQueue: CommandQueue): Promise<void> {
    const queue = this.options.socket.isOpen
      ? {...changedQueue, sentClientId: changedQueue.commands[0]?.clientId ?? null}
      : changedQueue;
    await this.options.queueStorage.write(queue);
    this.setState({queue});
  }

  private async storeGame(game: Game): Promise<void> {
    const {game: knownGame, queue} = this.state;
    const queuedGameId = queue.commands[0]?.gameId;
    const isNewer =
      game.id === knownGame?.id
        ? game.revision > knownGame.revision
        : game.id === queuedGameId || (game.status === 'live' && !queuedGameId);
    if (isNewer) {
      this.setState({game});
      await this.options.gameStorage.write(game).catch(this.options.onError);
    }
  }

  private async sendFirstCommand(): Promise<void> {
    const {socket, acknowledgementTimeoutMs = ACKNOWLEDGEMENT_TIMEOUT_MS} = this.options;
    const {queue} = this.state;
    const command = queue.commands[0];
    if (!command || queue.hasConflict || this.inFlight || !socket.isOpen) {
      return;
    }
    const {clientId} = command;
    this.inFlight = {
      clientId,
      resendTimer: setTimeout(() => this.restartSending(), acknowledgementTimeoutMs),
    };
    if (queue.sentClientId !== clientId) {
      await this.storeQueue(queue);
    }
    socket.send(command);
  }

  private clearInFlight(): void {
    clearTimeout(this.inFlight?.resendTimer);
    this.inFlight = undefined;
  }

  private restartSending(): void {
    void this.runTask(async () => this.clearInFlight());
  }

  private handleSocketEvent(event: SocketEvent): void {
    const gameEvent = event.type === 'message' && parseGameEvent(event.message);
    if (event.type === 'opened') {
      this.restartSending();
    } else if (gameEvent) {
      void this.runTask(() => this.handleGameEvent(gameEvent));
    }
  }

  private async handleGameEvent({clientId, game, refusalReason}: GameEvent): Promise<void> {
    // The game is stored first, so that an acknowledged end is in storage at every moment.
    if (game) {
      await this.storeGame(game);
    }
    // The resend timer repeats the command.
    if (refusalReason && TRANSIENT_REASONS.includes(refusalReason)) {
      return;
    }
    const {queue} = this.state;
    const command = queue.commands[0];
    if (command?.clientId === clientId) {
      await (refusalReason
        ? this.handleRefusal(command, refusalReason)
        : this.storeQueue(removeFirstCommand(queue)));
    }
    if (this.inFlight?.clientId === clientId) {
      this.clearInFlight();
    }
  }

  private async handleRefusal(command: QueuedCommand, reason: string): Promise<void> {
    const {onNotice, gameStorage} = this.options;
    const {game, queue} = this.state;
    if (command.type === 'end_entered') {
      const equalEnd = reason === 'index_mismatch' ? undefined : findEqualEnd(game, command);
      await this.storeQueue(
        equalEnd ? continueFromStoredEnd(queue, equalEnd.clientId) : {...queue, hasConflict: true},
      );
      onNotice(equalEnd ? 'alreadyEntered' : 'conflict');
      return;
    }
    await this.storeQueue(removeFirstCommand(queue));
    if (command.type === 'end_undone') {
      onNotice('undoRefused');
    } else if (UNKNOWN_GAME_REASONS.includes(reason)) {
      this.setState({game: undefined});
      await gameStorage.remove();
    } else if (game?.status !== 'abandoned') {
      onNotice('abandonRefused');
    }
  }
}
