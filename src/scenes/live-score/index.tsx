import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useLiveGameState} from 'data/realtime/liveGame';
import {listQueuedEnds} from 'data/realtime/liveGame/commandQueue';
import {getActiveGameId} from 'data/realtime/liveGame/liveGameStore';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {Conflict} from './Conflict';
import {Scoreboard} from './Scoreboard';

export function LiveScoreScene() {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const state = useLiveGameState();
  const {game, queue} = state;
  const gameId = game?.id;
  const shouldClose = useIsFocused() && !getActiveGameId(state);

  useEffect(() => {
    if (shouldClose && gameId) {
      navigation.replace('GameSummary', {gameId});
    } else if (shouldClose) {
      navigation.goBack();
    }
  }, [gameId, navigation, shouldClose]);

  if (game) {
    return <Scoreboard game={game} queue={queue} />;
  }
  // The stored game was unreadable, and its queue is intact.
  return (
    <Screen header={<Header title={t('games.bar.live')} />}>
      {queue.hasConflict && <Conflict game={undefined} queuedEnds={listQueuedEnds(queue)} />}
      <EmptyState
        icon="cloud-upload"
        title={t('games.bar.unsent')}
        message={t('games.live.gameUnavailable')}
      />
    </Screen>
  );
}
