import bullseyePicture from '@iconify-icons/fluent-emoji-flat/bullseye';
import graduationCapPicture from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import masksPicture from '@iconify-icons/fluent-emoji-flat/performing-arts';
import arrowRightIcon from '@iconify-icons/fluent/arrow-right-24-filled';
import layerIcon from '@iconify-icons/fluent/layer-24-filled';
import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseSwitcher } from '@/components/CourseSwitcher';
import { FeatureCard, FeatureCardIcon } from '@/components/FeatureCard';
import { TitleHeader } from '@/components/Headers';
import { Entrance, IconTile, ListGroup, ListRow, Page, Row } from '@/design-system';
import { useActiveEnrollment, useHasPremiumAccess } from '@/hooks/useAccount';
import { useDueCardCount } from '@/hooks/useDueCardCount';
import { useOpenDestination } from '@/hooks/useOpenDestination';

import { GameCard } from './GameCard';

function PremiumFeatureIcon(): ReactNode {
  const { t } = useTranslation();
  if (useHasPremiumAccess()) return <FeatureCardIcon icon={arrowRightIcon} />;
  return (
    <View role="img" aria-label={t('common.premium')}>
      <FeatureCardIcon isInverse icon={lockIcon} />
    </View>
  );
}

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const { targetLang } = useActiveEnrollment();
  const dueCardCount = useDueCardCount();

  return (
    <Page
      hasTabBar
      header={<TitleHeader title={t('common.tabs.Practice')} trailing={<CourseSwitcher />} />}
    >
      {targetLang === 'en' && (
        <Entrance>
          <GameCard />
        </Entrance>
      )}
      <Entrance index={1}>
        <Row gap="sm">
          <FeatureCard
            width="half"
            fill="lemon"
            label={t('practice.drill.label')}
            title={t('practice.drill.title')}
            artwork="listening"
            onPress={() => navigation.navigate('SpeakingDrill')}
          >
            <FeatureCardIcon icon={microphoneIcon} />
          </FeatureCard>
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
        </Row>
      </Entrance>
      <Entrance index={2}>
        <Row gap="sm">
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
          <FeatureCard
            width="half"
            fill="peach"
            label="IELTS · TOEFL"
            title={t('practice.exams.title')}
            artwork={graduationCapPicture}
            onPress={() => openDestination({ name: 'ExamPrep' })}
          >
            <PremiumFeatureIcon />
          </FeatureCard>
        </Row>
      </Entrance>
      <Entrance index={3}>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={layerIcon} fill="violet" />}
            title={t('common.offline.flashcards')}
            subtitle={
              dueCardCount
                ? t('practice.cardsDue', { count: dueCardCount })
                : t('practice.noCardsDue')
            }
            onPress={() => navigation.navigate('Flashcards')}
          />
        </ListGroup>
      </Entrance>
    </Page>
  );
}
