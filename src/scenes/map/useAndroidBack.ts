import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isActive` on the focused screen, Android's back button runs `onBack` and does not navigate. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const isListening = useIsFocused() && isActive && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
