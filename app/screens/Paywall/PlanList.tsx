import type { ReactNode } from 'react';

import type { Plan } from '@/api/generated';
import { Column } from '@/design-system';
import type { PlanOffer } from '@/services/billing';

import { PlanOption } from './PlanOption';

interface PlanListProps {
  offers: PlanOffer[];
  selectedOffer: PlanOffer;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ offers, selectedOffer, onSelect }: PlanListProps): ReactNode {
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
