import {type Game, type Team, TEAMS} from 'data/realtime/liveGame/score';

export const TEAM_SIZES = {'1v1': 1, '2v2': 2, '3v3': 3} as const;

export type Format = Game['format'];
export type LobbyPlayer = Game['players'][number];
/** User ids by team. */
export type Teams = Record<Team, string[]>;

const listUserIds = (players: LobbyPlayer[]) => players.flatMap(({userId}) => userId ?? []);

export function getTeams(players: LobbyPlayer[]): Teams {
  const listMembers = (team: Team) => listUserIds(players.filter(player => player.team === team));
  return {A: listMembers('A'), B: listMembers('B')};
}

/** A null `team` leaves the player out. */
export function movePlayer(players: LobbyPlayer[], playerId: string, team: Team | null): Teams {
  return getTeams(players.map(player => (player.id === playerId ? {...player, team} : player)));
}

/** Keeps the assignments that fit `format`, and adds the other players to the smaller team while it has room. */
export function fitTeams(players: LobbyPlayer[], format: Format): Teams {
  const size = TEAM_SIZES[format];
  const {A, B} = getTeams(players);
  const teams = {A: A.slice(0, size), B: B.slice(0, size)};
  for (const userId of listUserIds(players)) {
    const smallerTeam = teams.A.length <= teams.B.length ? teams.A : teams.B;
    if (![...teams.A, ...teams.B].includes(userId) && smallerTeam.length < size) {
      smallerTeam.push(userId);
    }
  }
  return teams;
}

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map(rest => [item, ...rest]),
  );
}

function calculateAverageRating(players: LobbyPlayer[]): number {
  return players.reduce((sum, player) => sum + player.ratingBefore, 0) / players.length;
}

/** Splits the players who fit `format` so that the teams' average ratings are closest. */
export function balanceTeams(players: LobbyPlayer[], format: Format): Teams {
  const {A, B} = fitTeams(players, format);
  const participants = players.filter(({userId}) => userId && [...A, ...B].includes(userId));
  const splits = listCombinations(participants, Math.ceil(participants.length / 2)).map(teamA => {
    const teamB = participants.filter(player => !teamA.includes(player));
    return {
      teams: {A: listUserIds(teamA), B: listUserIds(teamB)},
      difference: Math.abs(calculateAverageRating(teamA) - calculateAverageRating(teamB)),
    };
  });
  return splits.reduce((best, split) => (split.difference < best.difference ? split : best)).teams;
}

/** The teams whose size differs from the format. A negative `missingCount` is a surplus. */
export function listTeamMismatches({players, format}: Game) {
  const teams = getTeams(players);
  return TEAMS.map(team => ({team, missingCount: TEAM_SIZES[format] - teams[team].length})).filter(
    ({missingCount}) => missingCount !== 0,
  );
}
