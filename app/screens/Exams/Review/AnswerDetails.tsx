import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAssessment, ExamCompletionQuestion } from '@/api/generated';
import { ClipPlayer } from '@/components/speech/ClipPlayer';
import { Span, Text } from '@/design-system';

import { LabeledBlock } from '../LabeledBlock';
import { Correction } from './Correction';

interface AnswerProps {
  assessment: ExamAssessment;
}

/** An answer that is marked against a key. `separator` joins its values. */
export function KeyedAnswer({
  assessment,
  separator,
}: AnswerProps & { separator: string }): ReactNode {
  const { t } = useTranslation();
  const { values, expected, score, maxScore } = assessment;
  const isCorrect = score === maxScore;
  return (
    <>
      <LabeledBlock label={t('questions.yourAnswer')} color={isCorrect ? 'success' : 'danger'}>
        <Text weight="semibold">{values.join(separator).trim() || t('exams.review.noAnswer')}</Text>
      </LabeledBlock>
      {!isCorrect && (
        <LabeledBlock label={t('questions.solution')} color="success">
          <Text weight="semibold">{expected.join('\n')}</Text>
        </LabeledBlock>
      )}
    </>
  );
}

export function CompletionAnswer({
  assessment,
  question,
}: AnswerProps & { question: ExamCompletionQuestion }): ReactNode {
  const { values, valueResults, expected } = assessment;
  return (
    <Text>
      {question.words.map(({ precedingText, prefix }, index) => (
        <Fragment key={index}>
          {precedingText}
          {valueResults[index] ? (
            <Span weight="semibold" color="success">
              {expected[index]}
            </Span>
          ) : (
            <Correction
              original={prefix + (values[index] || '…')}
              replacement={expected[index] ?? ''}
            />
          )}
        </Fragment>
      ))}
      {question.trailingText}
    </Text>
  );
}

export function RecordedAnswer({
  assessment,
  recordingUrl,
}: AnswerProps & { recordingUrl: string | null }): ReactNode {
  const { t } = useTranslation();
  const { transcript, expected } = assessment;
  return (
    <>
      {recordingUrl && (
        <ClipPlayer
          source={{ audioUrl: recordingUrl }}
          label={t('speech.learnerVoice')}
          fill="violet"
        />
      )}
      {Boolean(transcript) && (
        <LabeledBlock label={t('exams.review.transcript')}>
          <Text>{transcript}</Text>
        </LabeledBlock>
      )}
      {expected.length > 0 && (
        <LabeledBlock label={t('questions.solution')} color="success">
          <Text weight="semibold">{expected[0]}</Text>
        </LabeledBlock>
      )}
    </>
  );
}
