import {addMinutes} from 'date-fns/addMinutes';
import type {Game, GameFormat, Team} from './schemas.ts';

export const LOBBY_DURATION_MINUTES = 10;

const TEAM_SIZES: Record<GameFormat, number> = {'1v1': 1, '2v2': 2, '3v3': 3};

function countTeamPlayers({players}: Game, team: Team): number {
  return players.filter(player => player.team === team).length;
}

export function calculateLobbyExpiry(createdAt: Date): Date {
  return addMinutes(createdAt, LOBBY_DURATION_MINUTES);
}

export function isLobbyExpired(game: Game, now: Date): boolean {
  return now >= new Date(game.lobbyExpiresAt);
}

export function areTeamsComplete(game: Game): boolean {
  const teamSize = TEAM_SIZES[game.format];
  return countTeamPlayers(game, 'A') === teamSize && countTeamPlayers(game, 'B') === teamSize;
}

/** The smaller team, or null when the format has no room. */
export function selectTeamForNewPlayer(game: Game): Team | null {
  const team = countTeamPlayers(game, 'B') < countTeamPlayers(game, 'A') ? 'B' : 'A';
  return countTeamPlayers(game, team) < TEAM_SIZES[game.format] ? team : null;
}

/** The smallest format that holds `playerCount` players. */
export function selectFormat(playerCount: number): GameFormat {
  if (playerCount <= 2) {
    return '1v1';
  }
  return playerCount <= 4 ? '2v2' : '3v3';
}
