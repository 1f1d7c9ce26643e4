import type {ServerModule} from '../../serverModule.ts';
import {deleteExpiredCodes} from './codeService.ts';
import {authRoutes} from './routes.ts';
import {deleteExpiredSessions, subscribeToRevocations} from './sessionService.ts';

export const authModule: ServerModule = {
  routes: authRoutes,
  start: subscribeToRevocations,
  async deleteExpiredRows(context) {
    await deleteExpiredCodes(context);
    await deleteExpiredSessions(context);
  },
};
