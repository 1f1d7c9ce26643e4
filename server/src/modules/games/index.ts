import type {ServerModule} from '../../serverModule.ts';

export const gamesModule: ServerModule = {};
