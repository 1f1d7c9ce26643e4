import type {Feature} from '../types';

export type SocialParamList = {
  NewBuzz: {locationId?: string} | undefined;
};

export const socialFeature: Feature = {};
