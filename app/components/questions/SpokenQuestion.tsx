import microphoneOffIcon from '@iconify-icons/fluent/mic-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeakQuestion, TargetLanguage, WordScore } from '@/api/generated';
import { savePracticedWords } from '@/database/practicedWords';
import { Button, Card, FlexibleArtwork, Halo } from '@/design-system';
import type { Answer } from '@/domain/questions';
import { usePronunciationScorer } from '@/hooks/speech/usePronunciationScorer';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocalization } from '@/hooks/useLocalization';

import { type QuestionLayout, QuestionPage } from './QuestionPage';
import { EmphasizedText } from '../EmphasizedText';
import { Mascot } from '../Mascot';
import { ListenButtons } from '../speech/ListenButtons';
import { RecorderBar } from '../speech/RecorderBar';
import { RecordingError } from '../speech/RecordingError';
import { LiveWords, WordScores } from '../speech/WordScores';

interface SpokenQuestionProps {
  question: SpeakQuestion;
  targetLang: TargetLanguage;
  layout: QuestionLayout;
  onSubmit: (answer: Answer) => void;
  onDecline: () => void;
}

export function SpokenQuestion({
  question,
  targetLang,
  layout,
  onSubmit,
  onDecline,
}: SpokenQuestionProps): ReactNode {
  const { t } = useTranslation();
  const translation = useLocalization().findTranslation(question.translation);
  const isShortWindow = useIsShortWindow();
  const wordScoresMutation = useLocalMutation((connection, wordScores: WordScore[]) =>
    savePracticedWords(connection, targetLang, wordScores),
  );
  const phrase = { text: question.answer, targetLang };
  const { recorder, words, attempt, error, resendRecording } = usePronunciationScorer({
    ...phrase,
    onScore({ score, wordScores }) {
      wordScoresMutation.mutate(wordScores);
      onSubmit({ kind: 'speech', score });
    },
  });

  const footer = (
    <>
      <RecordingError error={error} onResend={resendRecording} />
      <Button
        variant="text"
        size="medium"
        icon={microphoneOffIcon}
        label={t('questions.cannotSpeak')}
        onPress={onDecline}
      />
      <RecorderBar recorder={recorder} />
    </>
  );
  return (
    <QuestionPage layout={layout} instruction={t('speech.practiceTitle')} footer={footer}>
      <Card gap="sm">
        {attempt ? <WordScores wordScores={attempt.wordScores} /> : <LiveWords words={words} />}
        {translation !== undefined && (
          <EmphasizedText color="secondary" align="center">
            {translation}
          </EmphasizedText>
        )}
        <ListenButtons {...phrase} />
      </Card>
      {!attempt && !isShortWindow && (
        <FlexibleArtwork minHeight={64} maxHeight={240}>
          {(diameter) => (
            <Halo diameter={diameter} style={{ height: diameter }}>
              <Mascot pose="listening" size={diameter * 0.8} />
            </Halo>
          )}
        </FlexibleArtwork>
      )}
    </QuestionPage>
  );
}
