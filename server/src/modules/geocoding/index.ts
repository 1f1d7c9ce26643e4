import type {ServerModule} from '../../serverModule.ts';
import {getGazetteer} from './gazetteer.ts';
import {geocodingRoutes} from './routes.ts';

export const geocodingModule: ServerModule = {
  routes: geocodingRoutes,
  start() {
    getGazetteer();
  },
};
