import type {ServerModule} from '../../serverModule.ts';

export const reservationsModule: ServerModule = {};
