import {LiveGameProvider} from 'components/LiveGameProvider';
import {ChooseCourtScene} from 'scenes/choose-court';
import {CourtCodeScene} from 'scenes/court-code';
import {GameSummaryScene} from 'scenes/game-summary';
import {LiveScoreScene} from 'scenes/live-score';
import {LobbyScene} from 'scenes/lobby';
import {PlayScene} from 'scenes/play';
import type {Feature} from '../types';

export type GamesParamList = {
  /** Lists a location's courts, and opens the lobby of the chosen one. */
  ChooseCourt: {locationId: string};
  /** Joins or creates the court's lobby. */
  Lobby: {courtId: string};
  /** Looks a sticker code up, and continues to its lobby or to Link Sticker. */
  CourtCode: {code: string};
  LiveScore: undefined;
  GameSummary: {gameId: string};
};

export const gamesFeature: Feature = {
  tabs: {Play: PlayScene},
  screens: {
    ChooseCourt: ChooseCourtScene,
    CourtCode: CourtCodeScene,
    Lobby: LobbyScene,
    LiveScore: LiveScoreScene,
    GameSummary: GameSummaryScene,
  },
  links: {CourtCode: 'c/:code', Lobby: 'courts/:courtId', GameSummary: 'games/:gameId'},
  Provider: LiveGameProvider,
};
