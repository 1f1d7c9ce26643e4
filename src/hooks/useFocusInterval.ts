import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';
import {useStableCallback} from './useStableCallback';

/** Repeats `callback` while the screen is in front. Unlike `useIsFocused`, it renders nothing when the player leaves. */
export function useFocusInterval(callback: () => void, intervalMs: number): void {
  const stableCallback = useStableCallback(callback);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(
        () => AppState.currentState === 'active' && stableCallback(),
        intervalMs,
      );
      return () => clearInterval(timer);
    }, [intervalMs, stableCallback]),
  );
}
