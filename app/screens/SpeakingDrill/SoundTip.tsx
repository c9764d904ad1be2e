import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotAvatar } from '@/components/Mascot';
import { Button, Column, Row, Skeleton, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';
import { getErrorMessage } from '@/i18n/errorMessages';

import { useWordHelp } from './useWordHelp';

/** Advice on the most difficult sound of `word`. */
export function SoundTip({ word }: { word: string }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const { data: help, error, refetch } = useWordHelp(word);

  if (error) {
    return (
      <Column gap="xs">
        <Text variant="bodySmall" color="secondary" align="center">
          {getErrorMessage(error)}
        </Text>
        <Button
          size="small"
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={() => refetch()}
        />
      </Column>
    );
  }
  if (!help) return <Skeleton height={60} />;

  const { tip } = help;
  return (
    <Row gap="sm">
      <MascotAvatar size={40} />
      <Column flex={1}>
        {tip && (
          <Text variant="bodySmall" weight="bold">
            {t('drill.word.sound', { sound: tip.sound, examples: tip.examples.join(', ') })}
          </Text>
        )}
        <Text variant="bodySmall">
          {tip ? localizeText(tip.advice) : t('drill.word.generalTip')}
        </Text>
      </Column>
    </Row>
  );
}
