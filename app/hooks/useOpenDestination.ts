import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Destination } from '@/navigators/types';

import { useHasPremiumAccess } from './useAccount';

/**
 * Returns a function that opens `destination`, by way of the paywall when it is locked. By
 * default, it is locked without premium access.
 */
export function useOpenDestination(): (
  destination: Destination,
  options?: { isLocked: boolean },
) => void {
  const navigation = useNavigation();
  const hasPremiumAccess = useHasPremiumAccess();
  return (destination, { isLocked } = { isLocked: !hasPremiumAccess }) => {
    if (isLocked) navigation.navigate('Paywall', { destination });
    else navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
  };
}
