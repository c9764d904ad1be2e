import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack`. Without one, the button leaves the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });

  // The newest listener runs first, so subscribing on each render would overtake an open sheet's.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isFocused]);
}
