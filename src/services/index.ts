import {createRequiredContext} from 'hooks/createRequiredContext';
import type {Services} from './types';

export type * from './geolocation';
export type * from './types';
export type * from './views';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
