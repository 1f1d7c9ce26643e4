import type {z} from 'zod';
import type {Context} from '../context.ts';
import type {Session} from '../modules/auth/sessionCache.ts';

type CommandSchema = z.ZodObject<{type: z.ZodLiteral<string>}>;

export interface SocketCommand<Schema extends CommandSchema = CommandSchema> {
  schema: Schema;
  /** A thrown `ProblemError` reaches the sender as `{type: 'refused', clientId, reason: code, ...extensions}`. */
  handle(input: {
    context: Context;
    session: Session;
    command: z.output<Schema>;
    /** Sends a message to the sender's connection only. */
    sendReply(message: object): void;
  }): Promise<void>;
}

export function defineSocketCommand<Schema extends CommandSchema>(
  command: SocketCommand<Schema>,
): SocketCommand {
  return command;
}
