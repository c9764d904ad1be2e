import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import chevronIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ModuleRead } from '@/api/generated';
import { DownloadIconButton } from '@/components/courses/DownloadControls';
import { ModuleTile } from '@/components/courses/ModuleTile';
import { Card, Column, IconButton, ProgressBar, spacing, Text, Touchable } from '@/design-system';
import type { DownloadStatus } from '@/domain/downloads';
import { useLocalization } from '@/hooks/useLocalization';

const STATUS_STYLES = {
  open: { icon: chevronIcon },
  locked: { icon: lockIcon },
  finished: { icon: checkmarkIcon, variant: 'brand' },
} as const;

interface ModuleRowProps {
  module: ModuleRead;
  finishedFraction: number;
  downloadStatus: DownloadStatus;
  isLocked: boolean;
  onPress: () => void;
}

export function ModuleRow({
  module,
  finishedFraction,
  downloadStatus,
  isLocked,
  onPress,
}: ModuleRowProps): ReactNode {
  const { t } = useTranslation();
  const title = useLocalization().localizeText(module.title);
  const unlockedStatus = finishedFraction === 1 ? 'finished' : 'open';
  const status = isLocked ? 'locked' : unlockedStatus;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <ModuleTile module={module} />
        <Column flex={1}>
          <Text weight="semibold">{title}</Text>
          <Text variant="bodySmall" color="secondary">
            {t('courses.moduleSummary', { order: module.order, count: module.lessonCount })}
          </Text>
          {finishedFraction > 0 && finishedFraction < 1 && (
            <ProgressBar
              label={t('common.progress')}
              fraction={finishedFraction}
              segmentCount={module.lessonCount}
              style={styles.progress}
            />
          )}
        </Column>
      </Touchable>
      <DownloadIconButton module={module} status={downloadStatus} />
      <IconButton
        label={t(`courses.statusLabels.${status}`, { title })}
        size={38}
        onPress={onPress}
        {...STATUS_STYLES[status]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { marginTop: 6 },
});
