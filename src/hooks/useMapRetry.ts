import {useState} from 'react';

/** Tracks a failed map load. Give the map `key`, so that `retry` remounts it. */
export function useMapRetry() {
  const [attempt, setAttempt] = useState({key: 0, hasFailed: false});
  return {
    ...attempt,
    onLoadError: () =>
      setAttempt(current => (current.hasFailed ? current : {...current, hasFailed: true})),
    retry: () => setAttempt(current => ({key: current.key + 1, hasFailed: false})),
  };
}
