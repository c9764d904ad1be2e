import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import compassPicture from '@iconify-icons/fluent-emoji-flat/compass';
import trophyPicture from '@iconify-icons/fluent-emoji-flat/trophy';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '@/components/FeatureCard';
import { getPicture } from '@/components/pictures';
import { SectionFallback } from '@/components/states/SectionFallback';
import { Button, ProgressBar } from '@/design-system';
import type { NextLesson } from '@/domain/courseProgress';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useCourseProgress } from '@/hooks/useCourseProgress';
import { useIsModuleOpen } from '@/hooks/useIsModuleOpen';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenDestination } from '@/hooks/useOpenDestination';

const LESSON_STEP_COUNT = 6;

function TileButton(props: ComponentProps<typeof Button>): ReactNode {
  const size = useIsNarrowWindow() ? 'small' : 'medium';
  return <Button variant="inverse" size={size} icon={playIcon} {...props} />;
}

function NextLessonTile({ module, lesson, stepIndex }: NextLesson): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const openDestination = useOpenDestination();
  const isModuleOpen = useIsModuleOpen();
  const isLocked = !isModuleOpen(module);
  const openLabel = stepIndex > 0 ? t('home.lesson.continue') : t('home.lesson.start');

  return (
    <FeatureCard
      width="full"
      fill="brand"
      label={t('home.lesson.label', { module: localizeText(module.title), order: lesson.order })}
      title={localizeText(lesson.title)}
      artwork={getPicture(module.picture)}
    >
      {stepIndex > 0 && (
        <ProgressBar
          label={t('common.progress')}
          fraction={stepIndex / LESSON_STEP_COUNT}
          segmentCount={LESSON_STEP_COUNT}
          style={{ width: '80%' }}
        />
      )}
      <TileButton
        icon={isLocked ? lockIcon : playIcon}
        label={isLocked ? t('home.lesson.unlock') : openLabel}
        onPress={() =>
          openDestination({ name: 'Lesson', params: { lessonId: lesson.id } }, { isLocked })
        }
      />
    </FeatureCard>
  );
}

export function ContinueTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { placementDone } = useActiveEnrollment();
  const progressQuery = useCourseProgress();

  if (!placementDone) {
    return (
      <FeatureCard
        width="full"
        fill="brand"
        label={t('home.placement.label')}
        title={t('home.placement.title')}
        artwork={compassPicture}
      >
        <TileButton
          label={t('home.placement.start')}
          onPress={() => navigation.navigate('Placement')}
        />
      </FeatureCard>
    );
  }
  if (!progressQuery.data) {
    return (
      <SectionFallback title={t('home.lesson.title')} query={progressQuery} skeletonHeight={168} />
    );
  }
  if (progressQuery.data.nextLesson) return <NextLessonTile {...progressQuery.data.nextLesson} />;
  return (
    <FeatureCard
      width="full"
      fill="mint"
      label={t('home.finished.label')}
      title={t('home.finished.title')}
      artwork={trophyPicture}
    >
      <TileButton
        label={t('common.tabs.Practice')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
    </FeatureCard>
  );
}
