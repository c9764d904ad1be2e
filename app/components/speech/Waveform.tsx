import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, useTheme } from '@/design-system';

const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 30;

interface WaveformProps {
  /** One amplitude from 0 to 1 per bar. */
  levels: number[];
  /** The fraction of bars that take `color`. The rest are gray. */
  progress?: number;
  color?: 'progress' | 'text' | 'brand' | 'danger';
}

export function Waveform({ levels, progress = 1, color = 'progress' }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden flex={1} justify="space-between" style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
              backgroundColor: index < progress * levels.length ? colors[color] : colors.outline,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  waveform: { height: MAX_BAR_HEIGHT, gap: 1 },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH / 2 },
});
