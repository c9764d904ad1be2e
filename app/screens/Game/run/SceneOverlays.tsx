import firePicture from '@iconify-icons/fluent-emoji-flat/fire';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { GameStateMessage } from '@/api/generated';
import { fills, Icon, radii, spacing, Text, ThemeProvider, WHITE } from '@/design-system';
import { getComboCount } from '@/domain/game';

import { type Run, useRunClock } from './useGameRun';

const MIN_COMBO_COUNT = 2;
const BOUNCY_SPRING = { damping: 9, stiffness: 260, mass: 0.6 };

/** A badge that springs to its size on mount. */
function SpringBadge({ style, children }: ViewProps): ReactNode {
  const scale = useSharedValue(0.5);
  useEffect(() => scale.set(withSpring(1, BOUNCY_SPRING)), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.badge, style, scaleStyle]}>
      <ThemeProvider surface="lemon">{children}</ThemeProvider>
    </Animated.View>
  );
}

export function Countdown({ run }: { run: Run }): ReactNode {
  const seconds = useRunClock(run).phaseRemainingSeconds;
  return (
    <SpringBadge key={seconds} style={styles.countdown}>
      <Text role="timer" variant="display" allowFontScaling={false} style={styles.digit}>
        {seconds}
      </Text>
    </SpringBadge>
  );
}

export function ComboBadge({ state }: { state: GameStateMessage }): ReactNode {
  const { t } = useTranslation();
  const comboCount = getComboCount(state.walls);
  if (state.phase !== 'running' || comboCount < MIN_COMBO_COUNT) return null;
  return (
    <SpringBadge key={comboCount} style={styles.combo}>
      <Icon icon={firePicture} />
      <Text variant="cardTitle" weight="extrabold">
        {t('game.run.combo', { number: comboCount })}
      </Text>
    </SpringBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: WHITE,
    backgroundColor: fills.lemon,
  },
  countdown: { top: '16%', right: '10%', width: 124, height: 124, borderRadius: 62 },
  digit: { letterSpacing: 0 },
  combo: {
    top: spacing.sm,
    left: spacing.md,
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.panel,
  },
});
