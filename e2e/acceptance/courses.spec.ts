import assert from 'node:assert';

import type { Page } from '@playwright/test';

import { exchangeRecords } from '@/api/generated';

import { getApiUrl } from '../support/api';
import {
  advancePlacement,
  findKnownAnswer,
  getSpanishModule,
  openLearnTab,
} from '../support/courses';
import { expect, openApp, test } from '../support/fixtures';
import { playLesson, pressButton } from '../support/lessons';
import { recordSpeech } from '../support/microphone';
import { signInWithEmail } from '../support/onboarding';

// Playwright waits for the entrance animation of each question before it clicks.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Returns a list in the page that receives each clip that the browser decodes and starts to play. */
function collectPlayedClips(page: Page) {
  return page.evaluateHandle(() => {
    const clips: string[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      clips.push(this.src);
    };
    return clips;
  });
}

test('acceptance check 1: finishing placement sets the level and Home shows the start module', async ({
  page,
  t,
}) => {
  await openApp(page);
  await signInWithEmail(page, t);
  await page.getByRole('radio', { name: 'Spanish' }).click();
  await page.getByRole('radio', { name: 'Travel' }).click();

  let step = await advancePlacement(page, t, 'Find my level');
  while (step.type === 'question') {
    const answer = findKnownAnswer(step.itemId, 'A2');
    if (answer) await page.getByRole('radio', { name: answer, exact: true }).click();
    step = await advancePlacement(page, t, answer ? 'Next' : 'I don’t know');
  }
  assert(step.type === 'sentence');
  await recordSpeech(page.getByRole('button', { name: t('speech.holdToSpeak') }), 'es', step.text);
  await expect(page.getByRole('heading', { name: 'A2' })).toBeVisible();
  const startModuleTitle = await page.getByRole('heading').last().innerText();
  await pressButton(page, 'Start learning');

  await expect(page.getByRole('button', { name: 'Switch course: Spanish A2' })).toBeVisible();
  const tileLabel = t('home.lesson.label', { module: startModuleTitle, order: 1 });
  await expect(page.getByText(tileLabel)).toBeVisible();
});

test('acceptance check 2: a free B1 learner opens A2 module 1, and B1 module 2 shows the paywall', async ({
  page,
  t,
  signIn,
}) => {
  await signIn({ level: 'B1' });
  await openLearnTab(page, t);

  await page.getByRole('button', { name: /Module 2/ }).click();
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'A2' }).click();
  await page.getByRole('button', { name: /up next/ }).click();
  await expect(page.getByRole('button', { name: t('lesson.next.vocab') })).toBeVisible();
});

test('acceptance check 6: a downloaded lesson finished offline syncs after reconnecting', async ({
  context,
  page,
  t,
  signIn,
}) => {
  const learner = await signIn();
  const module = await getSpanishModule(learner, 'A1', 1);
  const lessonId = module.lessons[0]?.id ?? '';
  const listServerRecords = async () =>
    (await exchangeRecords({ client: learner.client, body: { cursor: 0, records: [] } })).data
      .records;
  await openLearnTab(page, t);
  await pressButton(page, `Download ${module.title.en}`);
  await page.getByText('Downloaded', { exact: true }).waitFor();

  // The browser needs the network to load the app itself, so only the API is down during the start.
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();
  await openLearnTab(page, t);
  await page.getByText('Downloaded', { exact: true }).waitFor();
  await context.setOffline(true);
  const playedClips = await collectPlayedClips(page);

  await page.getByRole('button', { name: /up next/ }).click();
  await playLesson(page, t, lessonId, async (pageName) => {
    // The dialogue plays by itself.
    if (pageName === 'listening')
      await expect.poll(() => playedClips.evaluate((clips) => clips.length)).toBeGreaterThan(0);
  });
  expect(await listServerRecords()).toEqual([]);

  await page.unrouteAll();
  await context.setOffline(false);

  await expect
    .poll(listServerRecords)
    .toContainEqual(expect.objectContaining({ id: lessonId, status: 'done' }));
});
