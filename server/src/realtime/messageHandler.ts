import {z} from 'zod';
import type {Context} from '../context.ts';
import {convertToProblem} from '../http/errorHandler.ts';
import {parseInput, ProblemError} from '../http/problem.ts';
import {clientIdSchema} from './schemas.ts';
import type {SocketCommand} from './socketCommand.ts';
import type {Connection} from './socketRegistry.ts';

const MAX_MESSAGE_BYTES = 4 * 1024;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

const envelopeSchema = z.looseObject({type: z.string(), clientId: clientIdSchema.optional()});

function parseJson(data: Buffer): unknown {
  if (data.length > MAX_MESSAGE_BYTES) {
    throw new ProblemError(
      413,
      'message_too_large',
      `The message exceeds ${MAX_MESSAGE_BYTES / 1024} KiB`,
    );
  }
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new ProblemError(400, 'invalid_request', 'The message is not valid JSON');
  }
}

/** Runs the command in `data`. Every failure becomes a refusal, so the promise never rejects. */
export async function handleMessage(
  context: Context,
  commands: SocketCommand[],
  {session, socket}: Connection,
  data: Buffer,
): Promise<void> {
  const sendReply = (message: object) => socket.send(JSON.stringify(message));
  let clientId: string | null = null;
  try {
    const message = parseInput(envelopeSchema, parseJson(data));
    clientId = message.clientId ?? null;
    if (message.type === 'ping') {
      sendReply({type: 'pong'});
      return;
    }
    const command = commands.find(({schema}) => schema.shape.type.value === message.type);
    if (!command) {
      throw new ProblemError(400, 'invalid_request', 'type: Unknown command');
    }
    await command.handle({
      context,
      session,
      command: parseInput(command.schema, message),
      sendReply,
    });
  } catch (error) {
    const {code, message, extensions} = convertToProblem(error, context.logger);
    sendReply({...extensions, type: 'refused', clientId, reason: code, detail: message});
    if (code === 'service_unavailable') {
      // The app then shows that it is reconnecting, and backs off until the handshake succeeds.
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    }
  }
}
