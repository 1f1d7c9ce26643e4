import type {ServerModule} from '../../serverModule.ts';
import {accountRoutes} from './routes.ts';

export const accountModule: ServerModule = {routes: accountRoutes};
