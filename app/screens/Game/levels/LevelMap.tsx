import playIcon from '@iconify-icons/fluent/play-24-filled';
import { useNavigation } from '@react-navigation/native';
import { groupBy, sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameLevelRead, GameMode } from '@/api/generated';
import { FlowHeader } from '@/components/Headers';
import { MascotHero } from '@/components/MascotHero';
import { Button, getDecorativeFill, HeroPage, Row, Text } from '@/design-system';
import { findSuggestedLevel, GAME_TITLE, MAX_STAR_COUNT } from '@/domain/game';

import { LevelGroup } from './LevelGroup';
import { LevelSheet } from './LevelSheet';
import { Star } from '../Stars';

export function LevelMap({ levels }: { levels: GameLevelRead[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedLevel, setSelectedLevel] = useState<GameLevelRead | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestedLevel = findSuggestedLevel(levels);
  const groups = Object.entries(groupBy(levels, ({ cefrLevel }) => cefrLevel));

  function selectLevel(level: GameLevelRead): void {
    setSelectedLevel(level);
    setIsSheetOpen(true);
  }

  function startRun(level: number, mode: GameMode): void {
    setIsSheetOpen(false);
    navigation.navigate('GameRun', { level, mode });
  }

  const hero = (
    <MascotHero pose="running">
      <Text variant="title">{t('game.map.tagline')}</Text>
      <Row gap="xxs">
        <Star isEarned size={22} />
        <Text weight="semibold">
          {t('game.stars', {
            number: sumBy(levels, ({ starCount }) => starCount),
            total: levels.length * MAX_STAR_COUNT,
          })}
        </Text>
      </Row>
    </MascotHero>
  );
  const footer = suggestedLevel && (
    <Button
      icon={playIcon}
      label={t('game.map.play', { number: suggestedLevel.number })}
      onPress={() => selectLevel(suggestedLevel)}
    />
  );

  return (
    <HeroPage
      header={<FlowHeader title={GAME_TITLE} exitKind="back" />}
      hero={hero}
      footer={footer}
    >
      {groups.map(([cefrLevel, groupLevels], index) => (
        <LevelGroup
          key={cefrLevel}
          title={cefrLevel}
          fill={getDecorativeFill(index)}
          levels={groupLevels}
          suggestedLevel={suggestedLevel}
          onSelect={selectLevel}
        />
      ))}
      {selectedLevel && (
        <LevelSheet
          level={selectedLevel}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onStart={(mode) => startRun(selectedLevel.number, mode)}
        />
      )}
    </HeroPage>
  );
}
