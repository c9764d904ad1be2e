import { noop } from 'es-toolkit';

import { createLearner } from '../support/api';
import { openApp, test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { createEmail, requestCode } from '../support/onboarding';

test('onboarding', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await page.getByText(t('auth.welcome.subtitle')).waitFor();
  await captureScreen('welcome');

  await page.getByRole('button').first().click();
  await captureScreen('welcome-languages');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('auth.welcome.continueWithEmail'));
  await page.getByRole('textbox').fill('emma');
  await captureScreen('sign-in-email');
  await pressButton(page, t('auth.email.sendCode'));
  await page.getByText(t('auth.email.invalid')).waitFor();
  await captureScreen('sign-in-invalid-email');
  await pressButton(page, t('common.back'));

  const code = await requestCode(page, t, createEmail());
  await page.getByRole('textbox').fill(code.slice(0, 4));
  await captureScreen('sign-in-code');

  await page.route(
    '**/auth/verify',
    (route) => route.fulfill({ status: 401, json: { code: 'code_locked', detail: '' } }),
    { times: 1 },
  );
  await page.getByRole('textbox').fill('000000');
  await page.getByText(t('errors.code_locked')).waitFor();
  await captureScreen('sign-in-locked-code');

  await page.getByRole('textbox').fill(code);
  await page.getByText(t('languagePick.languageHeading')).waitFor();
  await captureScreen('language-pick');
  await page.getByRole('radio', { name: t('common.languages.es') }).click();
  await captureScreen('language-pick-goal');
});

test('first sync', async ({ page, t, uiLanguage, captureScreen }) => {
  await page.route('**/sync', (route) => route.abort());
  await openApp(page, await createLearner({ uiLanguage }));
  await page.getByRole('heading', { name: t('common.offline.title') }).waitFor();
  await captureScreen('account-offline');

  // The newest route runs first: one page arrives, and the request for the next stays pending.
  const firstPage = { cursor: 40, latestCursor: 100, hasMore: true, records: [] };
  await page.route('**/sync', noop);
  await page.route('**/sync', (route) => route.fulfill({ json: firstPage }), { times: 1 });
  await page.reload();
  await page.getByText(t('auth.restoring.title')).waitFor();
  await captureScreen('account-restoring');

  await page.reload();
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('account-loading');
});
