import type {Feature} from '../types';

export type RulesParamList = {
  /** The Rules tab as a pushed screen, for a signed-out reader and during a game. */
  RulesOverview: undefined;
};

export const rulesFeature: Feature = {};
