import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listGameLevelsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { TitleHeader } from '@/components/Headers';
import { LockedState } from '@/components/states/LockedState';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import { GAME_TITLE } from '@/domain/game';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigators/types';

import { LevelMap } from './levels/LevelMap';

const SKELETON_HEIGHTS = [140, 190, 190];

export function GameLevelsScreen({ navigation }: ScreenProps<'GameLevels'>): ReactNode {
  const { t } = useTranslation();
  const hasPremiumAccess = useHasPremiumAccess();
  const isFocused = useIsFocused();
  // Returning from a run enables the query again, which fetches the new stars.
  const query = useQuery({ ...listGameLevelsOptions(), enabled: hasPremiumAccess && isFocused });

  if (hasPremiumAccess && query.isSuccess) return <LevelMap levels={query.data} />;
  return (
    <Page header={<TitleHeader title={GAME_TITLE} hasBackButton />}>
      {hasPremiumAccess ? (
        <QueryFallback
          query={query}
          skeletonHeights={SKELETON_HEIGHTS}
          offlineContent={<OfflineShortcuts />}
        />
      ) : (
        <LockedState
          pose="running"
          title={t('game.map.tagline')}
          message={t('game.map.premiumMessage')}
          onUnlock={() => navigation.navigate('Paywall')}
        />
      )}
    </Page>
  );
}
