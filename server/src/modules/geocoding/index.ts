import type {ServerModule} from '../../serverModule.ts';

export const geocodingModule: ServerModule = {};
