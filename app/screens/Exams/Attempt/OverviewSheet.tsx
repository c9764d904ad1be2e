import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ExamPart } from '@/api/generated';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Button, Card, Column, MIN_TOUCH_SIZE, radii, Row, spacing, Text } from '@/design-system';
import { countUnanswered, formatQuestionNumber, listQuestions } from '@/domain/examQuestions';

import type { AnswerQueue } from './AnswerQueue';
import type { StageSubmission } from './useStageSubmission';

interface QuestionGridProps {
  parts: ExamPart[];
  queue: AnswerQueue;
  onOpenQuestion: (partIndex: number, number: number) => void;
}

function QuestionGrid({ parts, queue, onOpenQuestion }: QuestionGridProps): ReactNode {
  const { t } = useTranslation();
  const { answers } = useStore(queue.store);
  return parts.map((part, partIndex) => (
    <Column key={partIndex} gap="xs">
      <Text
        role="heading"
        variant="bodySmall"
        weight="semibold"
        color="secondary"
        numberOfLines={1}
      >
        {part.title}
      </Text>
      <Row wrap gap="xxs">
        {listQuestions([part]).map((question) => {
          const isAnswered = countUnanswered([question], answers) === 0;
          const number = formatQuestionNumber(question);
          return (
            <Card
              key={number}
              fill={isAnswered ? 'brand' : undefined}
              aria-label={
                isAnswered
                  ? t('exams.overview.answered', { number })
                  : t('exams.overview.unanswered', { number })
              }
              onPress={() => onOpenQuestion(partIndex, question.number)}
              style={styles.cell}
            >
              <Text variant="bodySmall" weight={isAnswered ? 'bold' : 'regular'} align="center">
                {number}
              </Text>
            </Card>
          );
        })}
      </Row>
    </Column>
  ));
}

interface OverviewSheetProps extends SheetControlProps, QuestionGridProps {
  submission: StageSubmission;
}

export function OverviewSheet({
  isOpen,
  onClose,
  submission,
  ...gridProps
}: OverviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { queue, parts } = gridProps;
  const count = useStore(queue.store, ({ answers }) =>
    countUnanswered(listQuestions(parts), answers),
  );
  const footer = (
    <>
      <Text variant="bodySmall" color="secondary" align="center">
        {count > 0 && `${t('exams.overview.unansweredCount', { count })} `}
        {t('exams.overview.submissionWarning')}
      </Text>
      <Button
        variant={count > 0 ? 'secondary' : 'brand'}
        label={t('exams.overview.submit')}
        isLoading={submission.hasStarted}
        onPress={submission.submitStage}
      />
    </>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('exams.overview.title')} footer={footer}>
      <QuestionGrid {...gridProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.option,
  },
});
