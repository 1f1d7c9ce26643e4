import type {ComponentType} from 'react';
import type {Feature} from '../types';
import {accountFeature} from './account';
import {courtsFeature} from './courts';
import {gamesFeature} from './games';
import {historyFeature} from './history';
import {reservationsFeature} from './reservations';
import {rulesFeature} from './rules';
import {socialFeature} from './social';
import {stickersFeature} from './stickers';

export const features: Feature[] = [
  accountFeature,
  courtsFeature,
  gamesFeature,
  historyFeature,
  reservationsFeature,
  rulesFeature,
  socialFeature,
  stickersFeature,
];

export function listScreens(kind: 'tabs' | 'screens' | 'publicScreens'): [string, ComponentType][] {
  return features.flatMap(feature => Object.entries(feature[kind] ?? {}));
}
