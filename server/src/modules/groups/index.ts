import type {ServerModule} from '../../serverModule.ts';
import {groupRoutes} from './routes.ts';

export const groupsModule: ServerModule = {routes: groupRoutes};
