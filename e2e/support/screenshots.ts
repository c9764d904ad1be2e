import { expect, type Page } from '@playwright/test';

import { findSeriousAccessibilityFaults, findSplitWords } from './screenChecks';

const ANIMATION_DURATION_MS = 800;
const KEYBOARD_HEIGHT_FRACTION = 0.4;

/** A browser shows no keyboard, so the viewport shrinks to what a keyboard leaves visible. */
async function captureAboveKeyboard(page: Page, path: string): Promise<void> {
  const viewport = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const height = Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_FRACTION));
  await page.setViewportSize({ ...viewport, height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'nearest' }));
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

export async function captureAndCheckScreen(page: Page, basePath: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${basePath}.png` });
  expect.soft(await findSplitWords(page), `split words in ${basePath}`).toEqual([]);
  expect
    .soft(await findSeriousAccessibilityFaults(page), `accessibility of ${basePath}`)
    .toEqual([]);

  if (await page.locator('input:focus, textarea:focus').isVisible()) {
    await captureAboveKeyboard(page, `${basePath}-keyboard.png`);
  }
}
