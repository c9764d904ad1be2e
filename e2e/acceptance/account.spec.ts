import type { Page } from '@playwright/test';

import { getEntitlement } from '@/api/generated';

import { expect, openApp, test } from '../support/fixtures';
import { openSettings } from '../support/settings';

const DARK_CANVAS = 'rgb(21, 19, 18)';

/** Returns the color that is visible in the page's left gutter. */
function getCanvasColor(page: Page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(4, 400)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color !== 'rgba(0, 0, 0, 0)'),
  );
}

test('acceptance check 9: a yearly purchase starts the trial and unlocks scenarios', async ({
  page,
  signIn,
}) => {
  const { client } = await signIn();
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: 'Scenarios' }).click();

  await page.getByRole('button', { name: 'Start my 7-day free trial' }).click();

  await expect(page.getByRole('button', { name: 'café' })).toBeVisible();
  expect((await getEntitlement({ client })).data).toMatchObject({
    tier: 'trial',
    plan: 'yearly',
    trialUsed: true,
  });
});

test('acceptance check 12: the dark theme applies after a restart', async ({ page, t, signIn }) => {
  await signIn();
  await openSettings(page, t);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  for (const name of ['Home', 'Learn', 'Practice', 'Tutor', 'Profile']) {
    await page.getByRole('tab', { name }).click();
    expect(await getCanvasColor(page), name).toBe(DARK_CANVAS);
  }
  await openSettings(page, t);
  expect(await getCanvasColor(page)).toBe(DARK_CANVAS);
});

test('deleting the account signs out a second device', async ({ browser, page, t, signIn }) => {
  const secondDevice = await browser.newPage();
  await openApp(secondDevice, await signIn());
  await secondDevice.getByRole('tablist').waitFor();
  await openSettings(page, t);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(secondDevice.getByText('Continue with email')).toBeVisible();
  await secondDevice.close();
});
