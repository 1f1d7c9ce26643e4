import type {ServerModule} from '../../serverModule.ts';

export const friendsModule: ServerModule = {};
