import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader } from '@/components/Headers';
import { LockedState } from '@/components/states/LockedState';
import { Page } from '@/design-system';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigators/types';

import { ScenarioList } from './ScenarioList';

export function ScenariosScreen({ navigation }: ScreenProps<'Scenarios'>): ReactNode {
  const { t } = useTranslation();
  const hasPremiumAccess = useHasPremiumAccess();
  return (
    <Page gap="lg" header={<TitleHeader hasBackButton title={t('practice.scenarios.title')} />}>
      {hasPremiumAccess ? (
        <ScenarioList />
      ) : (
        <LockedState
          pose="speaking"
          title={t('tutor.scenarios.locked.title')}
          message={t('tutor.scenarios.locked.message')}
          onUnlock={() => navigation.navigate('Paywall')}
        />
      )}
    </Page>
  );
}
