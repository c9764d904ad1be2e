import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { createTutorMessage, openCurrentTutorThread } from '@/api/generated';

import type { Learner } from './api';
import { pressButton } from './lessons';

/** Adds exchanges through the API. The learner's texts are "Tengo 20 años.", "Tengo 21 años.", … */
export async function createExchanges({ client }: Learner, exchangeCount: number): Promise<void> {
  const { data: thread } = await openCurrentTutorThread({ client, body: {} });
  for (const index of range(exchangeCount)) {
    const body = { id: randomUUID(), threadId: thread.id, text: `Tengo ${20 + index} años.` };
    await createTutorMessage({ client, body });
  }
}

export function getMessageInput(page: Page, t: TFunction): Locator {
  return page.getByRole('textbox', { name: t('tutor.input.label') });
}

export async function sendMessage(page: Page, t: TFunction, text: string): Promise<void> {
  await getMessageInput(page, t).fill(text);
  await pressButton(page, t('tutor.input.send'));
  await page.getByPlaceholder(t('tutor.replying')).waitFor({ state: 'detached' });
}

export async function openTutor(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Tutor') }).click();
}

export async function openScenarios(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Practice') }).click();
  await page.getByRole('button', { name: t('practice.scenarios.title') }).click();
}
