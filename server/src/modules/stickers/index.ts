import type {ServerModule} from '../../serverModule.ts';
import {createLandingRouter} from './landingRoutes.ts';
import {stickerRoutes} from './routes.ts';
import {shippedMailJob} from './shippedMail.ts';

export const stickersModule: ServerModule = {
  routes: stickerRoutes,
  jobs: [shippedMailJob],
  createPageRouter: createLandingRouter,
};
