import type {GamePlayer, Team} from './schemas.ts';

const K_FACTOR = 32;

type RatedPlayer = Pick<GamePlayer, 'team' | 'ratingBefore'>;

function calculateAverageRating(players: RatedPlayer[]): number {
  return players.reduce((sum, player) => sum + player.ratingBefore, 0) / players.length;
}

/** The points that each winner gains and each loser loses. Rounded once, so that the changes sum to zero. */
export function calculateRatingChange(players: RatedPlayer[], winningTeam: Team): number {
  const winnerRating = calculateAverageRating(players.filter(({team}) => team === winningTeam));
  const loserRating = calculateAverageRating(players.filter(({team}) => team !== winningTeam));
  const expectedScore = 1 / (1 + 10 ** ((loserRating - winnerRating) / 400));
  return Math.round(K_FACTOR * (1 - expectedScore));
}
