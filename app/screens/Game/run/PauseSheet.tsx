import playIcon from '@iconify-icons/fluent/play-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Button, Text } from '@/design-system';

interface PauseSheetProps extends SheetControlProps {
  onRestart: () => void;
}

export function PauseSheet({ onRestart, ...sheetProps }: PauseSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button icon={playIcon} label={t('game.pause.resume')} onPress={sheetProps.onClose} />
      <Button variant="secondary" label={t('game.pause.restart')} onPress={onRestart} />
      <Button
        variant="text"
        size="medium"
        label={t('game.pause.quit')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Sheet title={t('game.pause.title')} footer={footer} {...sheetProps}>
      <Text color="secondary">{t('game.pause.message')}</Text>
    </Sheet>
  );
}
