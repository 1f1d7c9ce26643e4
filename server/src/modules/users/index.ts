import type {ServerModule} from '../../serverModule.ts';
import {userRoutes} from './routes.ts';

export const usersModule: ServerModule = {routes: userRoutes};
