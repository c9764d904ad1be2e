import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeakButton } from '@/components/speech/SpeakButton';
import { Column, Row, Text } from '@/design-system';
import type { AudioSource } from '@/hooks/speech/useClipLoader';

interface CaptionedButtonProps extends ComponentProps<typeof SpeakButton> {
  caption: string;
}

function CaptionedButton({ caption, ...props }: CaptionedButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column flex={1} gap="xxs" align="center">
      <SpeakButton size={52} label={`${t('speech.listen')}: ${caption}`} {...props} />
      <Text aria-hidden variant="caption" color="secondary" align="center">
        {caption}
      </Text>
    </Column>
  );
}

interface WordAudioButtonsProps {
  word: string;
  /** Null when the word was not found in the learner's recording. */
  recording: AudioSource | null;
}

export function WordAudioButtons({ word, recording }: WordAudioButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <CaptionedButton
        caption={t('speech.modelVoice')}
        source={{ text: word }}
        variant="brand"
        autoPlay
      />
      <CaptionedButton
        caption={t('drill.word.slow')}
        source={{ text: word, speed: 'slow' }}
        variant="mint"
      />
      {recording && (
        <CaptionedButton caption={t('speech.learnerVoice')} source={recording} variant="violet" />
      )}
    </Row>
  );
}
