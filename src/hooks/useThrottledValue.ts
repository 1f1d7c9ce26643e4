import throttle from 'lodash.throttle';
import {useEffect, useMemo, useState} from 'react';

/** Follows `value`, changing at most once per `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs = 250): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const setThrottled = useMemo(() => throttle(setThrottledValue, intervalMs), [intervalMs]);
  useEffect(() => {
    setThrottled(value);
  }, [setThrottled, value]);
  useEffect(() => setThrottled.cancel, [setThrottled]);
  return throttledValue;
}
