import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TargetLanguage } from '@/api/generated';
import { Card, Divider } from '@/design-system';
import { usePronunciationScorer } from '@/hooks/speech/usePronunciationScorer';

import { ClipPlayer } from './ClipPlayer';
import { RecorderBar } from './RecorderBar';
import { RecordingError } from './RecordingError';
import { ScoreSummary } from './ScoreSummary';
import { LiveWords, WordScores } from './WordScores';
import { Sheet, type SheetControlProps } from '../Sheet';

interface SentenceProps {
  text: string;
  targetLang?: TargetLanguage;
}

function SentencePractice(sentence: SentenceProps): ReactNode {
  const { t } = useTranslation();
  const { recorder, words, attempt, error, resendRecording } = usePronunciationScorer(sentence);
  return (
    <>
      {attempt && <ScoreSummary attempt={attempt} isCompact />}
      <Card gap="sm">
        {attempt ? <WordScores wordScores={attempt.wordScores} /> : <LiveWords words={words} />}
        <Divider />
        <ClipPlayer source={sentence} label={t('speech.modelVoice')} hasSpeedToggle autoPlay />
        {attempt && <ClipPlayer source={attempt} label={t('speech.learnerVoice')} fill="violet" />}
      </Card>
      <RecordingError error={error} onResend={resendRecording} />
      <RecorderBar
        recorder={recorder}
        label={attempt ? t('speech.holdToRetry') : undefined}
        style={styles.recorder}
      />
    </>
  );
}

/** Lets the learner hear a sentence and say it for a score. */
export function PronunciationSheet({
  text,
  targetLang,
  ...sheetProps
}: SentenceProps & SheetControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('speech.practiceTitle')} {...sheetProps}>
      <SentencePractice key={text} text={text} targetLang={targetLang} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet's scroll view would clip the shadow.
  recorder: { boxShadow: 'none' },
});
