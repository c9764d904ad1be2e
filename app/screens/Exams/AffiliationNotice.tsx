import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamType } from '@/api/generated';
import { Text } from '@/design-system';

export function AffiliationNotice({ examType }: { examType: ExamType }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" align="center">
      {t('exams.affiliationNotice', { examType })}
    </Text>
  );
}
