import type {ServerModule} from '../../serverModule.ts';

export const statsModule: ServerModule = {};
