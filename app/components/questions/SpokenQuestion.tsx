import microphoneOffIcon from '@iconify-icons/fluent/mic-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { SpeakQuestion, TargetLanguage, WordScore } from '@/api/generated';
import { savePracticedWords } from '@/database/practicedWords';
import { Button, Card, Column, Halo, Row, spacing } from '@/design-system';
import type { Answer } from '@/domain/questions';
import { usePronunciationScorer } from '@/hooks/speech/usePronunciationScorer';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';

import { type QuestionLayout, QuestionPage } from './QuestionPage';
import { PromptText } from './QuestionPrompt';
import { EmphasizedText } from '../EmphasizedText';
import { Mascot } from '../Mascot';
import { RecorderBar } from '../speech/RecorderBar';
import { RecordingError } from '../speech/RecordingError';
import { SpeakButton } from '../speech/SpeakButton';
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
  const mascotSize = useWindowDimensions().height / 5;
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
      <Row gap="sm">
        <Column flex={1} gap="xs">
          <PromptText>{question.answer}</PromptText>
          {translation !== undefined && (
            <EmphasizedText color="secondary">{translation}</EmphasizedText>
          )}
        </Column>
        <SpeakButton source={phrase} variant="brand" size={56} />
      </Row>
      {attempt && (
        <Card>
          <WordScores wordScores={attempt.wordScores} />
        </Card>
      )}
      {!attempt && recorder.status !== 'idle' && (
        <Card>
          <LiveWords words={words} />
        </Card>
      )}
      <RecordingError error={error} onResend={resendRecording} />
      {!attempt && (
        <Halo diameter={mascotSize * 1.2} style={{ marginVertical: spacing.xl }}>
          <Mascot pose="listening" size={mascotSize} />
        </Halo>
      )}
    </QuestionPage>
  );
}
