import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { Level, listModules, type ModuleRead, type PlacementAttemptRead } from '@/api/generated';

import type { Learner } from './api';
import { pressButton } from './lessons';

export async function getSpanishModule(
  { client }: Learner,
  level: Level,
  order: number,
): Promise<ModuleRead> {
  const { data: modules } = await listModules({ client, query: { targetLang: 'es' } });
  const module = modules.find(
    (candidate) => candidate.level === level && candidate.order === order,
  );
  if (!module) throw new Error(`no module with level=${level} and order=${order}`);
  return module;
}

export async function openLearnTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Learn') }).click();
}

/** Returns the key of a Spanish placement item, or undefined when it is above `knownLevel`. */
export function findKnownAnswer(itemId: string, knownLevel: Level): string | undefined {
  const items: { id: string; answer: string }[] = Object.values(Level)
    .filter((level) => level <= knownLevel)
    .map((level) =>
      readFileSync(`content/courses/es/${level.toLowerCase()}/placement.json`, 'utf8'),
    )
    .flatMap((text) => JSON.parse(text).items);
  return items.find(({ id }) => id === itemId)?.answer;
}

/** Presses a button that sends a placement request, and returns the step that the app shows next. */
export async function advancePlacement(
  page: Page,
  t: TFunction,
  buttonName: string,
): Promise<PlacementAttemptRead['step']> {
  const [response] = await Promise.all([
    page.waitForResponse(/\/placement\/attempts/),
    pressButton(page, buttonName),
  ]);
  const { step, answeredCount, itemCount }: PlacementAttemptRead = await response.json();
  const expectedText =
    step.type === 'result'
      ? t('placement.result.startHere')
      : t('placement.position', { position: answeredCount + 1, itemCount });
  await page.getByText(expectedText, { exact: true }).waitFor();
  return step;
}
