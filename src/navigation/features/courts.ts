import {MapScene} from 'scenes/map';
import type {Feature} from '../types';

export type CourtsParamList = {
  LocationDetail: {locationId: string; buzzId?: string};
};

export const courtsFeature: Feature = {tabs: {Map: MapScene}};
