import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  getTint,
  IconButton,
  radii,
  Row,
  spacing,
  Text,
  useAnnouncement,
} from '@/design-system';
import { getErrorMessage } from '@/i18n/errorMessages';

export function SendError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('tutor.notSent'));

  return (
    <Row gap="sm" style={styles.notice}>
      <Column flex={1} accessible role="alert">
        <Text variant="bodySmall" weight="bold" color="danger">
          {t('tutor.notSent')}
        </Text>
        <Text variant="bodySmall">{getErrorMessage(error)}</Text>
      </Column>
      <IconButton
        variant="inverse"
        icon={retryIcon}
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: getTint('danger'),
  },
});
