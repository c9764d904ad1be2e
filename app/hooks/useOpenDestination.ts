import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Destination } from '@/navigators/types';

import { useHasPremiumAccess } from './useAccount';

/** Returns a function that opens `destination`, by way of the paywall when it is locked. */
export function useOpenDestination(): (
  destination: Destination,
  options?: { isFree: boolean },
) => void {
  const navigation = useNavigation();
  const hasPremiumAccess = useHasPremiumAccess();
  return (destination, options) => {
    if (hasPremiumAccess || options?.isFree)
      navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    else navigation.navigate('Paywall', { destination });
  };
}
