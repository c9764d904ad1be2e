import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonRead, ModuleRead } from '@/api/generated';
import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { DailyGoalRow } from '@/components/progress/DailyGoalRow';
import { SummaryStats } from '@/components/progress/StatTiles';
import type { LessonResult } from '@/database/lessons';
import { Button, IconTile, ListGroup, ListRow, Row } from '@/design-system';
import { findFollowingLesson } from '@/domain/courseProgress';
import { useIsModuleOpen } from '@/hooks/useIsModuleOpen';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenDestination } from '@/hooks/useOpenDestination';

const PREVIEW_WORD_COUNT = 3;

function formatWordPreview(words: string[]): string {
  const preview = words.slice(0, PREVIEW_WORD_COUNT).join(', ');
  return words.length > PREVIEW_WORD_COUNT ? `${preview}…` : preview;
}

interface SummaryActionsProps {
  lesson: LessonRead;
  modules: ModuleRead[];
}

function SummaryActions({ lesson, modules }: SummaryActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const isModuleOpen = useIsModuleOpen();
  const homeButtonProps = {
    label: t('common.tabs.Home'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
  };

  const following = findFollowingLesson(modules, lesson.id);
  if (!following) return <Button {...homeButtonProps} />;

  const isLocked = !isModuleOpen(following.module);
  return (
    <Row gap="xs" align="stretch">
      <Button variant="secondary" {...homeButtonProps} />
      <Button
        label={t('lesson.summary.nextLesson')}
        icon={isLocked ? lockIcon : undefined}
        style={{ flex: 1 }}
        onPress={() =>
          openDestination(
            { name: 'Lesson', params: { lessonId: following.lesson.id } },
            { isLocked },
          )
        }
      />
    </Row>
  );
}

export function LessonSummary({
  result: { xp, score, newWords },
  ...props
}: SummaryActionsProps & { result: LessonResult }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  return (
    <CelebrationPage
      title={t('lesson.summary.title')}
      subtitle={localizeText(props.lesson.title)}
      footer={<SummaryActions {...props} />}
    >
      <SummaryStats
        xp={xp}
        score={{ value: t('questions.score', { ...score }), label: t('questions.scoreLabel') }}
      />
      <ListGroup>
        <DailyGoalRow />
        {newWords.length > 0 && (
          <ListRow
            leading={<IconTile icon={layerIcon} fill="violet" />}
            title={t('lesson.summary.newCards', { count: newWords.length })}
            subtitle={formatWordPreview(newWords)}
          />
        )}
      </ListGroup>
    </CelebrationPage>
  );
}
