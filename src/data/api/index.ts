import {createRequiredContext} from 'hooks/createRequiredContext';
import type {ApiClient} from './apiClient';

export type {ApiClient} from './apiClient';
export {ApiError, hasErrorCode, isUnavailableError} from './apiError';
export type {Schemas} from './types';

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
