import { screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling } from 'myna-dev/fakes/billing';

import type { EntitlementRead } from '@/api/generated';
import { noStoreBilling } from '@/services/billing';
import { useAccountStore } from '@/stores/account';
import { verifyPendingReceipts } from '@/sync/purchases';
import { API_URL, apiMock, buildErrorResponse } from '@testing/apiMock';
import { buildEntitlement } from '@testing/builders';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { createInMemoryStorage } from '@testing/services';

import { PaywallScreen } from '../PaywallScreen';

const TRIAL_LABEL = 'Start my 7-day free trial';
const destination = { name: 'Lesson', params: { lessonId: 'es-locked' } };

function renderPaywall(outcome?: string, entitlement?: Partial<EntitlementRead>) {
  const billing = createFakeBilling(createInMemoryStorage(), outcome);
  return renderScreen(PaywallScreen, {
    params: { destination },
    services: { billing },
    entitlement,
  });
}

function mockAcceptedPurchase() {
  apiMock
    .onPost('/purchases')
    .reply(() => [
      200,
      buildEntitlement({ tier: 'trial', userId: useAccountStore.getState().user?.id }),
    ]);
}

it('shows the yearly price per month', async () => {
  await renderPaywall();

  expect(await screen.findByText('Only $5.00 a month')).toBeOnTheScreen();
});

it.each([
  [false, '7 days free · Save 58%'],
  [true, 'Save 58%'],
])('with trialUsed=%s shows the badge "%s"', async (trialUsed, expectedBadge) => {
  await renderPaywall(undefined, { trialUsed });

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

it('shows the renewal terms of the selected plan', async () => {
  await renderPaywall();

  await pressTexts('Monthly');

  expect(screen.getByText('Then $11.99 a month. Renews until you cancel.')).toBeOnTheScreen();
});

it('links to the terms of the subscription', async () => {
  const { services } = await renderPaywall();

  await pressTexts('Terms');

  expect(services.browser.openUrl).toHaveBeenCalledWith(`${API_URL}/pages/en/terms`);
});

it('loads the plans again after the store failed', async () => {
  const billing = createFakeBilling(createInMemoryStorage());
  jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('store is unreachable'));
  await renderScreen(PaywallScreen, { services: { billing } });

  await pressTexts('Try again');

  expect(await screen.findByText('Yearly')).toBeOnTheScreen();
});

it('opens the destination after a purchase', async () => {
  mockAcceptedPurchase();
  const { navigationActions } = await renderPaywall();

  await pressTexts(TRIAL_LABEL);

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: destination }]),
  );
});

it('opens the destination after a restore', async () => {
  mockAcceptedPurchase();
  const { services, navigationActions } = await renderPaywall();
  await services.billing.purchase('monthly');

  await pressTexts('Restore purchase');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: destination }]),
  );
});

it.each([
  ['canceled', TRIAL_LABEL, /Purchase canceled/],
  ['refused', TRIAL_LABEL, /declined the payment/],
  ['offline', TRIAL_LABEL, /Needs internet/],
  ['offline', 'Restore purchase', /Needs internet/],
  [undefined, 'Restore purchase', /no subscription to restore/],
])('explains store outcome %s after "%s"', async (outcome, label, expectedMessage) => {
  await renderPaywall(outcome);

  await pressTexts(label);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('explains a receipt that belongs to another account', async () => {
  apiMock.onPost('/purchases').reply(409, buildErrorResponse('receipt_already_used'));
  await renderPaywall();

  await pressTexts(TRIAL_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(/another Myna account/);
});

it('applies a paid purchase at the next sync when the API was unreachable', async () => {
  apiMock.onPost('/purchases').networkError();
  await renderPaywall();
  await pressTexts(TRIAL_LABEL);
  await screen.findByText(/Your purchase went through/);
  await screen.unmountAsync();
  mockAcceptedPurchase();

  await verifyPendingReceipts(new AbortController().signal);

  expect(useAccountStore.getState().entitlement?.tier).toBe('trial');
});

it('says that purchases are unavailable without a store adapter', async () => {
  await renderScreen(PaywallScreen, { services: { billing: noStoreBilling } });

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
});
