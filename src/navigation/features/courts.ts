import {LocationDetailScene} from 'scenes/location-detail';
import {EditLocationScene, RegisterLocationScene} from 'scenes/location-form';
import {MapScene} from 'scenes/map';
import type {Feature} from '../types';

export type CourtsParamList = {
  LocationDetail: {locationId: string; buzzId?: string};
  /** With `shouldGoBack`, saving returns to the screen that needs the location. */
  RegisterLocation: {shouldGoBack: boolean} | undefined;
  EditLocation: {locationId: string};
};

export const courtsFeature: Feature = {
  tabs: {Map: MapScene},
  screens: {
    LocationDetail: LocationDetailScene,
    RegisterLocation: RegisterLocationScene,
    EditLocation: EditLocationScene,
  },
  links: {LocationDetail: 'locations/:locationId'},
};
