import type {ServerModule} from '../serverModule.ts';

export const backofficeModule: ServerModule = {};
