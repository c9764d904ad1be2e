import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import bullseyePicture from '@iconify-icons/fluent-emoji-flat/bullseye';
import graduationCapPicture from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import masksPicture from '@iconify-icons/fluent-emoji-flat/performing-arts';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeatureCard, FeatureCardIcon } from '@/components/FeatureCard';
import { Icon, INK, radii, Row, spacing, Text } from '@/design-system';
import { GAME_TITLE } from '@/domain/game';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import { useOpenDestination } from '@/hooks/useOpenDestination';

type WidthProps = Pick<ComponentProps<typeof FeatureCard>, 'width'>;

function Description({ children }: { children: string }): ReactNode {
  return (
    <Text variant="bodySmall" weight="medium" style={styles.description}>
      {children}
    </Text>
  );
}

function PremiumFeatureIcon(): ReactNode {
  const { t } = useTranslation();
  if (useHasPremiumAccess()) return <FeatureCardIcon icon={arrowRightIcon} />;
  return (
    <View role="img" aria-label={t('common.premium')}>
      <FeatureCardIcon isInverse icon={lockIcon} />
    </View>
  );
}

export function GameCard(): ReactNode {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasPremiumAccess = useHasPremiumAccess();
  return (
    <FeatureCard
      width="full"
      fill="brand"
      label={t('practice.game.label')}
      title={GAME_TITLE}
      artwork="running"
      onPress={() => openDestination({ name: 'GameLevels' })}
    >
      <Description>{t('practice.game.description')}</Description>
      <Row gap="xxs" style={styles.badge}>
        <Icon icon={hasPremiumAccess ? playIcon : lockIcon} size={14} color="inverseText" />
        <Text variant="caption" weight="bold" color="inverseText">
          {hasPremiumAccess ? t('practice.game.play') : t('common.premium')}
        </Text>
      </Row>
    </FeatureCard>
  );
}

export function DrillCard({ width }: WidthProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FeatureCard
      width={width}
      fill="lemon"
      label={t('practice.drill.label')}
      title={t('drill.title')}
      artwork="listening"
      onPress={() => navigation.navigate('SpeakingDrill')}
    >
      {width === 'full' && <Description>{t('practice.drill.description')}</Description>}
      <View style={width === 'half' && styles.mascotClearance}>
        <FeatureCardIcon icon={microphoneIcon} />
      </View>
    </FeatureCard>
  );
}

export function QuizCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FeatureCard
      width="half"
      fill="mint"
      label={t('practice.quiz.label')}
      title={t('practice.quiz.title')}
      artwork={bullseyePicture}
      onPress={() => navigation.navigate('Quiz')}
    >
      <FeatureCardIcon icon={playIcon} />
    </FeatureCard>
  );
}

export function ScenariosCard(): ReactNode {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  return (
    <FeatureCard
      width="half"
      fill="pink"
      label={t('practice.scenarios.label')}
      title={t('practice.scenarios.title')}
      artwork={masksPicture}
      onPress={() => openDestination({ name: 'Scenarios' })}
    >
      <PremiumFeatureIcon />
    </FeatureCard>
  );
}

export function ExamsCard({ width }: WidthProps): ReactNode {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  return (
    <FeatureCard
      width={width}
      fill="peach"
      label="IELTS · TOEFL"
      title={t('practice.exams.title')}
      artwork={graduationCapPicture}
      onPress={() => openDestination({ name: 'ExamPrep' })}
    >
      {width === 'full' && <Description>{t('practice.exams.description')}</Description>}
      <PremiumFeatureIcon />
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  // Makes the card tall enough for the mascot to stay below a two-line title.
  mascotClearance: { marginTop: 40 },
  description: { marginTop: -spacing.xs, marginRight: spacing.xl },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.panel,
    backgroundColor: INK,
  },
});
