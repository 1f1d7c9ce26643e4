import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {useToast} from 'components/Toast';
import {useCurrentUser} from 'data/queries/currentUser';
import {findPlayer, findWinner, type Game, type Team} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';

export function useGameSummaryViewModel(game: Game) {
  const navigation = useStackNavigation();
  const {share} = useServices();
  const showToast = useToast();
  const {t, formatCourtLabel, formatDay, formatDuration, formatList, formatTime} = useTranslation();
  const userId = useCurrentUser().id;
  const score = {A: game.scoreA, B: game.scoreB};
  const winner = findWinner(score);
  const hasWon = findPlayer(game, userId)?.team === winner;
  const startedAt = game.startedAt ?? game.createdAt;
  const minutes = Math.max(1, differenceInMinutes(game.endedAt ?? startedAt, startedAt));

  function getTitle(): string {
    if (!winner) {
      return t(game.status === 'abandoned' ? 'games.summary.abandoned' : 'games.bar.live');
    }
    return hasWon ? t('games.summary.won') : t('games.summary.teamWon', {team: winner});
  }

  const listMembers = (team: Team) => game.players.filter(player => player.team === team);
  const formatNames = (team: Team) =>
    formatList(listMembers(team).map(player => player.displayName ?? t('common.formerPlayer')));

  function shareResult() {
    const message = t('games.summary.shareMessage', {
      ...score,
      namesA: formatNames('A'),
      namesB: formatNames('B'),
      location: game.locationName,
    });
    share.shareText(message).catch(() => showToast(t('common.errors.internal_error'), 'error'));
  }

  return {
    title: getTitle(),
    score,
    isFinished: winner !== undefined,
    hasWon,
    details: [game.locationName, t(`games.formats.${game.format}`), formatDuration(minutes)].join(
      ' · ',
    ),
    occasion: `${formatDay(startedAt)} ${formatTime(startedAt)} · ${formatCourtLabel(game.courtLabel)}`,
    players: [...listMembers('A'), ...listMembers('B')],
    shareResult,
    startRematch: () => navigation.replace('Lobby', {courtId: game.courtId}),
    openLocation: () => navigation.navigate('LocationDetail', {locationId: game.locationId}),
  };
}
