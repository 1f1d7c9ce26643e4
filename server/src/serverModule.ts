import type {Router} from 'express';
import type {z} from 'zod';
import type {Context} from './context.ts';
import type {Route} from './http/route.ts';
import type {Job} from './jobs/jobQueue.ts';
import type {SocketCommand} from './realtime/socketCommand.ts';

/** What one domain contributes to the server. */
export interface ServerModule {
  routes?: Route[];
  /** HTML pages, which are not part of the OpenAPI document. */
  createPageRouter?(context: Context): Router;
  socketCommands?: SocketCommand[];
  /** Schemas of the socket messages that the module sends, for the OpenAPI document. */
  socketMessageSchemas?: z.ZodType[];
  jobs?: Job[];
  /** Runs once before the instance accepts connections: subscribes to events and loads content. */
  start?(context: Context): void | Promise<void>;
  /** Runs every few minutes on one instance. */
  deleteExpiredRows?(context: Context): Promise<void>;
}
