import {randomUUID} from 'node:crypto';
import type {Game, Team} from '../../src/modules/games/schemas.ts';
import type {TestPlayer} from './factories.ts';
import {createUndoCommand} from './gameClient.ts';
import type {TestServer} from './testServer.ts';
import {connectSocket, type TestSocket} from './testSocket.ts';

type QueuedCommand = {type: string; clientId: string; endClientId?: string} & Record<
  string,
  unknown
>;

/** A client that follows the protocol: a queue, one command in flight, the highest revision, a reload per connect. */
export class SimulatedPhone {
  readonly acknowledgedCommands: QueuedCommand[] = [];
  readonly refusedCommands: QueuedCommand[] = [];
  readonly refusalReasons: unknown[] = [];
  readonly receivedGames: Game[] = [];
  private readonly sentCommands: QueuedCommand[] = [];
  private queue: QueuedCommand[] = [];
  private connection?: TestSocket;
  private connectionCount = 0;

  constructor(
    private readonly instances: TestServer[],
    private readonly player: TestPlayer,
    public game: Game,
  ) {}

  /** Each connection goes to the next instance. */
  async connect(): Promise<TestSocket> {
    if (!this.connection) {
      const instance = this.instances[this.connectionCount++ % this.instances.length];
      this.connection = await connectSocket(instance, this.player);
      this.connection.socket.on('message', data => this.receiveGame(JSON.parse(String(data)).game));
      this.receiveGame((await this.player.api.get(`/games/${this.game.id}`)).body);
    }
    return this.connection;
  }

  disconnect(): void {
    this.connection?.socket.removeAllListeners('message').terminate();
    this.connection = undefined;
  }

  queueEnd(team: Team, points: number): void {
    const endIds = this.listVisibleEndIds();
    this.queue.push({
      type: 'end_entered',
      clientId: randomUUID(),
      gameId: this.game.id,
      index: endIds.length + 1,
      previousEndClientId: endIds.at(-1) ?? null,
      team,
      points,
    });
  }

  queueUndo(): void {
    const endClientId = this.listVisibleEndIds().at(-1);
    if (endClientId) {
      this.queue = this.queue.filter(command => command.clientId !== endClientId);
      this.queue.push(createUndoCommand(this.game, endClientId));
    }
  }

  async flushQueue(): Promise<void> {
    await this.connect();
    for (const command of this.queue.splice(0)) {
      await this.deliverCommand(command);
    }
  }

  /** Sends the next command, which stays queued, and drops the connection at `failurePoint`. */
  async sendAndDisconnect(failurePoint: 'beforeSend' | 'afterSend' | 'afterCommit'): Promise<void> {
    const connection = await this.connect();
    const [command] = this.queue;
    if (command) {
      this.sentCommands.push(command);
      if (failurePoint !== 'beforeSend') {
        connection.send(command);
      }
      if (failurePoint === 'afterCommit') {
        await connection.waitForMessage({clientId: command.clientId});
      }
    }
    this.disconnect();
  }

  /** Delivers an earlier command late, as a network may. */
  async resendCommand(index: number): Promise<void> {
    if (this.sentCommands.length > 0) {
      await this.deliverCommand(this.sentCommands[index % this.sentCommands.length]);
    }
  }

  private async deliverCommand(command: QueuedCommand): Promise<void> {
    const connection = await this.connect();
    this.sentCommands.push(command);
    connection.send(command);
    const reply = await connection.waitForMessage({clientId: command.clientId});
    if (reply.type === 'refused') {
      this.refusedCommands.push(command);
      this.refusalReasons.push(reply.reason);
    } else {
      this.acknowledgedCommands.push(command);
    }
  }

  private listVisibleEndIds(): string[] {
    const queuedEnds = this.queue.filter(({type}) => type === 'end_entered');
    const endIds = new Set([...this.game.ends, ...queuedEnds].map(({clientId}) => clientId));
    return [...endIds].filter(id => !this.queue.some(command => command.endClientId === id));
  }

  private receiveGame(game: Game | undefined): void {
    if (game?.id === this.game.id) {
      this.receivedGames.push(game);
      this.game = game.revision > this.game.revision ? game : this.game;
    }
  }
}
