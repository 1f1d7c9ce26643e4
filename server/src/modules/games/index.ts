import type {ServerModule} from '../../serverModule.ts';
import {subscribeToGameEvents} from './gameEvents.ts';
import {gameRoutes} from './routes.ts';
import {gameMessageSchema, gameRefusalSchema} from './schemas.ts';
import {deleteExpiredLobbies} from './service.ts';
import {gameSocketCommands} from './socketCommands.ts';

export const gamesModule: ServerModule = {
  routes: gameRoutes,
  socketCommands: gameSocketCommands,
  socketMessageSchemas: [gameMessageSchema, gameRefusalSchema],
  start: subscribeToGameEvents,
  deleteExpiredRows: deleteExpiredLobbies,
};
