import {type PropsWithChildren, type ReactNode, useDeferredValue} from 'react';

/** Mounts `children` in a background render after the screen's first frame, which shows `fallback`. */
export function Deferred({children, fallback = null}: PropsWithChildren<{fallback?: ReactNode}>) {
  return useDeferredValue(true, false) ? children : fallback;
}
