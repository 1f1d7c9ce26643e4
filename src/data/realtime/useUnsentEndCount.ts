import {useLiveGameState} from './liveGame';
import {listQueuedEnds} from './liveGame/commandQueue';

export function useUnsentEndCount(): number {
  return listQueuedEnds(useLiveGameState().queue).length;
}
