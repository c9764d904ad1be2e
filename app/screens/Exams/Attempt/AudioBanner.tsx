import headphonesIcon from '@iconify-icons/fluent/headphones-24-filled';
import speakerIcon from '@iconify-icons/fluent/speaker-2-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import { formatDuration } from '@/domain/audio';
import { findPendingAudio, type RunningStage } from '@/domain/examTiming';

import { StatusBanner } from './StatusBanner';
import { useElapsedSeconds } from './useElapsedSeconds';
import { useScheduledAudio } from './useScheduledAudio';

interface AudioBannerProps {
  stage: RunningStage;
  visiblePartIndex: number;
  onOpenPart: (partIndex: number) => void;
}

/** Plays the recordings of a stage, and says which part they have reached. */
export function AudioBanner({ stage, visiblePartIndex, onOpenPart }: AudioBannerProps): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = useElapsedSeconds(stage);
  useScheduledAudio(stage, elapsedSeconds);
  const audio = findPendingAudio(stage, elapsedSeconds);
  if (!audio)
    return <StatusBanner icon={headphonesIcon} tone="brand" message={t('exams.audio.ended')} />;

  const { partIndex, positionSeconds } = audio;
  const isPlaying = positionSeconds >= 0;
  const number = partIndex + 1;
  return (
    <StatusBanner
      icon={isPlaying ? speakerIcon : headphonesIcon}
      tone="brand"
      message={
        isPlaying
          ? t('exams.audio.playing', { number })
          : t('exams.audio.waiting', { number, time: formatDuration(Math.ceil(-positionSeconds)) })
      }
      action={
        partIndex !== visiblePartIndex && (
          <Button
            variant="text"
            size="small"
            label={t('exams.audio.openPart')}
            onPress={() => onOpenPart(partIndex)}
          />
        )
      }
    />
  );
}
