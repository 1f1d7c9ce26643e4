import type {ServerModule} from '../../serverModule.ts';

export const noticesModule: ServerModule = {};
