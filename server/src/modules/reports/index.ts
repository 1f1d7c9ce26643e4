import type {ServerModule} from '../../serverModule.ts';
import {reportRoutes} from './routes.ts';

export const reportsModule: ServerModule = {routes: reportRoutes};
