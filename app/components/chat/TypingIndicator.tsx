import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, spacing, useTheme } from '@/design-system';

const DOT_COUNT = 3;
const FADE_DURATION_MS = 450;

function Dot({ index }: { index: number }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    // A fade is not motion, and it is the only sign that the app is still waiting.
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(1, { duration: FADE_DURATION_MS, reduceMotion });
    const loop = withRepeat(fade, -1, true, undefined, reduceMotion);
    opacity.set(withDelay((index * FADE_DURATION_MS) / DOT_COUNT, loop, reduceMotion));
  }, [index, opacity]);
  return <Animated.View style={[styles.dot, { opacity, backgroundColor: colors.secondary }]} />;
}

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('tutor.replying')}
      gap="xxs"
      style={styles.bubble}
    >
      {range(DOT_COUNT).map((index) => (
        <Dot key={index} index={index} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    padding: spacing.lg,
    borderBottomLeftRadius: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
