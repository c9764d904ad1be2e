import downloadedIcon from '@iconify-icons/fluent/arrow-circle-down-24-filled';
import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import downloadIcon from '@iconify-icons/fluent/arrow-download-24-filled';
import updateIcon from '@iconify-icons/fluent/arrow-sync-24-filled';
import clockIcon from '@iconify-icons/fluent/clock-24-filled';
import stopIcon from '@iconify-icons/fluent/stop-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ModuleRead } from '@/api/generated';
import {
  Button,
  Icon,
  type IconData,
  MIN_TOUCH_SIZE,
  ProgressRing,
  type TextColor,
  Touchable,
} from '@/design-system';
import type { DownloadStatus } from '@/domain/downloads';
import { useDownloadActions, useFormatSize } from '@/hooks/useDownloads';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';
import { useDownloadProgressStore } from '@/stores/downloadProgress';

const STATUS_STYLES: Record<DownloadStatus, { icon: IconData; color: TextColor }> = {
  absent: { icon: downloadIcon, color: 'secondary' },
  queued: { icon: clockIcon, color: 'secondary' },
  downloading: { icon: stopIcon, color: 'brand' },
  ready: { icon: downloadedIcon, color: 'success' },
  outdated: { icon: updateIcon, color: 'brand' },
  failed: { icon: retryIcon, color: 'danger' },
};

interface DownloadControlProps {
  module: ModuleRead;
  status: DownloadStatus;
}

function useControlProps({ module, status }: DownloadControlProps): {
  'aria-label': string;
  onPress: () => void;
} {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const navigation = useNavigation();
  const { startDownload, cancelDownload } = useDownloadActions();
  return {
    'aria-label': t(`courses.download.actions.${status}`, { title: localizeText(module.title) }),
    onPress() {
      if (status === 'ready') navigation.navigate('Downloads');
      else if (status === 'queued' || status === 'downloading') cancelDownload(module);
      else startDownload(module);
    },
  };
}

function useDownloadFraction(status: DownloadStatus): number {
  return useDownloadProgressStore((state) => (status === 'downloading' ? state.fraction : 0));
}

/** The labeled download control of a module's card. */
export function DownloadButton({ module, status }: DownloadControlProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const formatSize = useFormatSize();
  const controlProps = useControlProps({ module, status });
  const fraction = useDownloadFraction(status);
  const isNarrowWindow = useIsNarrowWindow();

  function getLabel(): string {
    if (status === 'downloading') return formatNumber(fraction, { style: 'percent' });
    const size = formatSize(module.sizeBytes);
    if (status === 'absent' && isNarrowWindow) return size;
    return t(`courses.download.statuses.${status}`, { size });
  }

  return (
    <Button
      size="small"
      variant={status === 'outdated' || status === 'failed' ? 'inverse' : 'secondary'}
      icon={STATUS_STYLES[status].icon}
      label={getLabel()}
      {...controlProps}
    />
  );
}

/** The download control of a module's row. */
export function DownloadIconButton({ module, status }: DownloadControlProps): ReactNode {
  const { t } = useTranslation();
  const controlProps = useControlProps({ module, status });
  const fraction = useDownloadFraction(status);
  return (
    <Touchable style={styles.iconButton} {...controlProps}>
      {status === 'downloading' ? (
        <ProgressRing label={t('common.progress')} fraction={fraction} size={32}>
          <Icon size={11} {...STATUS_STYLES[status]} />
        </ProgressRing>
      ) : (
        <Icon {...STATUS_STYLES[status]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
