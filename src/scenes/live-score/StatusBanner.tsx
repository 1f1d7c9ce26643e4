import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {Banner} from 'components/Banner';
import {useServerNow} from 'data/api/useServerNow';
import type {Game} from 'data/realtime/liveGame/score';
import {useIsSocketOpen} from 'data/realtime/socket';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import type {LiveScoreViewModel} from './useLiveScoreViewModel';

interface StatusBannerProps {
  game: Game;
  unsentEndCount: number;
  viewModel: LiveScoreViewModel;
}

export function StatusBanner({game, unsentEndCount, viewModel}: StatusBannerProps) {
  const {t, formatDuration} = useTranslation();
  const {winner, lastEnd, isAbandoning} = viewModel;
  const isOnline = useIsOnline();
  const isSocketOpen = useIsSocketOpen();
  const now = useServerNow(15_000);

  function describeSyncState(): string | undefined {
    if (isAbandoning) {
      return t('games.live.abandonPending');
    }
    if (winner && lastEnd?.isPending) {
      return t('games.live.winPending', {team: winner});
    }
    if (isSocketOpen) {
      return undefined;
    }
    const connection = t(isOnline ? 'games.connecting' : 'games.live.offline');
    const advice =
      unsentEndCount > 0
        ? t('games.live.savedEnds', {count: unsentEndCount})
        : t('games.live.keepScoring');
    return `${connection} ${advice}`;
  }

  const syncState = describeSyncState();
  useAnnouncement(syncState);
  if (syncState) {
    return <Banner icon={isOnline ? 'sync' : 'cloud-offline'} message={syncState} />;
  }
  const parts = [
    t('games.live.live'),
    formatDuration(Math.max(0, differenceInMinutes(now, game.startedAt ?? now))),
    lastEnd ? t('games.live.jack', {team: lastEnd.team}) : t('games.live.toss'),
  ];
  return <Banner tone="success" icon="radio" message={parts.join(' · ')} />;
}
