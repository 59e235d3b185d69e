import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back calls `onBack`, a stable function, and leaves the screens alone. */
export function useBackButton(active, onBack) {
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active, onBack]);
}
