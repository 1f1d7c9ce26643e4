import type {ServerModule} from '../../serverModule.ts';
import {checkInRoutes} from './routes.ts';
import {deleteExpiredCheckIns} from './service.ts';

export const checkInsModule: ServerModule = {
  routes: checkInRoutes,
  deleteExpiredRows: deleteExpiredCheckIns,
};
