import {useIsFocused} from '@react-navigation/native';
import {IsRestoringProvider, useIsFetching} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

/** Calls `onIdle` in a transition, once no query is fetching and the JavaScript thread is idle. */
export function IdleTrigger({onIdle}: {onIdle(): void}) {
  const isFetching = useIsFetching() > 0;
  const handleIdle = useEffectEvent(() => startTransition(onIdle));
  useEffect(() => {
    if (isFetching) {
      return undefined;
    }
    const handle = requestIdleCallback(() => handleIdle());
    return () => cancelIdleCallback(handle);
  }, [isFetching]);
  return null;
}

/** Until the tab's first focus, its queries read the cache, and neither subscribe nor fetch. */
export function PreloadedTab({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  // Subscribing renders the tab again, which its first frame must not wait for.
  const isSubscribed = useDeferredValue(hasBeenFocused);
  return <IsRestoringProvider value={!isSubscribed}>{children}</IsRestoringProvider>;
}
