import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GapSentence } from '@/components/questions/GapSentence';
import { TypedAnswerField } from '@/components/questions/TypedAnswerField';
import { Column, Row, Text } from '@/design-system';
import { type ExamQuestion, formatQuestionNumber } from '@/domain/examQuestions';

import type { AnswerQueue } from '../Attempt/AnswerQueue';
import { Avatar } from '../Avatar';
import { ChoiceInput, SelectionInput } from './ChoiceInputs';
import { CompletionInput } from './CompletionInput';
import { EssayInput } from './EssayInput';
import type { InputProps } from './inputProps';
import { OrderInput } from './OrderInput';

function QuestionPrompt({ question }: { question: ExamQuestion }): ReactNode {
  if (question.type === 'completion') return null;
  if (question.type === 'essay') return <Text>{question.prompt}</Text>;
  return (
    <Row gap="xs" align="flex-start">
      <Avatar size={28} content={formatQuestionNumber(question)} />
      <Column flex={1} style={{ paddingTop: 2 }}>
        {question.type === 'gap' ? (
          <GapSentence text={question.prompt} />
        ) : (
          <Text role="heading" weight="medium">
            {question.prompt}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function QuestionInput({ question, ...props }: InputProps<ExamQuestion>): ReactNode {
  switch (question.type) {
    case 'choice':
      return <ChoiceInput question={question} {...props} />;
    case 'selection':
      return <SelectionInput question={question} {...props} />;
    case 'gap':
      return (
        <TypedAnswerField
          value={props.values[0] ?? ''}
          onChangeText={(text) => props.onChange([text])}
        />
      );
    case 'completion':
      return <CompletionInput question={question} {...props} />;
    case 'order':
      return <OrderInput question={question} {...props} />;
    case 'essay':
      return <EssayInput question={question} {...props} />;
    case 'recording':
      return null;
  }
}

/** Subscribes to its own answer only, so that a keystroke renders no other question. */
export function QuestionField({
  question,
  queue,
}: {
  question: ExamQuestion;
  queue: AnswerQueue;
}): ReactNode {
  const { t } = useTranslation();
  const values = useStore(queue.store, ({ answers }) => answers[question.number]?.values);
  return (
    <Column
      role="group"
      aria-label={t('exams.stage.question', { number: formatQuestionNumber(question) })}
      gap="xs"
    >
      <QuestionPrompt question={question} />
      <QuestionInput
        question={question}
        values={values ?? []}
        onChange={(newValues) => queue.saveAnswer(question.number, newValues)}
      />
    </Column>
  );
}
