import peopleIcon from '@iconify-icons/fluent/people-24-filled';
import playIcon from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameLevelRead, GameMode } from '@/api/generated';
import { getPicture } from '@/components/pictures';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Button, Card, Column, IconTile, Row, Text } from '@/design-system';
import { formatRunTime } from '@/domain/game';
import { useLocalization } from '@/hooks/useLocalization';

import { Stars } from '../Stars';

interface LevelSheetProps extends SheetControlProps {
  level: GameLevelRead;
  onStart: (mode: GameMode) => void;
}

export function LevelSheet({ level, onStart, ...sheetProps }: LevelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const { number, bestDurationMs } = level;
  const footer = level.isOpen && (
    <>
      <Button icon={playIcon} label={t('game.playSolo')} onPress={() => onStart('solo')} />
      <Button
        variant="secondary"
        icon={peopleIcon}
        label={t('game.map.race')}
        onPress={() => onStart('race')}
      />
    </>
  );

  return (
    <Sheet title={localizeText(level.title)} footer={footer} {...sheetProps}>
      <Card>
        <Row gap="sm">
          <IconTile icon={getPicture(level.picture)} fill="mint" size={52} />
          <Column flex={1}>
            <Text weight="semibold">{`${t('game.level', { number })} · ${level.cefrLevel}`}</Text>
            <Text variant="bodySmall" color="secondary">
              {bestDurationMs === null
                ? t('game.map.noBestTime')
                : t('game.bestTime', { time: formatRunTime(bestDurationMs) })}
            </Text>
          </Column>
          <Stars count={level.starCount} size={24} />
        </Row>
      </Card>
      <Text color="secondary">
        {level.isOpen ? t('game.map.rules') : t('game.map.unlockHint', { number: number - 1 })}
      </Text>
    </Sheet>
  );
}
