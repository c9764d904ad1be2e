import premiumIcon from '@iconify-icons/fluent/premium-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/design-system';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import { useLocalization } from '@/hooks/useLocalization';
import { useAccountStore } from '@/stores/account';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const navigation = useNavigation();
  const entitlement = useAccountStore((state) => state.entitlement);
  const hasPremiumAccess = useHasPremiumAccess();
  const icon = <IconTile icon={premiumIcon} fill="brand" />;

  if (!hasPremiumAccess || !entitlement?.expiresAt) {
    return (
      <ListRow
        leading={icon}
        title={t('settings.plan.tiers.free')}
        subtitle={t('settings.plan.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  const date = formatDate(new Date(entitlement.expiresAt), {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  return (
    <ListRow
      leading={icon}
      title={t(`settings.plan.tiers.${entitlement.tier}`)}
      subtitle={t('settings.plan.endDate', { date })}
      value={entitlement.plan ? t(`paywall.plans.${entitlement.plan}.name`) : undefined}
    />
  );
}
