import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openSettings(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('heading', { name: t('settings.title') }).waitFor();
}
