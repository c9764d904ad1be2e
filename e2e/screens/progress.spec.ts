import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { createEnrollment, exchangeRecords, listModules } from '@/api/generated';
import { getLocalDate } from '@/domain/activities';
import { buildActivity, buildCard } from '@testing/records';

import { createLearner } from '../support/api';
import { openLearnTab } from '../support/courses';
import { openApp, test } from '../support/fixtures';

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(180, 320);
  await page.mouse.wheel(0, 5000);
}

test('home and profile with history', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ level: 'B1', hasHistory: true });
  await page.getByRole('button', { name: t('home.lesson.continue') }).waitFor();
  await page.getByRole('heading', { name: t('home.wordOfDay') }).waitFor();
  await captureScreen('progress-home');
  await scrollToEnd(page);
  await captureScreen('progress-home-end');

  await page.getByRole('button', { name: t('home.streak.title') }).click();
  await captureScreen('progress-home-streak');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await captureScreen('progress-profile');
  await scrollToEnd(page);
  await captureScreen('progress-profile-end');
  await page.getByRole('button', { name: t('progress.name.edit') }).click();
  await captureScreen('progress-profile-name');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('progress.achievements.title') }).click();
  await captureScreen('progress-achievements');
  await scrollToEnd(page);
  await captureScreen('progress-achievements-locked');
});

test('new learner with an unreachable course', async ({ page, t, uiLanguage, captureScreen }) => {
  const learner = await createLearner({ uiLanguage, displayName: 'Maria Alexandra Konstantinova' });
  await createEnrollment({ client: learner.client, body: { targetLang: 'fr', goal: 'work' } });
  await page.route(/\/(modules|words-of-day)\?/, (route) => route.abort());
  await openApp(page, learner);
  await page.getByText(t('home.placement.title')).waitFor();
  await captureScreen('progress-home-placement');

  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await captureScreen('progress-profile-empty');

  await openLearnTab(page, t);
  await page.getByRole('heading', { name: t('common.offline.title') }).waitFor();
  await captureScreen('learn-offline');
});

test('achievement in a finished course', async ({ page, t, uiLanguage, captureScreen }) => {
  const learner = await createLearner({ uiLanguage, level: 'C2' });
  const { client } = learner;
  const { data: modules } = await listModules({ client, query: { targetLang: 'es' } });
  const records = modules
    .flatMap((module) => module.lessons)
    .map(({ id }, index) =>
      buildActivity({
        subjectId: id,
        localDate: getLocalDate(subDays(new Date(), 1 + (index % 2))),
      }),
    );
  await exchangeRecords({ client, body: { cursor: 0, records: [...records, buildCard()] } });
  await openApp(page, learner);

  await page.getByRole('button', { name: t('flashcards.dueCount', { count: 1 }) }).click();
  await page.getByRole('button', { name: t('flashcards.showAnswer') }).click();
  await page.getByRole('button', { name: t('flashcards.grades.easy') }).click();
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByText(t('progress.achievements.unlocked')).waitFor();
  await page.getByText(t('home.finished.label')).scrollIntoViewIfNeeded();
  await captureScreen('progress-home-achievement');
});
