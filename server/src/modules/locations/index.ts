import type {ServerModule} from '../../serverModule.ts';
import {locationRoutes} from './routes.ts';

export const locationsModule: ServerModule = {routes: locationRoutes};
