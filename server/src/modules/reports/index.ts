import type {ServerModule} from '../../serverModule.ts';

export const reportsModule: ServerModule = {};
