import type {ServerModule} from '../../serverModule.ts';
import {accessMailJob} from './accessMail.ts';
import {clubRoutes} from './routes.ts';
import {deleteExpiredBlockedDates} from './scheduleService.ts';

export const clubsModule: ServerModule = {
  routes: clubRoutes,
  jobs: [accessMailJob],
  deleteExpiredRows: deleteExpiredBlockedDates,
};
