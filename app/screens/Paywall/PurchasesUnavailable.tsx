import premiumIcon from '@iconify-icons/fluent/premium-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/states/StateView';
import { Button } from '@/design-system';

/** The paywall of a build whose `Billing` offers no plan. */
export function PurchasesUnavailable(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      pose="thinking"
      badge={{ icon: premiumIcon, fill: 'lemon' }}
      title={t('paywall.unavailable.title')}
      message={t('paywall.unavailable.message')}
      actions={
        <Button label={t('paywall.unavailable.action')} onPress={() => navigation.goBack()} />
      }
    />
  );
}
