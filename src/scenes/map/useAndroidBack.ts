import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useStableCallback} from 'hooks/useStableCallback';

/** While `isActive` on the focused screen, Android's back button calls `onBack` instead of leaving the app. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }, [handleBack, isActive]),
  );
}
