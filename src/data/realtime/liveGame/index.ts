import {useSyncExternalStore} from 'react';
import {createRequiredContext} from 'hooks/createRequiredContext';
import type {LiveGameState, LiveGameStore} from './liveGameStore';

export const [LiveGameContext, useLiveGameStore] =
  createRequiredContext<LiveGameStore>('LiveGameContext');

export function useLiveGameState(): LiveGameState {
  const store = useLiveGameStore();
  return useSyncExternalStore(store.subscribe, () => store.state);
}
