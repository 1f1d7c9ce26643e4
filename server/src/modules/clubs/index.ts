import type {ServerModule} from '../../serverModule.ts';

export const clubsModule: ServerModule = {};
