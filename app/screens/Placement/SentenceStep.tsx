import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlacementSentenceRead } from '@/api/generated';
import { MascotHero } from '@/components/MascotHero';
import { RecorderBar } from '@/components/speech/RecorderBar';
import { RecordingError } from '@/components/speech/RecordingError';
import { Button, Card, Column, Entrance, HeroPage, Row, spacing, Text } from '@/design-system';
import { bindPunctuation } from '@/domain/punctuation';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import { usePronunciationScorer } from '@/hooks/speech/usePronunciationScorer';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import type { PlacementActions } from './usePlacementAttempt';

interface SentenceStepProps {
  sentence: PlacementSentenceRead;
  header: ReactNode;
  actions: PlacementActions;
}

export function SentenceStep({ sentence, header, actions }: SentenceStepProps): ReactNode {
  const { t } = useTranslation();
  // The learner cannot scroll while holding the microphone button, so the sentence must fit.
  const isShortWindow = useIsShortWindow();
  const sentenceVariant = useIsNarrowWindow() ? 'cardTitle' : 'section';
  const { itemId, text } = sentence;
  const { recorder, attempt, error, resendRecording } = usePronunciationScorer({
    text,
    onScore: submitAttempt,
  });
  const isMicrophoneDenied = useMicrophonePermission().status === 'denied';
  const replaceSentence = useEffectEvent(actions.replaceSentence);
  const isBusy = actions.isSending || recorder.status !== 'idle';

  useEffect(() => {
    if (isMicrophoneDenied) replaceSentence();
  }, [isMicrophoneDenied]);

  function submitAttempt({ id }: { id: string }): void {
    actions.sendAnswer({ itemId, speechAttemptId: id });
  }

  // A scored attempt is sent at once. Its button sends it again after a failure.
  const footer = attempt ? (
    <Button
      label={t('placement.showResult')}
      isLoading={actions.isSending}
      onPress={() => submitAttempt(attempt)}
    />
  ) : (
    <>
      <Row wrap justify="space-around">
        <Button
          variant="text"
          size="small"
          label={t('placement.unknownAnswer')}
          disabled={isBusy}
          onPress={() => actions.sendAnswer({ itemId })}
        />
        <Button
          variant="text"
          size="small"
          label={t('questions.cannotSpeak')}
          disabled={isBusy}
          onPress={actions.replaceSentence}
        />
      </Row>
      <RecorderBar recorder={recorder} disabled={actions.isSending} />
    </>
  );
  return (
    <HeroPage
      header={header}
      hero={
        !isShortWindow && (
          <MascotHero pose={recorder.status === 'idle' ? 'speaking' : 'listening'} />
        )
      }
      footer={footer}
    >
      <Entrance style={{ flexGrow: 1, gap: spacing.md }}>
        <Column gap="xxs">
          <Text variant="label" color="brand">
            {t('placement.skills.speaking')}
          </Text>
          <Text weight="medium" color="secondary">
            {t('placement.readAloud')}
          </Text>
        </Column>
        <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
          <Text role="heading" variant={sentenceVariant} align="center">
            {bindPunctuation(text)}
          </Text>
        </Card>
      </Entrance>
      <RecordingError error={error} onResend={resendRecording} />
    </HeroPage>
  );
}
