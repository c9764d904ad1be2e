import checkmarkIcon from '@iconify-icons/fluent/checkmark-24-filled';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Level, type ModuleRead, type PlacementResult } from '@/api/generated';
import { LevelPill } from '@/components/courses/LevelPill';
import { ModuleTile } from '@/components/courses/ModuleTile';
import { Mascot } from '@/components/Mascot';
import {
  Button,
  Card,
  Column,
  Entrance,
  Halo,
  HeroPage,
  Row,
  spacing,
  Text,
} from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/services/context';

import { SkillBars } from './SkillBars';

function LevelHero({ level }: { level: Level }): ReactNode {
  const { t } = useTranslation();
  const { targetLang } = useActiveEnrollment();
  const { width, height } = useWindowDimensions();
  const mascotSize = Math.min(width * 0.48, height * 0.23);
  return (
    <Entrance style={styles.hero}>
      <Column flex={1} style={styles.heroText}>
        <Text variant="label">
          {t('placement.result.label', { language: t(`common.languages.${targetLang}`) })}
        </Text>
        <Text role="heading" variant="display">
          {level}
        </Text>
        <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
          {t(`placement.levelNames.${level}`)}
        </Text>
      </Column>
      <Halo diameter={mascotSize * 1.7}>
        <Mascot pose="celebrating" size={mascotSize} />
      </Halo>
    </Entrance>
  );
}

function StartModuleCard({ module }: { module: ModuleRead }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const summary = t('courses.moduleSummary', { order: module.order, count: module.lessonCount });
  return (
    <Card style={styles.moduleCard}>
      <ModuleTile module={module} size={68} />
      <Column flex={1} gap="xxs">
        <Text variant="label" color="brand">
          {t('placement.result.startHere')}
        </Text>
        <Text role="heading" variant="cardTitle">
          {localizeText(module.title)}
        </Text>
        <Text variant="bodySmall" color="secondary">
          {module.level} · {summary}
        </Text>
      </Column>
    </Card>
  );
}

export function ResultStep({ result }: { result: PlacementResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isShortWindow = useIsShortWindow();
  useEffect(() => haptics.playPattern('success'), [haptics]);

  const startModuleCard = result.startModule && <StartModuleCard module={result.startModule} />;
  return (
    <HeroPage
      growingPart="hero"
      hero={<LevelHero level={result.level} />}
      footer={
        <Button
          label={t('placement.result.startLearning')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      }
    >
      <Text role="heading" variant="section" weight="extrabold">
        {result.level === 'A1' ? t('placement.result.beginnerTitle') : t('placement.result.title')}
      </Text>
      {isShortWindow && startModuleCard}
      <Row gap="xxs" aria-hidden>
        {Object.values(Level).map((level) => (
          <LevelPill
            key={level}
            level={level}
            isSelected={level === result.level}
            icon={level < result.level ? checkmarkIcon : undefined}
            color={level <= result.level ? 'brand' : 'secondary'}
          />
        ))}
      </Row>
      <SkillBars result={result} />
      {!isShortWindow && startModuleCard}
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  heroText: { zIndex: 1 },
  moduleCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
