import {type PropsWithChildren, useDeferredValue} from 'react';

/** Mounts `children` in a background render after the screen's first frame. They must not displace what that frame shows. */
export function Deferred({children}: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
