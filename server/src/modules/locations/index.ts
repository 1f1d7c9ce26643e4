import type {ServerModule} from '../../serverModule.ts';

export const locationsModule: ServerModule = {};
