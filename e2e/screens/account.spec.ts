import { buildEnrollment } from '@testing/builders';

import { createLearner } from '../support/api';
import { openApp, test } from '../support/fixtures';
import { openSettings } from '../support/settings';

test('settings', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ isPremium: true });
  await openSettings(page, t);
  await captureScreen('settings');

  const sheetTitles = {
    courses: t('settings.switchCourse'),
    reminder: t('settings.reminder.title'),
    'sign-out': t('settings.signOut.title'),
    'delete-account': t('settings.deleteAccount.title'),
  };
  for (const [name, title] of Object.entries(sheetTitles)) {
    await page.getByRole('button', { name: title }).click();
    await captureScreen(`settings-${name}`);
    await page.getByRole('button', { name: t('common.close') }).click();
  }

  await page.getByText(/^Myna \d/).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');
});

test('paywall', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await page.goto(`${page.url()}?billing=refused`);
  await openSettings(page, t);
  await page.getByRole('button', { name: t('settings.plan.tiers.free') }).click();
  await captureScreen('paywall');

  await page.getByRole('button', { name: t('paywall.startTrial', { count: 7 }) }).click();
  await captureScreen('paywall-refused');

  await page.getByRole('button', { name: t('paywall.restore') }).click();
  await page.getByText(t('paywall.outcomes.nothingToRestore')).waitFor();
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await captureScreen('paywall-nothing-to-restore');
});

test('paywall without a store', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await page.goto(`${page.url()}?billing=unavailable`);
  await openSettings(page, t);
  await page.getByRole('button', { name: t('settings.plan.tiers.free') }).click();
  await page.getByText(t('paywall.unavailable.title')).waitFor();
  await captureScreen('paywall-unavailable');
});

test('render error', async ({ page, t, uiLanguage, captureScreen }) => {
  // Home throws when no enrollment is active.
  await page.route('**/enrollments', (route) =>
    route.fulfill({ json: [buildEnrollment({ active: false })] }),
  );
  await openApp(page, await createLearner({ uiLanguage }));
  await page.getByText(t('common.failure.title')).waitFor();
  await captureScreen('render-error');
});
