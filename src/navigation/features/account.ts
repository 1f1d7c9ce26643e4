import {AboutScene} from 'scenes/about';
import {ProfileScene} from 'scenes/profile';
import type {Feature} from '../types';

export type AccountParamList = {
  Profile: undefined;
  About: undefined;
};

export const accountFeature: Feature = {
  screens: {Profile: ProfileScene, About: AboutScene},
};
