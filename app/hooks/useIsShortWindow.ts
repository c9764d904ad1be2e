import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** True where a sentence, its score and its clips only fit at a smaller size. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
