import type {ServerModule} from '../../serverModule.ts';
import {statsRoutes} from './routes.ts';

export const statsModule: ServerModule = {routes: statsRoutes};
