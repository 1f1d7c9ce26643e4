import type {ServerModule} from '../../serverModule.ts';

export const buzzesModule: ServerModule = {};
