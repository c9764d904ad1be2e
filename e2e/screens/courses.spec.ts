import assert from 'node:assert';

import type { ModuleRead } from '@/api/generated';

import {
  advancePlacement,
  findKnownAnswer,
  getSpanishModule,
  openLearnTab,
} from '../support/courses';
import { openApp, test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { recordSpeech } from '../support/microphone';
import { signInWithEmail } from '../support/onboarding';

test('placement', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await signInWithEmail(page, t);
  await page.getByRole('radio', { name: t('common.languages.es') }).click();
  await page.getByRole('radio', { name: t('languagePick.goals.travel') }).click();
  await page.route('**/placement/attempts', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('languagePick.submit'));
  await page.getByRole('heading', { name: t('common.offline.title') }).waitFor();
  await captureScreen('placement-offline');

  let step = await advancePlacement(page, t, t('common.tryAgain'));
  await pressButton(page, t('placement.skip.label'));
  await captureScreen('placement-skip');
  await pressButton(page, t('common.cancel'));

  const uncapturedSkills = new Set(['vocabulary', 'grammar', 'listening']);
  while (step.type === 'question') {
    const answer = findKnownAnswer(step.itemId, 'B2');
    if (answer) await page.getByRole('radio', { name: answer, exact: true }).click();
    if (uncapturedSkills.delete(step.skill)) await captureScreen(`placement-${step.skill}`);
    step = await advancePlacement(
      page,
      t,
      answer ? t('common.next') : t('placement.unknownAnswer'),
    );
  }
  await captureScreen('placement-sentence');

  assert(step.type === 'sentence');
  await recordSpeech(page.getByRole('button', { name: t('speech.holdToSpeak') }), 'es', step.text);
  await page.getByText(t('placement.result.startHere')).waitFor();
  await captureScreen('placement-result');
});

test('course map', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ level: 'A2', hasHistory: true });
  await openLearnTab(page, t);
  await page
    .getByText(t('courses.moduleProgress', { order: 1, finishedCount: 2, lessonCount: 3 }))
    .waitFor();
  await captureScreen('learn');

  await page.getByRole('radio', { name: 'C1' }).click();
  await captureScreen('learn-locked');
});

test('downloads', async ({ page, t, uiLanguage, signIn, captureScreen }) => {
  const learner = await signIn({ isPremium: true, hasHistory: true });
  const first = await getSpanishModule(learner, 'A1', 1);
  const second = await getSpanishModule(learner, 'A1', 2);
  const third = await getSpanishModule(learner, 'A1', 3);
  const getControl = (module: ModuleRead, status: 'absent' | 'ready' | 'failed' | 'outdated') =>
    page.getByRole('button', {
      name: t(`courses.download.actions.${status}`, { title: module.title[uiLanguage] }),
      exact: true,
    });
  await openLearnTab(page, t);

  await page.route(`**${third.packUrl}`, async (route) => {
    await getControl(first, 'absent').click();
    await getControl(second, 'absent').click();
    await captureScreen('learn-downloading');
    await route.abort();
  });
  await getControl(third, 'absent').click();
  await getControl(third, 'failed').waitFor();
  await captureScreen('learn-download-failed');
  await getControl(first, 'ready').waitFor();
  await getControl(second, 'ready').waitFor();

  const updatedModule = { ...first, packVersion: first.packVersion + 1 };
  await page.route('**/modules?*', (route) =>
    route.fulfill({ json: [updatedModule, second, third] }),
  );
  await page.reload();
  await openLearnTab(page, t);
  await getControl(first, 'outdated').waitFor();
  await captureScreen('learn-update');

  await getControl(second, 'ready').click();
  await captureScreen('downloads');

  for (const module of [first, second, third]) {
    await pressButton(
      page,
      t('courses.downloads.delete.label', { title: module.title[uiLanguage] }),
    );
    if (module === first) await captureScreen('downloads-delete');
    await page
      .getByRole('button', { name: t('courses.downloads.delete.confirm'), exact: true })
      .last()
      .click();
  }
  await captureScreen('downloads-empty');
});
