import type {Clock} from './clock.ts';
import type {Config} from './config.ts';
import type {Database} from './db/database.ts';
import type {JobQueue} from './jobs/jobQueue.ts';
import type {Logger} from './logger.ts';
import type {Mailer} from './mail/mailer.ts';
import type {SessionCache} from './modules/auth/sessionCache.ts';
import type {PushGateway} from './modules/push/pushGateway.ts';
import type {EventBus} from './realtime/eventBus.ts';
import type {SocketRegistry} from './realtime/socketRegistry.ts';

/** The dependencies of one server instance; the first parameter of a service function. */
export interface Context {
  instanceId: string;
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  pushGateway: PushGateway;
  jobQueue: JobQueue;
  eventBus: EventBus;
  sockets: SocketRegistry;
  sessionCache: SessionCache;
}
