import type {ServerModule} from '../../serverModule.ts';
import {deleteExpiredIdempotencyKeys} from './service.ts';

export const idempotencyModule: ServerModule = {deleteExpiredRows: deleteExpiredIdempotencyKeys};
