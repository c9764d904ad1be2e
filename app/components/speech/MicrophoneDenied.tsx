import microphoneOffIcon from '@iconify-icons/fluent/mic-off-24-filled';
import settingsIcon from '@iconify-icons/fluent/settings-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, getTint, ListGroup, radii, Row, spacing, Text } from '@/design-system';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';

import { EmphasizedText } from '../EmphasizedText';
import { Sheet, type SheetControlProps } from '../Sheet';
import { StateView } from '../states/StateView';

function PermissionSteps(): ReactNode {
  const { t } = useTranslation();
  const variant = useIsNarrowWindow() ? 'bodySmall' : 'body';
  return (
    <ListGroup>
      {[t('speech.denied.firstStep'), t('speech.denied.secondStep')].map((step, index) => (
        <Row key={step} gap="sm" style={styles.step}>
          <Column align="center" justify="center" style={styles.stepNumber}>
            <Text variant="bodySmall" weight="bold" color="brand">
              {index + 1}
            </Text>
          </Column>
          <EmphasizedText variant={variant}>{step}</EmphasizedText>
        </Row>
      ))}
    </ListGroup>
  );
}

function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return (
    <Button
      icon={settingsIcon}
      label={t('speech.denied.openSettings')}
      onPress={() => systemSettings.openAppSettings().catch(showErrorToast)}
    />
  );
}

interface MicrophoneDeniedProps {
  onDismiss?: () => void;
  dismissLabel?: string;
}

/** Fills a Page. */
export function MicrophoneDenied({ onDismiss, dismissLabel }: MicrophoneDeniedProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <OpenSettingsButton />
      {onDismiss && (
        <Button
          variant="text"
          size="medium"
          label={dismissLabel ?? t('speech.denied.dismiss')}
          onPress={() => onDismiss()}
        />
      )}
    </>
  );
  return (
    <StateView
      pose="thinking"
      badge={{ icon: microphoneOffIcon, fill: 'danger' }}
      title={t('speech.denied.title')}
      message={t('speech.denied.message')}
      actions={actions}
    >
      <PermissionSteps />
    </StateView>
  );
}

/** For a screen that also works without the microphone. It closes once access is granted. */
export function MicrophoneDeniedSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const { status } = useMicrophonePermission();
  return (
    <Sheet
      isOpen={isOpen && status === 'denied'}
      onClose={onClose}
      title={t('speech.denied.title')}
      footer={<OpenSettingsButton />}
    >
      <Text color="secondary">{t('speech.denied.message')}</Text>
      <PermissionSteps />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.sm },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.option,
    backgroundColor: getTint('brand'),
  },
});
