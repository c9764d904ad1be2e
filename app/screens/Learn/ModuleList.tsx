import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Level, ModuleRead } from '@/api/generated';
import { DownloadButton } from '@/components/courses/DownloadControls';
import { getModuleFill } from '@/components/courses/ModuleTile';
import { FeatureCard } from '@/components/FeatureCard';
import { getPicture } from '@/components/pictures';
import { StateView } from '@/components/states/StateView';
import { Entrance } from '@/design-system';
import { type CourseProgress, getModuleCompletion } from '@/domain/courseProgress';
import { getDownloadStatus } from '@/domain/downloads';
import { useDownloads } from '@/hooks/useDownloads';
import { useIsModuleOpen } from '@/hooks/useIsModuleOpen';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenDestination } from '@/hooks/useOpenDestination';

import { LessonPath } from './LessonPath';
import { ModuleRow } from './ModuleRow';

interface ModuleEntryProps {
  module: ModuleRead;
  progress: CourseProgress;
  isExpanded: boolean;
  onExpand: () => void;
}

function ModuleEntry({ module, progress, isExpanded, onExpand }: ModuleEntryProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const openDestination = useOpenDestination();
  const isModuleOpen = useIsModuleOpen();
  const downloadStatus = getDownloadStatus(module, useDownloads().data ?? []);
  const isLocked = !isModuleOpen(module);
  const { fraction, finishedCount, lessonCount } = getModuleCompletion(progress, module);
  const [firstLesson] = module.lessons;

  function openLesson(lessonId: string): void {
    openDestination({ name: 'Lesson', params: { lessonId } }, { isLocked });
  }

  if (!isExpanded) {
    return (
      <ModuleRow
        module={module}
        finishedFraction={fraction}
        downloadStatus={downloadStatus}
        isLocked={isLocked}
        onPress={isLocked && firstLesson ? () => openLesson(firstLesson.id) : onExpand}
      />
    );
  }
  return (
    <Entrance>
      <FeatureCard
        width="full"
        fill={getModuleFill(module)}
        label={t('courses.moduleProgress', { order: module.order, finishedCount, lessonCount })}
        title={localizeText(module.title)}
        artwork={getPicture(module.picture)}
      >
        <DownloadButton module={module} status={downloadStatus} />
      </FeatureCard>
      <LessonPath
        lessons={module.lessons}
        finishedLessonIds={progress.finishedLessonIds}
        isLocked={isLocked}
        onOpenLesson={openLesson}
      />
    </Entrance>
  );
}

/** The modules of `level` in order. One is expanded, by default the one to continue with. */
export function ModuleList({
  progress,
  level,
}: {
  progress: CourseProgress;
  level: Level;
}): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const modules = progress.modules.filter((module) => module.level === level);
  const expandedModule =
    modules.find(({ id }) => id === (selectedId ?? progress.nextLesson?.module.id)) ??
    modules.find((module) => getModuleCompletion(progress, module).fraction < 1) ??
    modules[0];

  if (!expandedModule) {
    return (
      <StateView
        pose="thinking"
        title={t('courses.emptyLevel.title')}
        message={t('courses.emptyLevel.message')}
      />
    );
  }
  return modules.map((module, index) => (
    <Entrance key={module.id} index={index}>
      <ModuleEntry
        module={module}
        progress={progress}
        isExpanded={module === expandedModule}
        onExpand={() => setSelectedId(module.id)}
      />
    </Entrance>
  ));
}
