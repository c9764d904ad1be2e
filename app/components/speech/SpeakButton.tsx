import turtleIcon from '@iconify-icons/fluent/animal-turtle-24-filled';
import speakerIcon from '@iconify-icons/fluent/speaker-2-24-filled';
import speakerOffIcon from '@iconify-icons/fluent/speaker-off-24-filled';
import stopIcon from '@iconify-icons/fluent/stop-24-filled';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';
import { useAutoPlay } from '@/hooks/speech/useAutoPlay';
import { type AudioSource, useIsClipAvailable } from '@/hooks/speech/useClipLoader';
import { usePlayback } from '@/hooks/speech/usePlayback';

interface SpeakButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'size' | 'style'
> {
  source: AudioSource;
  label?: string;
  autoPlay?: boolean;
}

export function SpeakButton({
  source,
  label,
  autoPlay = false,
  variant = 'text',
  ...props
}: SpeakButtonProps): ReactNode {
  const { t } = useTranslation();
  const { status, playAudio, stopAudio } = usePlayback();
  const isAvailable = useIsClipAvailable(source);
  useAutoPlay(autoPlay, () => playAudio(source, { isAutomatic: true }));

  const isSlow = 'speed' in source && source.speed === 'slow';
  const playIcon = isSlow ? turtleIcon : speakerIcon;
  const playAction = {
    icon: isAvailable ? playIcon : speakerOffIcon,
    accessibilityHint: isAvailable ? undefined : t('speech.offlineAudio'),
    label: label ?? (isSlow ? t('speech.listenSlowly') : t('speech.listen')),
    onPress: () => void playAudio(source),
  };
  const stopAction = { icon: stopIcon, label: t('speech.stop'), onPress: stopAudio };

  return (
    <IconButton
      variant={variant}
      isLoading={status === 'loading'}
      {...(status === 'playing' ? stopAction : playAction)}
      {...props}
    />
  );
}
