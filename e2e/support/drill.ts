import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { exchangeRecords } from '@/api/generated';

import type { Learner } from './api';

export const FIRST_PHRASE = 'Necesitamos una mesa para dos personas.';

/** Gives a free A1 learner of Spanish a weak word that only FIRST_PHRASE contains. */
export async function prioritizeFirstPhrase({ client }: Learner): Promise<void> {
  const record = {
    kind: 'practicedWord',
    id: 'es:necesitamos',
    targetLang: 'es',
    word: 'necesitamos',
    score: 40,
    updatedAt: new Date().toISOString(),
  } as const;
  await exchangeRecords({ client, body: { cursor: 0, records: [record] } });
}

export async function openDrill(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Practice') }).click();
  await page.getByRole('button', { name: t('drill.title') }).click();
}
