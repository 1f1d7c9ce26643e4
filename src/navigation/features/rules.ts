import {RulesUpdateProvider} from 'data/rules/useRules';
import {RulesOverviewScene, RulesTabScene} from 'scenes/rules';
import {RulesChapterScene} from 'scenes/rules-chapter';
import {RulesExerciseScene} from 'scenes/rules-exercise';
import type {Feature} from '../types';

export type RulesParamList = {
  /** The Rules tab as a pushed screen, for a signed-out reader and during a game. */
  RulesOverview: undefined;
  RulesChapter: {chapterId: string; sectionId?: string; isSearchResult?: boolean};
  RulesExercise: undefined;
};

export const rulesFeature: Feature = {
  tabs: {Rules: RulesTabScene},
  publicScreens: {
    RulesOverview: RulesOverviewScene,
    RulesChapter: RulesChapterScene,
    RulesExercise: RulesExerciseScene,
  },
  Provider: RulesUpdateProvider,
};
