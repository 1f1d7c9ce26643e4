import {changeMessageSchema, subscribeToChanges} from '../../realtime/changeEvents.ts';
import type {ServerModule} from '../../serverModule.ts';
import {buzzFallbackJob, buzzMailJob} from './mailService.ts';
import {acknowledgePushCommand, buzzRoutes} from './routes.ts';
import {createUnsubscribeRouter} from './unsubscribeRoutes.ts';

export const buzzesModule: ServerModule = {
  routes: buzzRoutes,
  createPageRouter: createUnsubscribeRouter,
  socketCommands: [acknowledgePushCommand],
  socketMessageSchemas: [changeMessageSchema],
  jobs: [buzzFallbackJob, buzzMailJob],
  start: subscribeToChanges,
};
