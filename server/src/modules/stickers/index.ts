import type {ServerModule} from '../../serverModule.ts';

export const stickersModule: ServerModule = {};
