import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { fills, Row, Text } from '@/design-system';
import { formatDuration, SAMPLE_RATE } from '@/domain/audio';
import type { Recorder } from '@/hooks/speech/useRecorder';

import { Waveform } from './Waveform';

interface RecorderMeterProps extends Pick<ComponentProps<typeof Waveform>, 'color'> {
  recorder: Recorder;
  /** Replaces the elapsed time. */
  label?: string;
}

/** The elapsed time and live level of a recording. */
export function RecorderMeter({ recorder, label, color = 'text' }: RecorderMeterProps): ReactNode {
  const { t } = useTranslation();
  const { levels, sampleCount } = useStore(recorder.meter);

  if (recorder.status === 'starting') {
    return (
      <Text weight="semibold" color="secondary" numberOfLines={1} style={styles.notice}>
        {t('speech.starting')}
      </Text>
    );
  }
  return (
    <Row flex={1} gap="sm" testID="recorder-meter">
      {label === undefined && <View style={styles.dot} />}
      <Text weight="semibold" style={styles.time}>
        {label ?? formatDuration(sampleCount / SAMPLE_RATE)}
      </Text>
      <Waveform levels={levels} color={color} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: fills.danger },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
