import type {Schemas} from 'data/api';
import type {SocketConnection, SocketHandlers, Unsubscribe} from 'services';

const HEARTBEAT_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 6000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type SocketMessage = Schemas['SocketMessage'];
export type SocketCommand = Schemas['SocketCommand'];

export type SocketEvent =
  | {type: 'opened'}
  | {type: 'closed'; isUnauthorized: boolean}
  | {type: 'message'; message: SocketMessage};

/** One WebSocket that detects a dead connection by heartbeat and reconnects with jittered backoff. */
export class SocketClient {
  isOpen = false;
  private connection?: SocketConnection;
  private failureCount = 0;
  private readonly listeners = new Set<(event: SocketEvent) => void>();
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private responseTimer?: ReturnType<typeof setTimeout>;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

  constructor(private readonly openSocket: (handlers: SocketHandlers) => SocketConnection) {}

  subscribe = (listener: (event: SocketEvent) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Connects without waiting for the backoff, or checks that the open connection still answers. */
  connect(): void {
    if (this.connection) {
      this.sendPing();
      return;
    }
    clearTimeout(this.reconnectTimer);
    // Events of a replaced connection can still arrive, and are ignored.
    const connection: SocketConnection = this.openSocket({
      onOpen: () => connection === this.connection && this.handleOpen(),
      onMessage: text => connection === this.connection && this.handleMessage(text),
      onClose: code => connection === this.connection && this.handleFailure(code),
    });
    this.connection = connection;
    this.expectResponse();
  }

  /** Closes the connection until the next `connect`. */
  disconnect(closeCode?: number): void {
    const {connection} = this;
    this.connection = undefined;
    this.isOpen = false;
    clearTimeout(this.reconnectTimer);
    clearInterval(this.heartbeatTimer);
    this.clearResponseTimer();
    if (connection) {
      connection.close();
      this.emit({type: 'closed', isUnauthorized: closeCode === UNAUTHORIZED_CLOSE_CODE});
    }
  }

  /** Returns false when the socket is not open. True does not mean that the command arrived. */
  send(command: SocketCommand): boolean {
    if (this.isOpen) {
      this.connection?.send(JSON.stringify(command));
    }
    return this.isOpen;
  }

  private sendPing(): void {
    if (this.send({type: 'ping'})) {
      this.expectResponse();
    }
  }

  private expectResponse(): void {
    this.responseTimer ??= setTimeout(() => this.handleFailure(undefined), RESPONSE_TIMEOUT_MS);
  }

  private clearResponseTimer(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.clearResponseTimer();
    this.heartbeatTimer = setInterval(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    this.emit({type: 'opened'});
  }

  private handleMessage(text: string): void {
    this.failureCount = 0;
    this.clearResponseTimer();
    this.emit({type: 'message', message: JSON.parse(text)});
  }

  private handleFailure(closeCode: number | undefined): void {
    this.disconnect(closeCode);
    const maxDelayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
    );
    this.reconnectTimer = setTimeout(() => this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private emit(event: SocketEvent): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
