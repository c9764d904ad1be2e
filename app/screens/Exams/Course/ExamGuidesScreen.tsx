import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '@/components/Headers';
import { Page, SegmentedControl } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import type { ScreenProps } from '@/navigators/types';

import { ExamFallback } from '../ExamFallback';
import { useExamCourse } from '../useExamCourse';
import { Checklist } from './Checklist';
import { TipList } from './TipList';

const GUIDE_KEYS = ['strategyGuide', 'testDayGuide'] as const;

export function ExamGuidesScreen({ route }: ScreenProps<'ExamGuides'>): ReactNode {
  const { examType } = route.params;
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const [guideKey, setGuideKey] = useState<(typeof GUIDE_KEYS)[number]>('strategyGuide');
  const query = useExamCourse(examType);
  const course = query.data;
  if (!course) return <ExamFallback query={query} />;

  const { tips, checklist } = course[guideKey];
  return (
    <Page
      header={<FlowHeader exitKind="back" title={t('exams.guides.title')} subtitle={examType} />}
    >
      <SegmentedControl
        label={t('exams.guides.title')}
        options={GUIDE_KEYS.map((value) => ({ value, label: localizeText(course[value].title) }))}
        value={guideKey}
        onChange={setGuideKey}
      />
      {checklist.length > 0 && <Checklist entries={checklist} />}
      <TipList tips={tips} />
    </Page>
  );
}
