import type {ServerModule} from '../../serverModule.ts';

export const rulesModule: ServerModule = {};
