import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DrillPhrase, SpeechAttemptRead } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { RecorderBar } from '@/components/speech/RecorderBar';
import { RecordingError } from '@/components/speech/RecordingError';
import { Button, IconButton, Page, Row } from '@/design-system';
import { usePronunciationScorer } from '@/hooks/speech/usePronunciationScorer';

import { PhrasePrompt } from './PhrasePrompt';
import { PhraseResult } from './PhraseResult';

const MIN_WIDTH_FOR_NEXT_LABEL = 380;

function NextButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const props = { label: t('common.next'), variant: 'inverse', onPress } as const;
  return width / fontScale >= MIN_WIDTH_FOR_NEXT_LABEL ? (
    <Button trailingIcon={arrowRightIcon} {...props} />
  ) : (
    <IconButton icon={arrowRightIcon} size={68} {...props} />
  );
}

interface PhrasePageProps {
  phrase: DrillPhrase;
  /** The phrase's position in the session, from 1 to `total`. */
  number: number;
  total: number;
  onScore: (attempt: SpeechAttemptRead) => void;
  onNext: () => void;
}

export function PhrasePage({ phrase, number, total, onScore, onNext }: PhrasePageProps): ReactNode {
  const { t } = useTranslation();
  const { recorder, words, attempt, error, resendRecording } = usePronunciationScorer({
    text: phrase.text,
    onScore,
  });

  const header = (
    <FlowHeader
      title={t('drill.title')}
      subtitle={t('drill.position', { number, total })}
      progress={{ fraction: number / total, segmentCount: total }}
      trailing={
        !attempt && (
          <Button size="small" variant="secondary" label={t('drill.skip')} onPress={onNext} />
        )
      }
    />
  );
  const footer = (
    <>
      <RecordingError error={error} onResend={resendRecording} />
      <Row gap="xs" align="stretch">
        <RecorderBar
          recorder={recorder}
          label={attempt ? t('speech.holdToRetry') : undefined}
          style={styles.recorder}
        />
        {attempt && <NextButton onPress={onNext} />}
      </Row>
    </>
  );

  return (
    <Page header={header} footer={footer}>
      {attempt ? (
        <PhraseResult phrase={phrase} attempt={attempt} />
      ) : (
        <PhrasePrompt phrase={phrase} words={words} isListening={recorder.status === 'recording'} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ recorder: { flex: 1 } });
