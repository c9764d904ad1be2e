import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/api/generated';
import { LoadingState } from '@/components/states/QueryStates';
import { Card, Column, Text } from '@/design-system';
import type { PlanOffer } from '@/services/billing';

import { PlanOption } from './PlanOption';

interface PlanListProps {
  /** Undefined while loading, and empty in a build without a store. */
  offers: PlanOffer[] | undefined;
  selectedOffer: PlanOffer | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ offers, selectedOffer, onSelect }: PlanListProps): ReactNode {
  const { t } = useTranslation();
  if (!offers) return <LoadingState skeletonHeights={[80, 80]} />;
  if (offers.length === 0) {
    return (
      <Card gap="xxs">
        <Text variant="cardTitle">{t('paywall.unavailable.title')}</Text>
        <Text variant="bodySmall" color="secondary">
          {t('paywall.unavailable.message')}
        </Text>
      </Card>
    );
  }

  const monthlyPrice = offers.find(({ plan }) => plan === 'monthly')?.price;
  return (
    <Column role="radiogroup" gap="xs">
      {offers.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          monthlyPrice={monthlyPrice}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer.plan)}
        />
      ))}
    </Column>
  );
}
