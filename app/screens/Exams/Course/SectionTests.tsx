import timerIcon from '@iconify-icons/fluent/timer-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamSection, ExamType } from '@/api/generated';
import { SectionFallback } from '@/components/states/SectionFallback';
import { Column, ListGroup, ListRow, spacing } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

import { Avatar } from '../Avatar';
import { useMockTests } from '../Prep/useMockTests';

/** Leads to each mock test with `section` preselected. */
export function SectionTests({
  examType,
  section,
}: {
  examType: ExamType;
  section: ExamSection;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText } = useLocalization();
  const query = useMockTests();
  if (!query.data)
    return <SectionFallback title={t('exams.tests.title')} query={query} skeletonHeight={140} />;

  const exams = query.data.exams.filter(({ type }) => type === examType);
  return (
    <Column style={{ marginTop: spacing.xs }}>
      <ListGroup title={t('exams.tests.title')}>
        {exams.map(({ id, title }) => (
          <ListRow
            key={id}
            leading={<Avatar content={timerIcon} />}
            title={localizeText(title)}
            subtitle={t(`exams.sections.${section}`)}
            onPress={() => navigation.navigate('MockTest', { examId: id, section })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
