import type {Schemas} from 'data/api';

type GameResult = 'won' | 'lost' | 'abandoned';

/** A past game from the point of view of the player `userId`. */
export function describeGame({players, status, scoreA, scoreB}: Schemas['Game'], userId: string) {
  const ownPlayer = players.find(player => player.userId === userId);
  const [ownScore, opponentScore] = ownPlayer?.team === 'B' ? [scoreB, scoreA] : [scoreA, scoreB];
  const finishedResult: GameResult = ownScore > opponentScore ? 'won' : 'lost';
  return {
    result: status === 'finished' ? finishedResult : ('abandoned' as const),
    ownScore,
    opponentScore,
    ratingChange:
      ownPlayer && ownPlayer.ratingAfter !== null
        ? ownPlayer.ratingAfter - ownPlayer.ratingBefore
        : undefined,
    teammates: players.filter(player => player.team === ownPlayer?.team && player !== ownPlayer),
    opponents: players.filter(player => player.team !== ownPlayer?.team),
  };
}
