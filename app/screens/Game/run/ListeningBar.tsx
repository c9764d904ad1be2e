import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import microphoneOffIcon from '@iconify-icons/fluent/mic-off-24-filled';
import speakerIcon from '@iconify-icons/fluent/speaker-2-24-filled';
import wifiOffIcon from '@iconify-icons/fluent/wifi-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecorderMeter } from '@/components/speech/RecorderMeter';
import {
  Button,
  Column,
  fills,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  ThemeProvider,
  useTheme,
} from '@/design-system';

import type { RunAudio } from './useRunAudio';

const HEIGHT = 66;
const CIRCLE_SIZE = 52;

const STATUSES = {
  listening: { icon: microphoneIcon, fill: 'brand', labelKey: 'game.run.listening' },
  playing: { icon: speakerIcon, fill: 'violet', labelKey: 'game.run.playing' },
  waiting: { icon: microphoneOffIcon, fill: 'mint', labelKey: 'speech.starting' },
  reconnecting: { icon: wifiOffIcon, fill: 'lemon', labelKey: 'game.reconnecting' },
} as const;

interface ListeningBarProps {
  audio: RunAudio;
  isReconnecting: boolean;
}

function getStatus({ audio, isReconnecting }: ListeningBarProps): keyof typeof STATUSES {
  if (isReconnecting) return 'reconnecting';
  if (audio.isPlayingPrompt) return 'playing';
  return audio.shouldRecord ? 'listening' : 'waiting';
}

/** Shows whether the game hears the player. It becomes a button when the microphone has closed. */
export function ListeningBar(props: ListeningBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { recorder } = props.audio;
  const status = getStatus(props);
  const { icon, fill, labelKey } = STATUSES[status];
  const isListening = status === 'listening';

  if (isListening && recorder.status === 'idle') {
    return (
      <Button
        icon={microphoneIcon}
        label={t('game.run.reopenMicrophone')}
        onPress={recorder.startRecording}
        style={{ minHeight: HEIGHT }}
      />
    );
  }
  return (
    <Row
      gap="sm"
      style={[styles.bar, { borderColor: isListening ? colors.progress : colors.track }]}
    >
      {isListening ? (
        <RecorderMeter recorder={recorder} label={t(labelKey)} color="progress" />
      ) : (
        <Text weight="semibold" color="secondary" style={styles.label}>
          {t(labelKey)}
        </Text>
      )}
      <Column
        align="center"
        justify="center"
        style={[styles.circle, { backgroundColor: fills[fill] }]}
      >
        <ThemeProvider surface={fill}>
          <Icon icon={icon} />
        </ThemeProvider>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: 6,
    borderWidth: 1.5,
    borderRadius: radii.panel,
  },
  label: { flex: 1 },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: CIRCLE_SIZE / 2 },
});
