import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerStanding } from '@/api/generated';
import { MascotAvatar } from '@/components/Mascot';
import { Column, type Fill, fills, getDecorativeFill, Text, ThemeProvider } from '@/design-system';

export function getPlayerFill({ isSelf, number }: PlayerStanding): Fill {
  return isSelf ? 'brand' : getDecorativeFill(number);
}

export function usePlayerName({ isSelf, displayName, number }: PlayerStanding): string {
  const { t } = useTranslation();
  return isSelf ? t('speech.learnerVoice') : displayName || t('game.race.player', { number });
}

export function PlayerAvatar({
  player,
  size,
}: {
  player: PlayerStanding;
  size: number;
}): ReactNode {
  const [initial] = usePlayerName(player).toUpperCase();
  const fill = getPlayerFill(player);
  if (player.isSelf) return <MascotAvatar size={size} />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: fills[fill] }}
    >
      <ThemeProvider surface={fill}>
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size }}
        >
          {initial}
        </Text>
      </ThemeProvider>
    </Column>
  );
}
