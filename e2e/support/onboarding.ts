import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { readSignInCode } from './api';

export function createEmail(): string {
  return `emma.${randomUUID().slice(0, 6)}@example.com`;
}

/** Goes from the welcome screen to code entry, and returns the code that the server sent. */
export async function requestCode(page: Page, t: TFunction, email: string): Promise<string> {
  await page.getByRole('button', { name: t('auth.welcome.continueWithEmail') }).click();
  await page.getByRole('textbox', { name: t('auth.email.label') }).fill(email);
  await page.getByRole('button', { name: t('auth.email.sendCode') }).click();
  await page.getByText(t('auth.code.title')).waitFor();
  return readSignInCode(email);
}

export async function signInWithEmail(
  page: Page,
  t: TFunction,
  email = createEmail(),
): Promise<void> {
  const code = await requestCode(page, t, email);
  await page.getByRole('textbox', { name: t('auth.code.label') }).fill(code);
}
