import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, OptionRow, spacing, Text } from '@/design-system';
import type { PlanOffer } from '@/services/billing';

import { usePriceFormat } from './usePriceFormat';

const MONTHS_PER_YEAR = 12;

interface PlanOptionProps {
  offer: PlanOffer;
  /** The price of the monthly plan, with which the yearly plan is compared. */
  monthlyPrice: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({
  offer,
  monthlyPrice,
  isSelected,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const formatPrice = usePriceFormat(offer);
  const isYearly = offer.plan === 'yearly';
  const pricePerMonth = offer.price / MONTHS_PER_YEAR;
  const savedPercent = monthlyPrice ? Math.floor(100 * (1 - pricePerMonth / monthlyPrice)) : 0;
  const trialText =
    offer.trialDays > 0 ? t('paywall.trial', { count: offer.trialDays }) : undefined;
  const badgeText = compact([
    trialText,
    savedPercent > 0 && t('paywall.savings', { percent: savedPercent }),
  ]).join(' · ');

  return (
    <View>
      <OptionRow
        label={t(`paywall.plans.${offer.plan}.name`)}
        description={
          isYearly ? t('paywall.pricePerMonth', { price: formatPrice(pricePerMonth) }) : trialText
        }
        state={isSelected ? 'selected' : 'idle'}
        onPress={onPress}
        style={styles.option}
        trailing={
          <Column align="flex-end">
            <Text variant="cardTitle">{formatPrice(offer.price)}</Text>
            <Text variant="caption" color="secondary">
              {t(`paywall.plans.${offer.plan}.period`)}
            </Text>
          </Column>
        }
      />
      {isYearly && badgeText !== '' && (
        <Badge fill="lemon" label={badgeText} style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.md },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: spacing.md,
    paddingVertical: spacing.xxs,
    pointerEvents: 'none',
  },
});
