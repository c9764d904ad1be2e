import compassPicture from '@iconify-icons/fluent-emoji-flat/compass';
import { chunk, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamType } from '@/api/generated';
import { TitleHeader } from '@/components/Headers';
import { QueryFallback } from '@/components/states/QueryStates';
import {
  IconTile,
  ListGroup,
  ListRow,
  Page,
  Row,
  SegmentedControl,
  spacing,
  Text,
} from '@/design-system';
import type { ScreenProps } from '@/navigators/types';

import { AffiliationNotice } from '../AffiliationNotice';
import { ExamFallback } from '../ExamFallback';
import { useExamCourse } from '../useExamCourse';
import { MockTestRow } from './MockTestRow';
import { SectionCard } from './SectionCard';
import { useMockTests } from './useMockTests';

function SectionGrid({ examType }: { examType: ExamType }): ReactNode {
  const query = useExamCourse(examType);
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[136, 136]} />;

  const { lessons, progressByLessonId } = query.data;
  return chunk(uniq(lessons.map(({ section }) => section)), 2).map((sections) => (
    <Row key={sections.join()} gap="sm" align="stretch">
      {sections.map((section) => {
        const sectionLessons = lessons.filter((lesson) => lesson.section === section);
        const finishedLessons = sectionLessons.filter(
          ({ id }) => progressByLessonId.get(id)?.status === 'done',
        );
        return (
          <SectionCard
            key={section}
            examType={examType}
            section={section}
            finishedCount={finishedLessons.length}
            lessonCount={sectionLessons.length}
          />
        );
      })}
    </Row>
  ));
}

export function ExamPrepScreen({ navigation }: ScreenProps<'ExamPrep'>): ReactNode {
  const { t } = useTranslation();
  const query = useMockTests();
  const [selectedType, setSelectedType] = useState<ExamType>();
  if (!query.data) return <ExamFallback query={query} />;

  const { attempts } = query.data;
  const examType = selectedType ?? attempts[0]?.type ?? 'IELTS';
  const exams = query.data.exams.filter(({ type }) => type === examType);
  const nextExam = exams.find(({ id }) => attempts.every(({ examId }) => examId !== id));
  return (
    <Page header={<TitleHeader hasBackButton title={t('practice.exams.title')} />}>
      <SegmentedControl
        label={t('practice.exams.title')}
        options={Object.values(ExamType).map((value) => ({ value, label: value }))}
        value={examType}
        onChange={setSelectedType}
      />
      <SectionGrid examType={examType} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={compassPicture} fill="peach" size={48} />}
          title={t('exams.guides.title')}
          subtitle={t('exams.guides.subtitle')}
          onPress={() => navigation.navigate('ExamGuides', { examType })}
        />
      </ListGroup>
      <Text role="heading" variant="section" style={{ marginTop: spacing.xs }}>
        {t('exams.tests.title')}
      </Text>
      <ListGroup>
        {exams.map((exam) => (
          <MockTestRow
            key={exam.id}
            exam={exam}
            attempts={attempts.filter(({ examId }) => examId === exam.id)}
            isRecommended={exam === nextExam}
          />
        ))}
      </ListGroup>
      <AffiliationNotice examType={examType} />
    </Page>
  );
}
