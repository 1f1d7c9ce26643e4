import {useSyncExternalStore} from 'react';
import {createRequiredContext} from 'hooks/createRequiredContext';
import type {LiveGameState, LiveGameStore} from './liveGameStore';

export const [LiveGameContext, useLiveGameStore] =
  createRequiredContext<LiveGameStore>('LiveGameContext');

/** Renders only when the result of `select` changes, which must therefore not be a new object. */
export function useLiveGameSelector<Value>(select: (state: LiveGameState) => Value): Value {
  const store = useLiveGameStore();
  return useSyncExternalStore(store.subscribe, () => select(store.state));
}

export function useLiveGameState(): LiveGameState {
  return useLiveGameSelector(state => state);
}
