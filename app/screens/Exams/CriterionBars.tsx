import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamCriterionScore } from '@/api/generated';
import { Column, ProgressBar, Row, Text } from '@/design-system';

import { useExamFormat } from './useExamFormat';

export function CriterionBars({ criteria }: { criteria: ExamCriterionScore[] }): ReactNode {
  const { t } = useTranslation();
  const { formatBand } = useExamFormat();
  return criteria.map(({ criterion, score, maxScore }) => {
    const label = t(`exams.criteria.${criterion}`);
    return (
      <Column key={criterion} gap="xxs">
        <Row gap="xs">
          <Text variant="bodySmall" style={{ flex: 1 }}>
            {label}
          </Text>
          <Text variant="bodySmall" weight="bold">
            {formatBand(score)} / {maxScore}
          </Text>
        </Row>
        <ProgressBar label={label} fraction={score / maxScore} height={4} />
      </Column>
    );
  });
}
