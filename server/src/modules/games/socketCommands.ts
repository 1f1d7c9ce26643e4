import type {z} from 'zod';
import {defineSocketCommand, type SocketCommand} from '../../realtime/socketCommand.ts';
import {acknowledgeCommand, type CommandScope, runGameCommand} from './commandService.ts';
import {joinLobby} from './joinService.ts';
import {removePlayer, startGame, updateLobby} from './lobbyService.ts';
import * as schemas from './schemas.ts';
import {abandonGame, enterEnd, undoEnd} from './scoringService.ts';

type GameCommand = Pick<schemas.GameMessage, 'type' | 'clientId'> & {gameId: string};

function defineGameCommand<Schema extends SocketCommand['schema'] & z.ZodType<GameCommand>>(
  schema: Schema,
  applyCommand: (scope: CommandScope, command: z.output<Schema>) => Promise<void>,
): SocketCommand {
  return defineSocketCommand({
    schema,
    async handle({context, session, command, sendReply}) {
      const result = await runGameCommand(context, session.userId, command, scope =>
        applyCommand(scope, command),
      );
      acknowledgeCommand(context, command, result, sendReply);
    },
  });
}

export const gameSocketCommands = [
  defineSocketCommand({
    schema: schemas.joinLobbySchema,
    async handle({context, session, command, sendReply}) {
      acknowledgeCommand(
        context,
        command,
        await joinLobby(context, session.userId, command),
        sendReply,
      );
    },
  }),
  defineGameCommand(schemas.updateLobbySchema, updateLobby),
  defineGameCommand(schemas.removePlayerSchema, removePlayer),
  defineGameCommand(schemas.startSchema, startGame),
  defineGameCommand(schemas.endEnteredSchema, enterEnd),
  defineGameCommand(schemas.endUndoneSchema, undoEnd),
  defineGameCommand(schemas.abandonGameSchema, abandonGame),
];
