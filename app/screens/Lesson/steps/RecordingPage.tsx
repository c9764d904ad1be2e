import speakerOffIcon from '@iconify-icons/fluent/speaker-off-24-filled';
import manPicture from '@iconify-icons/fluent-emoji-flat/man';
import womanPicture from '@iconify-icons/fluent-emoji-flat/woman';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Listening } from '@/api/generated';
import { StepPage } from '@/components/StepPage';
import {
  Button,
  Card,
  getDecorativeFill,
  IconTile,
  Row,
  spacing,
  Text,
  useTheme,
} from '@/design-system';

import { DialoguePlayer } from './DialoguePlayer';
import type { StepProps } from './stepProps';
import { Tip } from './Tip';

const VOICE_PICTURES = { female: womanPicture, male: manPicture };

interface RecordingPageProps extends StepProps<Listening> {
  onDecline: () => void;
}

/** Plays the recording without its text and marks who is speaking. */
export function RecordingPage({
  lesson,
  payload,
  controls,
  onDecline,
}: RecordingPageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [lineIndex, setLineIndex] = useState<number | null>(null);
  const activeSpeaker = lineIndex === null ? undefined : payload.lines[lineIndex]?.speaker;

  return (
    <StepPage controls={controls} pose="listening" title={payload.title}>
      <Tip>{t('lesson.listeningTip')}</Tip>
      <DialoguePlayer
        autoPlay
        listening={payload}
        targetLang={lesson.targetLang}
        onLineChange={setLineIndex}
      />
      <Row wrap gap="sm" align="stretch">
        {Object.entries(payload.speakers).map(([speaker, voice], index) => (
          <Card
            key={speaker}
            gap="xs"
            style={[styles.speaker, speaker === activeSpeaker && { borderColor: colors.progress }]}
          >
            <IconTile icon={VOICE_PICTURES[voice]} fill={getDecorativeFill(index)} size={72} />
            <Text variant="bodySmall" weight="bold" align="center">
              {speaker}
            </Text>
          </Card>
        ))}
      </Row>
      <Button
        variant="text"
        size="medium"
        icon={speakerOffIcon}
        label={t('questions.cannotListen')}
        onPress={onDecline}
      />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  // Two speakers share a row unless a name needs more than half of it.
  speaker: {
    flexGrow: 1,
    minWidth: '47%',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
