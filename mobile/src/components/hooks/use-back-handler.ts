import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is defined, it replaces the default action of Android's back button. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
