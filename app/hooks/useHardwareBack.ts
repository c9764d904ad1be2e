import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack`. Without one, the button leaves the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return onBack !== undefined;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
