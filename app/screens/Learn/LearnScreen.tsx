import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Level } from '@/api/generated';
import { CourseSwitcher } from '@/components/courses/CourseSwitcher';
import { TitleHeader } from '@/components/Headers';
import { QueryFallback } from '@/components/states/QueryStates';
import { Column, Page } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useCourseProgress } from '@/hooks/useCourseProgress';

import { LevelPicker } from './LevelPicker';
import { ModuleList } from './ModuleList';
import { PlacementPrompt } from './PlacementPrompt';
import { UpdatePrompt } from './UpdatePrompt';

function CourseMap({ initialLevel }: { initialLevel: Level }): ReactNode {
  const { t } = useTranslation();
  const progressQuery = useCourseProgress();
  const progress = progressQuery.data;
  const [level, setLevel] = useState(initialLevel);

  const header = (
    <Column gap="sm">
      <TitleHeader title={t('common.tabs.Learn')} trailing={<CourseSwitcher />} />
      {progress && <LevelPicker progress={progress} value={level} onChange={setLevel} />}
    </Column>
  );
  return (
    <Page hasTabBar header={header}>
      {progress ? (
        <>
          <PlacementPrompt />
          <UpdatePrompt modules={progress.modules} />
          <ModuleList key={level} progress={progress} level={level} />
        </>
      ) : (
        <QueryFallback query={progressQuery} skeletonHeights={[44, 168, 120, 76, 76]} />
      )}
    </Page>
  );
}

export function LearnScreen(): ReactNode {
  const { id, level } = useActiveEnrollment();
  // The key returns the map to the learner's level after a course switch, placement or promotion.
  return <CourseMap key={`${id}/${level}`} initialLevel={level} />;
}
