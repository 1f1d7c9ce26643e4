import type {ServerModule} from '../../serverModule.ts';

export const checkInsModule: ServerModule = {};
