import type {Feature} from '../types';

export type GamesParamList = {
  /** Lists a location's courts, and opens the lobby of the chosen one. */
  ChooseCourt: {locationId: string};
  /** Joins or creates the court's lobby. */
  Lobby: {courtId: string};
  /** Looks a sticker code up, and continues to its lobby or to Link Sticker. */
  CourtCode: {code: string};
};

export const gamesFeature: Feature = {};
