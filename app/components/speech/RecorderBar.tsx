import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import {
  fills,
  FLOATING_SHADOW,
  Icon,
  radii,
  Row,
  spacing,
  Spinner,
  SPRING,
  Text,
  ThemeProvider,
  useTheme,
} from '@/design-system';
import { useHoldToRecord } from '@/hooks/speech/useHoldToRecord';
import type { Recorder } from '@/hooks/speech/useRecorder';

import { MicrophoneDeniedSheet } from './MicrophoneDenied';
import { RecorderMeter } from './RecorderMeter';

const RECORDING_SCALE = 1.08;

interface MicrophoneCircleProps {
  status: Recorder['status'];
  size: number;
  isDisabled: boolean;
}

function MicrophoneCircle({ status, size, isDisabled }: MicrophoneCircleProps): ReactNode {
  const { colors, surface } = useTheme();
  const isRecording = status === 'recording';
  const isWaiting = status === 'starting' || status === 'processing';
  const fill = isRecording ? 'danger' : 'brand';
  const backgroundColor = isDisabled ? colors.track : fills[fill];
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isRecording ? RECORDING_SCALE : 1, SPRING) }],
  }));

  return (
    <Animated.View
      testID={`microphone-${status}`}
      style={[styles.circle, { width: size, height: size, backgroundColor }, scaleStyle]}
    >
      <ThemeProvider surface={isDisabled ? surface : fill}>
        {isWaiting ? (
          <Spinner />
        ) : (
          <Icon icon={microphoneIcon} color={isDisabled ? 'secondary' : 'text'} />
        )}
      </ThemeProvider>
    </Animated.View>
  );
}

interface RecorderBarProps {
  recorder: Recorder;
  label?: string;
  disabled?: boolean;
  /** Only the round button, for a chat input. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Records while it is held. It must stay mounted until it is released. */
export function RecorderBar({
  recorder,
  label,
  disabled = false,
  isCompact,
  style,
}: RecorderBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExplainerOpen, setIsExplainerOpen] = useState(false);
  const buttonProps = useHoldToRecord({
    recorder,
    isDisabled: disabled,
    onPermissionDenied: () => setIsExplainerOpen(true),
  });

  const { status } = recorder;
  const idleLabel = label ?? t('speech.holdToSpeak');
  const barColors = {
    backgroundColor: colors.sheet,
    borderColor: status === 'recording' ? fills.danger : colors.track,
  };
  const content =
    status === 'starting' || status === 'recording' ? (
      <RecorderMeter recorder={recorder} />
    ) : (
      <Text weight="semibold" color={disabled ? 'secondary' : 'text'} numberOfLines={2}>
        {status === 'processing' ? t('speech.processing') : idleLabel}
      </Text>
    );

  return (
    <>
      {/* The label is constant: a screen reader would read a change into the recording. */}
      <Row
        gap="sm"
        aria-label={idleLabel}
        style={[styles.button, !isCompact && [styles.bar, barColors], style]}
        {...buttonProps}
      >
        <MicrophoneCircle status={status} size={isCompact ? 48 : 54} isDisabled={disabled} />
        {!isCompact && <ThemeProvider surface="sheet">{content}</ThemeProvider>}
      </Row>
      <MicrophoneDeniedSheet isOpen={isExplainerOpen} onClose={() => setIsExplainerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The children change during a press, and a touch ends unreported when its target unmounts.
  button: { pointerEvents: 'box-only', userSelect: 'none' },
  bar: {
    padding: 6,
    paddingRight: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.panel,
    boxShadow: FLOATING_SHADOW,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.panel },
});
