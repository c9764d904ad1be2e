import microphoneOffIcon from '@iconify-icons/fluent/mic-off-24-filled';
import warningIcon from '@iconify-icons/fluent/warning-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode, isTransientError } from '@/api/errors';
import {
  Button,
  Column,
  Entrance,
  getTint,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  useAnnouncement,
} from '@/design-system';
import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/errorMessages';

function getRecordingErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'transcription_unavailable') return i18n.t('speech.transcriptionUnavailable');
  return code === 'unsupported_text' ? i18n.t('speech.unsupportedText') : getErrorMessage(error);
}

interface RecordingErrorProps {
  error: unknown;
  /** Offered when sending the same recording again can succeed. */
  onResend?: () => void;
}

export function RecordingError({ error, onResend }: RecordingErrorProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(error ? getRecordingErrorMessage(error) : null);
  if (!error) return null;

  const isSilent = getErrorCode(error) === 'no_speech_detected';
  return (
    <Entrance style={styles.notice}>
      <Row role="alert" gap="sm">
        <Icon icon={isSilent ? microphoneOffIcon : warningIcon} color="warning" />
        <Column flex={1}>
          <Text variant={isSilent ? 'body' : 'bodySmall'} weight="semibold">
            {getRecordingErrorMessage(error)}
          </Text>
          {isSilent && (
            <Text variant="bodySmall" color="secondary">
              {t('speech.silenceAdvice')}
            </Text>
          )}
        </Column>
      </Row>
      {onResend && isTransientError(error) && (
        <Button
          size="small"
          variant="inverse"
          label={t('speech.resend')}
          onPress={() => onResend()}
        />
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: getTint('warning'),
  },
});
