import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import dismissIcon from '@iconify-icons/fluent/dismiss-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamAssessment } from '@/api/generated';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Badge, Card, Row, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

import { CriterionBars } from '../CriterionBars';
import { LabeledBlock } from '../LabeledBlock';
import { useExamFormat } from '../useExamFormat';
import { CompletionAnswer, KeyedAnswer, RecordedAnswer } from './AnswerDetails';
import { EssayAnswer } from './EssayAnswer';
import type { ReviewedAnswer } from './reviewRows';

function ScoreBadge({
  assessment: { score, maxScore },
}: {
  assessment: ExamAssessment;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  if (score === null) return <Badge label={t('exams.result.notScored')} />;

  const label = `${formatNumber(score, { maximumFractionDigits: 1 })} / ${maxScore}`;
  if (score === maxScore) return <Badge tone="success" icon={checkmarkIcon} label={label} />;
  return score === 0 ? (
    <Badge tone="danger" icon={dismissIcon} label={label} />
  ) : (
    <Badge tone="brand" label={label} />
  );
}

function AnswerBody({ question, assessment, recordingUrl }: ReviewedAnswer): ReactNode {
  switch (question.type) {
    case 'essay':
      return <EssayAnswer assessment={assessment} />;
    case 'recording':
      return <RecordedAnswer assessment={assessment} recordingUrl={recordingUrl} />;
    case 'completion':
      return <CompletionAnswer assessment={assessment} question={question} />;
    default:
      return (
        <KeyedAnswer assessment={assessment} separator={question.type === 'order' ? ' ' : '\n'} />
      );
  }
}

export function AnswerCard(answer: ReviewedAnswer): ReactNode {
  const { t } = useTranslation();
  const { formatQuestionTitle } = useExamFormat();
  const { question, assessment } = answer;
  const { flag, criteria, feedback, explanation } = assessment;
  return (
    <Card gap="sm">
      <Row gap="xs" justify="space-between">
        <Text role="heading" weight="bold">
          {formatQuestionTitle(question)}
        </Text>
        <ScoreBadge assessment={assessment} />
      </Row>
      {'prompt' in question && question.prompt !== null && <Text>{question.prompt}</Text>}
      {flag && (
        <Text variant="bodySmall" weight="semibold" color="warning">
          {t(`exams.flags.${flag}`)}
        </Text>
      )}
      <CriterionBars criteria={criteria} />
      <AnswerBody {...answer} />
      {feedback !== null && (
        <LabeledBlock label={t('exams.review.feedback')} color="brand">
          <Text>{feedback}</Text>
        </LabeledBlock>
      )}
      <EmphasizedText variant="bodySmall" color="secondary">
        {explanation}
      </EmphasizedText>
    </Card>
  );
}
