import { expect, openApp, test } from '../support/fixtures';
import { signInWithEmail } from '../support/onboarding';

test('a signed-in learner is still signed in after a restart', async ({ page, t }) => {
  await openApp(page);
  await signInWithEmail(page, t, 'free@example.com');
  await page.getByRole('tablist').waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Google sign-in leads a new learner to the language pick', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(page.getByText('I want to learn')).toBeVisible();
});
