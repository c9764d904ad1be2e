import chatIcon from '@iconify-icons/fluent/chat-24-filled';
import graduationIcon from '@iconify-icons/fluent/hat-graduation-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import trophyIcon from '@iconify-icons/fluent/trophy-24-filled';
import crownPicture from '@iconify-icons/fluent-emoji-flat/crown';
import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/api/generated';
import { ExitButton } from '@/components/Headers';
import { MascotHero } from '@/components/MascotHero';
import { ErrorState, LoadingState } from '@/components/states/QueryStates';
import { Button, Card, Column, HeroPage, IconTile, Page, Row, Text } from '@/design-system';
import { useHasPremiumAccess } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigators/types';
import { useServices } from '@/services/context';
import { useAccountStore } from '@/stores/account';
import { showToast } from '@/stores/toast';

import { CheckoutFooter } from './CheckoutFooter';
import { PlanOption } from './PlanOption';

const BENEFITS = [
  { name: 'lessons', icon: graduationIcon, fill: 'lemon' },
  { name: 'tutor', icon: chatIcon, fill: 'pink' },
  { name: 'speaking', icon: microphoneIcon, fill: 'mint' },
  { name: 'exams', icon: trophyIcon, fill: 'violet' },
] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const destination = route.params?.destination;
  const { t } = useTranslation();
  const { billing } = useServices();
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

  if (!offers && offersQuery.error) {
    return (
      <Page header={<ExitButton kind="close" />}>
        <ErrorState error={offersQuery.error} onRetry={offersQuery.refetch} />
      </Page>
    );
  }
  return (
    <HeroPage
      gap="xl"
      growingPart="hero"
      header={<ExitButton kind="close" />}
      hero={
        <MascotHero pose="neutral" headwear={crownPicture}>
          <Text variant="label">Myna Premium</Text>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.1}>
            {t('paywall.title')}
          </Text>
        </MascotHero>
      }
      footer={
        selectedOffer ? (
          <CheckoutFooter offer={selectedOffer} />
        ) : (
          offers && (
            <Button label={t('paywall.unavailable.action')} onPress={() => navigation.goBack()} />
          )
        )
      }
    >
      <Column gap="xs">
        {BENEFITS.map(({ name, icon, fill }) => (
          <Row key={name} gap="sm">
            <IconTile icon={icon} fill={fill} size={36} />
            <Text weight="semibold">{t(`paywall.benefits.${name}`)}</Text>
          </Row>
        ))}
      </Column>
      {!offers && <LoadingState skeletonHeights={[80, 80]} />}
      {offers?.length === 0 && (
        <Card gap="xxs">
          <Text variant="cardTitle">{t('paywall.unavailable.title')}</Text>
          <Text variant="bodySmall" color="secondary">
            {t('paywall.unavailable.message')}
          </Text>
        </Card>
      )}
      {selectedOffer && (
        <Column role="radiogroup" gap="xs">
          {offers?.map((offer) => (
            <PlanOption
              key={offer.plan}
              offer={offer}
              monthlyPrice={offers.find(({ plan }) => plan === 'monthly')?.price}
              isSelected={offer === selectedOffer}
              onPress={() => setSelectedPlan(offer.plan)}
            />
          ))}
        </Column>
      )}
    </HeroPage>
  );
}
