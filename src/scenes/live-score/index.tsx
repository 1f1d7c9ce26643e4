import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useLiveGameState} from 'data/realtime/liveGame';
import {listQueuedEnds, projectScore} from 'data/realtime/liveGame/commandQueue';
import {getActiveGameId} from 'data/realtime/liveGame/liveGameStore';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {Conflict} from './Conflict';
import {Scoreboard} from './Scoreboard';
import {ScoreFeedback} from './ScoreFeedback';

export function LiveScoreScene() {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const state = useLiveGameState();
  const gameId = state.game?.id;
  // A tap first updates the numerals, which read the store themselves. The rest of the screen follows.
  const {game, queue} = useDeferredValue(state);
  const shouldClose = useIsFocused() && !getActiveGameId(state);

  useEffect(() => {
    if (shouldClose && gameId) {
      navigation.replace('GameSummary', {gameId});
    } else if (shouldClose) {
      navigation.goBack();
    }
  }, [gameId, navigation, shouldClose]);

  if (game) {
    return (
      <>
        <Scoreboard game={game} queue={queue} />
        {state.game && <ScoreFeedback score={projectScore(state.game, state.queue)} />}
      </>
    );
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
