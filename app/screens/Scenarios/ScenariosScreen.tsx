import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader } from '@/components/Headers';
import { StateView } from '@/components/StateView';
import { Button, Page } from '@/design-system';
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
        <StateView
          pose="speaking"
          badge={{ icon: lockIcon, fill: 'lemon' }}
          title={t('tutor.scenarios.locked.title')}
          message={t('tutor.scenarios.locked.message')}
          actions={
            <Button label={t('tutor.unlock')} onPress={() => navigation.navigate('Paywall')} />
          }
        />
      )}
    </Page>
  );
}
