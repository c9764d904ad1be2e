import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Level } from '@/api/generated';
import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { Button, Icon, Row, Text } from '@/design-system';

interface PromotionPageProps {
  finishedLevel: Level;
  newLevel: Level;
  onContinue: () => void;
}

export function PromotionPage({
  finishedLevel,
  newLevel,
  onContinue,
}: PromotionPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CelebrationPage
      title={t('lesson.promotion.title')}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <Row aria-hidden gap="md" justify="center">
        <Text variant="hero" color="secondary">
          {finishedLevel}
        </Text>
        <Icon icon={arrowRightIcon} size={32} color="secondary" />
        <Text variant="display" color="brand">
          {newLevel}
        </Text>
      </Row>
      <Text align="center" color="secondary">
        {t('lesson.promotion.message', { finishedLevel, newLevel })}
      </Text>
    </CelebrationPage>
  );
}
