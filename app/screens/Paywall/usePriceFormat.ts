import { useLocalization } from '@/hooks/useLocalization';
import type { PlanOffer } from '@/services/billing';

export function usePriceFormat({ currencyCode }: PlanOffer): (price: number) => string {
  const { formatNumber } = useLocalization();
  return (price) => formatNumber(price, { style: 'currency', currency: currencyCode });
}
