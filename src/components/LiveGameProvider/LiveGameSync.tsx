import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {differenceInHours} from 'date-fns/differenceInHours';
import {useEffect, useEffectEvent} from 'react';
import {currentGameKey, recordEndedGame, useCurrentGame} from 'data/queries/games';
import {useLiveGameSelector, useLiveGameStore} from 'data/realtime/liveGame';
import {getActiveGameId} from 'data/realtime/liveGame/liveGameStore';
import {useSocketSync} from 'data/realtime/socket';

/** An older live game stays pinned above the tabs, but does not open at start-up. */
const MAX_REOPEN_AGE_HOURS = 6;

/** Reloads the live game when events may have been missed, and updates the query cache when it ends. */
export function LiveGameSync() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useLiveGameStore();
  const activeGameId = useLiveGameSelector(getActiveGameId);
  const endedGame = useLiveGameSelector(state => (getActiveGameId(state) ? undefined : state.game));
  const {data: loadedGame} = useCurrentGame(activeGameId);

  // A request that is already running may have been answered before the missed event.
  useSocketSync(async () => {
    await queryClient.cancelQueries({queryKey: currentGameKey});
    await queryClient.invalidateQueries({queryKey: currentGameKey});
  });

  useEffect(() => {
    if (loadedGame) {
      void store.receiveGame(loadedGame);
    }
  }, [loadedGame, store]);

  useEffect(() => {
    if (endedGame) {
      recordEndedGame(queryClient, endedGame);
    }
  }, [endedGame, queryClient]);

  const reopenRecentGame = useEffectEvent(() => {
    const startedAt = activeGameId && store.state.game?.startedAt;
    if (startedAt && differenceInHours(Date.now(), startedAt) < MAX_REOPEN_AGE_HOURS) {
      navigation.navigate('LiveScore');
    }
  });
  useEffect(() => reopenRecentGame(), []);

  return null;
}
