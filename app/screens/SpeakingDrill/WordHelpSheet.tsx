import { isNil } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DrillPhrase, SpeechAttemptRead, WordScore } from '@/api/generated';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { RecorderBar } from '@/components/speech/RecorderBar';
import { RecordingError } from '@/components/speech/RecordingError';
import { savePracticedWords } from '@/database/practicedWords';
import { Badge, Card, Divider, Row, Text } from '@/design-system';
import { getScoreTone, stripOuterPunctuation } from '@/domain/pronunciation';
import type { AudioSource } from '@/hooks/speech/useClipLoader';
import { usePronunciationScorer } from '@/hooks/speech/usePronunciationScorer';
import { useScoreAnnouncement } from '@/hooks/speech/useScoreAnnouncement';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalMutation } from '@/hooks/useDatabase';

import { CardOffer } from './CardOffer';
import { SoundTip } from './SoundTip';
import { useWordHelp } from './useWordHelp';
import { WordAudioButtons } from './WordAudioButtons';

// The recognizer's word boundaries tend to cut into the first and last sound.
const SEGMENT_PADDING_SECONDS = 0.06;

function findSegment(
  audioUrl: string,
  { startSeconds, endSeconds }: WordScore,
): AudioSource | null {
  if (isNil(startSeconds) || isNil(endSeconds)) return null;
  return {
    audioUrl,
    startSeconds: Math.max(0, startSeconds - SEGMENT_PADDING_SECONDS),
    endSeconds: endSeconds + SEGMENT_PADDING_SECONDS,
  };
}

interface WordHelpSheetProps extends SheetControlProps {
  phrase: DrillPhrase;
  wordScore: WordScore;
  recordingUrl: string;
}

export function WordHelpSheet({
  phrase,
  wordScore,
  recordingUrl,
  isOpen,
  onClose,
}: WordHelpSheetProps): ReactNode {
  const { t } = useTranslation();
  const { targetLang } = useActiveEnrollment();
  const word = stripOuterPunctuation(wordScore.word);
  const { data: help } = useWordHelp(word);
  const { mutate: saveAttempt } = useLocalMutation(
    (connection, { wordScores }: SpeechAttemptRead) =>
      savePracticedWords(connection, targetLang, wordScores),
  );
  const { recorder, attempt, error, resendRecording } = usePronunciationScorer({
    text: word,
    onScore: saveAttempt,
  });
  useScoreAnnouncement(attempt?.score);
  const { score } = attempt ?? wordScore;

  function closeSheet(): void {
    recorder.cancelRecording();
    onClose();
  }

  const footer = (
    <>
      <RecordingError error={error} onResend={resendRecording} />
      <RecorderBar recorder={recorder} label={t('drill.word.holdToSay')} />
    </>
  );

  return (
    // A word without a score is unknown to the recognizer, so it cannot be retried.
    <Sheet isOpen={isOpen} onClose={closeSheet} title={word} footer={score !== null && footer}>
      <Card gap="sm">
        <Row gap="sm" justify="space-between">
          <Text variant="section" weight="regular">
            {help ? `/${help.ipa}/` : '…'}
          </Text>
          {score !== null && (
            <Badge fill={getScoreTone(score)} label={`${score} ${t('speech.scoreScale')}`} />
          )}
        </Row>
        <WordAudioButtons word={word} recording={attempt ?? findSegment(recordingUrl, wordScore)} />
        <Divider />
        <SoundTip word={word} />
      </Card>
      <CardOffer phrase={phrase} displayedWord={wordScore.word} />
    </Sheet>
  );
}
