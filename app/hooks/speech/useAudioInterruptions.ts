import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onLeave` on blur and unmount. Both callbacks must be stable. */
export function useAudioInterruptions(onLeave: () => void, onBackground: () => void): void {
  // A sheet is outside every screen, where useFocusEffect does not work.
  const navigation = use(NavigationContext);

  useEffect(() => onLeave, [onLeave]);
  useEffect(() => navigation?.addListener('blur', onLeave), [navigation, onLeave]);
  useEffect(() => {
    // The iOS permission dialog causes the state `inactive`, which is no interruption.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') onBackground();
    });
    return () => subscription.remove();
  }, [onBackground]);
}
