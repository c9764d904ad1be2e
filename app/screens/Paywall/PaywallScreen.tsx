import crownPicture from '@iconify-icons/fluent-emoji-flat/crown';
import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/api/generated';
import { ExitButton } from '@/components/Headers';
import { LegalNotice } from '@/components/LegalNotice';
import { MascotHero } from '@/components/MascotHero';
import { QueryFallback } from '@/components/states/QueryStates';
import { HeroPage, Page, Row, Text } from '@/design-system';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigators/types';
import { useServices } from '@/services/context';
import { useAccountStore } from '@/stores/account';
import { showToast } from '@/stores/toast';

import { BenefitList } from './BenefitList';
import { CheckoutFooter } from './CheckoutFooter';
import { PlanList } from './PlanList';
import { PurchasesUnavailable } from './PurchasesUnavailable';
import { RestoreButton } from './RestoreButton';
import { useCheckout } from './useCheckout';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const destination = route.params?.destination;
  const { t } = useTranslation();
  const { billing } = useServices();
  const isShortWindow = useIsShortWindow();
  const checkout = useCheckout();
  const hasPremiumAccess = useHasPremiumAccess();
  const isTrialUsed = useAccountStore((state) => state.entitlement?.trialUsed);
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const offersQuery = useQuery({ queryKey: ['planOffers'], queryFn: () => billing.getPlans() });
  const offers = offersQuery.data?.map((offer) =>
    isTrialUsed ? { ...offer, trialDays: 0 } : offer,
  );
  const selectedOffer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  useEffect(() => {
    if (!hasPremiumAccess) return;
    showToast(t('paywall.welcome'));
    if (destination)
      navigation.dispatch(StackActions.replace(destination.name, destination.params));
    else navigation.goBack();
  }, [hasPremiumAccess, destination, navigation, t]);

  if (!offers || !selectedOffer) {
    return (
      <Page header={<ExitButton kind="close" />}>
        {offers ? (
          <PurchasesUnavailable />
        ) : (
          <QueryFallback query={offersQuery} skeletonHeights={[180, 160, 80, 80]} />
        )}
      </Page>
    );
  }

  const header = (
    <Row justify="space-between">
      <ExitButton kind="close" />
      <RestoreButton checkout={checkout} />
    </Row>
  );
  const hero = (
    <MascotHero pose="neutral" headwear={crownPicture}>
      <Text variant="label">Myna Premium</Text>
      <Text role="heading" variant="title">
        {t('paywall.title')}
      </Text>
    </MascotHero>
  );
  return (
    <HeroPage
      gap="lg"
      growingPart="hero"
      header={header}
      hero={hero}
      footer={<CheckoutFooter offer={selectedOffer} checkout={checkout} />}
    >
      {/* In a short window, the benefits would push the prices out of view. */}
      {!isShortWindow && <BenefitList />}
      <PlanList offers={offers} selectedOffer={selectedOffer} onSelect={setSelectedPlan} />
      {isShortWindow && <BenefitList />}
      <LegalNotice />
    </HeroPage>
  );
}
