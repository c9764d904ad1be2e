import type { Page } from '@playwright/test';

import { buildEntitlement } from '@testing/builders';

/** Ends the subscription while a premium screen is open. The app learns of it on reconnect. */
export async function expirePremium(page: Page): Promise<void> {
  const json = buildEntitlement({ tier: 'free', trialUsed: true });
  await page.route('**/entitlement', (route) => route.fulfill({ json }));
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}
