import type {ServerModule} from '../../serverModule.ts';

export const groupsModule: ServerModule = {};
