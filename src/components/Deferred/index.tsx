import {type PropsWithChildren, useDeferredValue} from 'react';

/** Mounts `children` in a background render after the screen's first frame. For content below the fold. */
export function Deferred({children}: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
