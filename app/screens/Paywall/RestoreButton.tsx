import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';

import type { Checkout } from './useCheckout';

export function RestoreButton({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('paywall.restore')}
      isLoading={checkout.isRestoring}
      disabled={checkout.isPurchasing}
      onPress={checkout.startRestore}
    />
  );
}
