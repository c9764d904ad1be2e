import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../primitives/scales';

export const TAB_BAR_HEIGHT = 66;

/** Returns the distance that the lowest control keeps from the bottom edge of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xxs, spacing.md);
}
