import { openApp, test } from '../support/fixtures';
import { createEmail, requestCode } from '../support/onboarding';

test('onboarding', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await page.getByText(t('auth.welcome.subtitle')).waitFor();
  await captureScreen('welcome');

  await page.getByRole('button').first().click();
  await captureScreen('welcome-languages');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('auth.welcome.continueWithEmail') }).click();
  await page.getByRole('textbox').fill('emma');
  await page.keyboard.press('Enter');
  await captureScreen('sign-in-invalid-email');
  await page.getByRole('button', { name: t('common.back') }).click();

  const code = await requestCode(page, t, createEmail());
  await page.getByRole('textbox').fill(code.slice(0, 4));
  await captureScreen('sign-in-code');

  await page.getByRole('textbox').fill(code);
  await page.getByRole('radio', { name: t('common.languages.es') }).click();
  await page.getByRole('radio', { name: t('languagePick.goals.travel') }).click();
  await captureScreen('language-pick');
});
