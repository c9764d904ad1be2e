import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { InterfaceLanguage } from '@/api/generated';
import { selectInterfaceLanguage } from '@/domain/languages';
import { i18n } from '@/i18n';

import { createLearner, getApiUrl, type Learner, type LearnerOptions } from './api';
import { captureAndCheckScreen } from './screenshots';

/** Opens the app, signed in as `learner` when one is given. A reload keeps the device's state. */
export async function openApp(page: Page, learner?: Learner): Promise<void> {
  const storedItems = {
    apiUrl: getApiUrl(),
    session: JSON.stringify({ state: { token: learner?.token }, version: 0 }),
    account: JSON.stringify({ state: { user: learner?.user }, version: 0 }),
  };
  await page.addInitScript((items) => {
    if (!localStorage.getItem('apiUrl')) Object.assign(localStorage, items);
  }, storedItems);
  await page.goto(process.env.E2E_APP_URL ?? '');
}

export interface Options {
  /** The phone's text size setting. A value other than 1 needs `isMobile`. */
  fontScale: number;
}

interface Fixtures {
  uiLanguage: InterfaceLanguage;
  /** The app's messages in the interface language of the running project. */
  t: TFunction;
  /** Creates an account and opens the app at Home. */
  signIn: (options?: LearnerOptions) => Promise<Learner>;
  /** Saves screenshots/<project>/<name>.png and reports split words and accessibility faults. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<Options & Fixtures>({
  fontScale: [1, { option: true }],

  async page({ page, fontScale }, provide) {
    await page.addInitScript((scale) => localStorage.setItem('fontScale', `${scale}`), fontScale);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  uiLanguage: ({ locale }, provide) =>
    provide(selectInterfaceLanguage([locale?.slice(0, 2) ?? null])),

  t: ({ uiLanguage }, provide) => provide(i18n.getFixedT(uiLanguage)),

  signIn: ({ page, uiLanguage }, provide) =>
    provide(async (options) => {
      const learner = await createLearner({ uiLanguage, ...options });
      await openApp(page, learner);
      await expect(page.getByRole('tablist')).toBeVisible();
      return learner;
    }),

  captureScreen: ({ page }, provide, { project }) =>
    provide((name) => captureAndCheckScreen(page, `screenshots/${project.name}/${name}`)),
});

export { expect };
