import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertText, Button, Card, spacing, Text } from '@/design-system';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { PlanOffer } from '@/services/billing';
import { useAccountStore } from '@/stores/account';

import type { Checkout } from './useCheckout';
import { usePriceFormat } from './usePriceFormat';

function CheckoutNotice({ checkout: { outcome, error } }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const isVerificationPending = useAccountStore((state) => state.pendingReceipts.length > 0);

  function getMessage(): string | null {
    if (error)
      return isVerificationPending ? t('paywall.verificationPending') : getErrorMessage(error);
    return outcome && outcome !== 'purchased' ? t(`paywall.outcomes.${outcome}`) : null;
  }

  const message = getMessage();
  return (
    message !== null && (
      <Card
        fill={outcome === 'refused' ? 'danger' : 'lemon'}
        style={{ paddingVertical: spacing.sm }}
      >
        <AlertText color="text" weight="semibold">
          {message}
        </AlertText>
      </Card>
    )
  );
}

export function CheckoutFooter({
  offer,
  checkout,
}: {
  offer: PlanOffer;
  checkout: Checkout;
}): ReactNode {
  const { t } = useTranslation();
  const price = usePriceFormat(offer)(offer.price);
  const hasTrial = offer.trialDays > 0;

  return (
    <>
      <CheckoutNotice checkout={checkout} />
      <Button
        label={
          hasTrial ? t('paywall.startTrial', { count: offer.trialDays }) : t('paywall.subscribe')
        }
        isLoading={checkout.isPurchasing}
        disabled={checkout.isRestoring}
        onPress={() => checkout.startPurchase(offer.plan)}
      />
      <Text variant="caption" color="secondary" align="center">
        {hasTrial
          ? t(`paywall.plans.${offer.plan}.termsAfterTrial`, { price })
          : t(`paywall.plans.${offer.plan}.terms`, { price })}
      </Text>
    </>
  );
}
