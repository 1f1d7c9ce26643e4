import {useCallback, useLayoutEffect, useRef} from 'react';

/** A function of constant identity that calls the latest `callback`, for the props of a memoized component. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback(
    (...callbackArguments: Arguments) => latestCallback.current(...callbackArguments),
    [],
  );
}
