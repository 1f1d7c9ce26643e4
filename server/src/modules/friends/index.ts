import type {ServerModule} from '../../serverModule.ts';
import {friendRoutes} from './routes.ts';

export const friendsModule: ServerModule = {routes: friendRoutes};
