import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 330;

/** True on a very small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
