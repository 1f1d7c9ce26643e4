import type {Schemas} from 'data/api';

export const WINNING_SCORE = 13;
export const MAX_END_POINTS = 6;
export const TEAMS = ['A', 'B'] as const;

export type Game = Schemas['Game'];
export type Team = (typeof TEAMS)[number];
export type Score = Record<Team, number>;

export interface EndResult {
  team: Team;
  points: number;
}

export function calculateScore(ends: EndResult[]): Score {
  const score = {A: 0, B: 0};
  for (const {team, points} of ends) {
    score[team] += points;
  }
  return score;
}

export function findWinner(score: Score): Team | undefined {
  return TEAMS.find(team => score[team] >= WINNING_SCORE);
}

/** False when `newEnds` take a team above the winning score, or continue after a win. */
export function canAppendEnds(ends: EndResult[], newEnds: EndResult[]): boolean {
  const score = calculateScore(ends);
  for (const {team, points} of newEnds) {
    if (findWinner(score) || score[team] + points > WINNING_SCORE) {
      return false;
    }
    score[team] += points;
  }
  return true;
}

export function findPlayer(game: Game, userId: string) {
  return game.players.find(player => player.userId === userId);
}
