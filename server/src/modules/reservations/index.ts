import type {ServerModule} from '../../serverModule.ts';
import {reservationMailJob} from './reservationMail.ts';
import {reservationRoutes} from './routes.ts';

export const reservationsModule: ServerModule = {
  routes: reservationRoutes,
  jobs: [reservationMailJob],
};
