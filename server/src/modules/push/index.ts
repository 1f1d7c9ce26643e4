import type {ServerModule} from '../../serverModule.ts';

export const pushModule: ServerModule = {};
