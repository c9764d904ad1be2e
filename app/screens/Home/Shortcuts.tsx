import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import strawberryPicture from '@iconify-icons/fluent-emoji-flat/strawberry';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureCard, FeatureCardIcon } from '@/components/FeatureCard';
import { type IconData, Row, WHITE } from '@/design-system';
import { useDeckSummary } from '@/hooks/useDeckSummary';

const CARDS_PICTURE: IconData = {
  width: 64,
  height: 64,
  body: `<rect x="5" y="12" width="36" height="48" rx="7" fill="#7568D9" transform="rotate(-12 23 36)"/>
    <g transform="rotate(9 41 34)">
      <rect x="22" y="8" width="38" height="52" rx="7" fill="${WHITE}"/>
      <g transform="translate(25 17)">${strawberryPicture.body}</g>
    </g>`,
};

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useDeckSummary().data?.dueCount;
  return (
    <Row gap="sm">
      <FeatureCard
        width="half"
        fill="violet"
        label={t('home.review')}
        title={dueCount ? t('flashcards.dueCount', { count: dueCount }) : t('flashcards.title')}
        artwork={CARDS_PICTURE}
        onPress={() => navigation.navigate('Flashcards')}
      >
        <FeatureCardIcon icon={arrowRightIcon} />
      </FeatureCard>
      <FeatureCard
        width="half"
        fill="lemon"
        label={t('common.tabs.Tutor')}
        title={t('home.talk')}
        artwork="neutral"
        onPress={() => navigation.navigate('Tabs', { screen: 'Tutor' })}
      >
        <FeatureCardIcon icon={microphoneIcon} />
      </FeatureCard>
    </Row>
  );
}
