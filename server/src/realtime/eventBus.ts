import {setTimeout as delay} from 'node:timers/promises';
import pg from 'pg';
import type {Executor} from '../db/database.ts';
import type {Logger} from '../logger.ts';

const CHANNEL = 'carreau_events';
const RECONNECT_DELAY_MS = 500;

export interface Topic<Payload> {
  name: string;
  /** Never set; it carries the payload type. */
  payload?: Payload;
}

/**
 * Delivers `payload` to the subscribers on every instance, after the commit when `executor` is a transaction.
 * PostgreSQL refuses a payload of 8,000 bytes, so send ids.
 */
export async function publishEvent<Payload>(
  executor: Executor,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.$client.query({
    name: 'publish_event',
    text: 'SELECT pg_notify($1, $2)',
    values: [CHANNEL, JSON.stringify({topic: topic.name, payload})],
  });
}

type Listener<Payload> = (payload: Payload) => void | Promise<void>;

/** Receives events over a dedicated LISTEN connection, and restores that connection when it fails. */
export class EventBus {
  private readonly listenersByTopic = new Map<string, Listener<never>[]>();
  private readonly reconnectListeners: Listener<undefined>[] = [];
  private client?: pg.Client;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  get isListening(): boolean {
    return this.client !== undefined;
  }

  subscribe<Payload>(topic: Topic<Payload>, listener: Listener<Payload>): void {
    this.listenersByTopic.set(topic.name, [
      ...(this.listenersByTopic.get(topic.name) ?? []),
      listener,
    ]);
  }

  /** `listener` runs after an interruption, during which events may have been missed. */
  onReconnect(listener: Listener<undefined>): void {
    this.reconnectListeners.push(listener);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'carreau-listener',
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', error => this.logger.warn({error}, 'LISTEN connection failed'));
    client.on('notification', notification => {
      const {topic, payload} = JSON.parse(notification.payload ?? '{}');
      this.notifyListeners(this.listenersByTopic.get(topic) ?? [], payload as never);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', () => void this.reconnect());
    this.client = client;
    if (this.isStopped) {
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.client?.end();
  }

  private async reconnect(): Promise<void> {
    this.client = undefined;
    while (!this.isStopped) {
      try {
        await this.start();
        this.notifyListeners(this.reconnectListeners, undefined);
        return;
      } catch (error) {
        this.logger.warn({error}, 'LISTEN reconnection failed');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  private notifyListeners<Payload>(listeners: Listener<Payload>[], payload: Payload): void {
    listeners.forEach(async listener => {
      try {
        await listener(payload);
      } catch (error) {
        this.logger.error({error}, 'Event listener failed');
      }
    });
  }
}
