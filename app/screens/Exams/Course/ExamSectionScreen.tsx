import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '@/components/FeatureCard';
import { TitleHeader } from '@/components/Headers';
import { Button, ListGroup, ListRow, Page, ProgressBar } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import type { ScreenProps } from '@/navigators/types';

import { Avatar } from '../Avatar';
import { ExamFallback } from '../ExamFallback';
import { SECTION_ARTWORK } from '../sections';
import { useExamCourse } from '../useExamCourse';
import { SectionTests } from './SectionTests';

export function ExamSectionScreen({ navigation, route }: ScreenProps<'ExamSection'>): ReactNode {
  const { examType, section } = route.params;
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const query = useExamCourse(examType);
  if (!query.data) return <ExamFallback query={query} />;

  const { progressByLessonId } = query.data;
  const lessons = query.data.lessons.filter((lesson) => lesson.section === section);
  const unfinishedLessons = lessons.filter(
    ({ id }) => progressByLessonId.get(id)?.status !== 'done',
  );
  const finishedCount = lessons.length - unfinishedLessons.length;
  const [nextLesson] = unfinishedLessons;
  const openLesson = (lessonId: string): void =>
    navigation.navigate('ExamLesson', { examType, lessonId });

  return (
    <Page
      header={<TitleHeader hasBackButton title={t(`exams.sections.${section}`)} />}
      footer={
        nextLesson && (
          <Button
            label={t('exams.lessons.open', { order: nextLesson.order })}
            onPress={() => openLesson(nextLesson.id)}
          />
        )
      }
    >
      <FeatureCard
        width="full"
        fill={SECTION_ARTWORK[section].fill}
        artwork={SECTION_ARTWORK[section].icon}
        label={examType}
        title={t('exams.lessons.progress', { finishedCount, lessonCount: lessons.length })}
      >
        <ProgressBar
          label={t('common.progress')}
          fraction={finishedCount / lessons.length}
          segmentCount={lessons.length}
          style={{ width: '75%' }}
        />
      </FeatureCard>
      <ListGroup>
        {lessons.map(({ id, order, title }) => {
          const { status = 'notStarted', score = 0 } = progressByLessonId.get(id) ?? {};
          return (
            <ListRow
              key={id}
              leading={
                status === 'done' ? (
                  <Avatar tone="success" content={checkmarkIcon} />
                ) : (
                  <Avatar tone="brand" content={String(order)} />
                )
              }
              title={localizeText(title)}
              subtitle={t(`exams.lessons.statuses.${status}`, { score })}
              onPress={() => openLesson(id)}
            />
          );
        })}
      </ListGroup>
      <SectionTests examType={examType} section={section} />
    </Page>
  );
}
