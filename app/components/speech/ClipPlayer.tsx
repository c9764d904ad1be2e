import pauseIcon from '@iconify-icons/fluent/pause-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type Fill, IconButton, Row, Text } from '@/design-system';
import { formatDuration } from '@/domain/audio';
import { getTotalSeconds, sampleLevels } from '@/domain/waveform';
import { SLOW_PLAYBACK_RATE } from '@/hooks/speech/useClipLoader';
import { type ClipPlayerOptions, useClipPlayer } from '@/hooks/speech/useClipPlayer';
import { useLocalization } from '@/hooks/useLocalization';

import { Waveform } from './Waveform';

const BAR_COUNT = 26;
/** Aligns the waveforms of players that stand one above another. */
const LABEL_WIDTH = 46;

interface ClipPlayerProps extends ClipPlayerOptions {
  /** The speaker's name. */
  label?: string;
  fill?: Fill;
  /** Shows a switch for slow playback instead of the duration. */
  hasSpeedToggle?: boolean;
}

/** A play button with a waveform. It needs a new `key` for another source. */
export function ClipPlayer({
  label,
  fill = 'brand',
  hasSpeedToggle,
  ...options
}: ClipPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const { status, clips, progress, isSlow, togglePlayback, toggleSpeed } = useClipPlayer(options);
  const totalSeconds = getTotalSeconds(clips);
  // The square root keeps unstressed syllables visible.
  const levels = sampleLevels(clips, BAR_COUNT).map(Math.sqrt);
  const actionLabel = status === 'playing' ? t('speech.pause') : t('speech.play');
  // At rest, the model voice's waveform is in full color.
  const isResting = fill === 'brand' && status === 'idle' && progress === 0;
  const rateLabel = `${formatNumber(SLOW_PLAYBACK_RATE)}×`;

  return (
    <Row gap="sm">
      <IconButton
        icon={status === 'playing' ? pauseIcon : playIcon}
        label={label ? `${actionLabel}: ${label}` : actionLabel}
        variant={fill}
        size={label ? undefined : 56}
        isLoading={status === 'loading'}
        onPress={togglePlayback}
      />
      {label !== undefined && (
        <Text weight="semibold" numberOfLines={1} style={{ minWidth: LABEL_WIDTH * fontScale }}>
          {label}
        </Text>
      )}
      <Waveform levels={levels} progress={isResting ? 1 : progress} />
      {hasSpeedToggle && (
        <Button
          role="switch"
          aria-checked={isSlow}
          aria-label={`${t('speech.listenSlowly')}: ${rateLabel}`}
          label={rateLabel}
          size="small"
          variant={isSlow ? 'inverse' : 'secondary'}
          onPress={toggleSpeed}
        />
      )}
      {!hasSpeedToggle && totalSeconds > 0 && (
        <Text variant="caption" color="secondary" style={styles.duration}>
          {formatDuration(Math.ceil(totalSeconds))}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  duration: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
