import type {ServerModule} from '../../serverModule.ts';
import {createLandingRouter} from './landingRoutes.ts';
import {stickerRoutes} from './routes.ts';

export const stickersModule: ServerModule = {
  routes: stickerRoutes,
  createPageRouter: createLandingRouter,
};
