import {useCurrentUser} from 'data/queries/currentUser';
import type {Game, Team} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {shortenName} from 'i18n/shortenName';

type GamePlayer = Game['players'][number];

export function useGameFormatters() {
  const {t, formatList} = useTranslation();
  const userId = useCurrentUser().id;

  const formatPlayerName = (player: GamePlayer) =>
    player.userId === userId ? t('common.you') : (player.displayName ?? t('common.formerPlayer'));

  /** "You and Anouk": first names, the signed-in player first. */
  function formatTeamMembers(game: Game, team: Team): string {
    const members = game.players.filter(player => player.team === team);
    const names = game.players.map(player => player.displayName);
    const otherNames = members
      .filter(player => player.userId !== userId)
      .map(({displayName}) =>
        displayName ? shortenName(displayName, names) : t('common.formerPlayer'),
      );
    return formatList(
      otherNames.length < members.length ? [t('common.you'), ...otherNames] : otherNames,
    );
  }

  return {formatPlayerName, formatTeamMembers};
}
