import { subDays } from 'date-fns/subDays';

import { createEnrollment, exchangeRecords, listModules } from '@/api/generated';
import { getLocalDate } from '@/domain/activities';
import { buildActivity, buildCard } from '@testing/records';

import { createLearner } from '../support/api';
import { openApp, test } from '../support/fixtures';

test('home and profile with history', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ level: 'B1', hasHistory: true });
  await page.getByRole('button', { name: t('home.lesson.continue') }).waitFor();
  await captureScreen('progress-home');

  await page.getByRole('button', { name: t('home.streak.title') }).click();
  await captureScreen('progress-home-streak');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await captureScreen('progress-profile');
  await page.getByRole('button', { name: t('progress.name.edit') }).click();
  await captureScreen('progress-profile-name');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('progress.achievements.title') }).click();
  await captureScreen('progress-achievements');
});

test('flashcard', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ level: 'A2', hasHistory: true });
  await page.getByRole('button', { name: t('flashcards.dueCount', { count: 15 }) }).click();
  await page.getByText(t('flashcards.recallPrompt')).waitFor();
  await captureScreen('flashcards-front');

  await page.getByRole('button', { name: t('flashcards.showAnswer') }).click();
  await captureScreen('flashcards-back');

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(230, 200, { steps: 8 });
  await captureScreen('flashcards-swipe');
});

test('first review', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  const reviewShortcut = page.getByRole('button', { name: t('home.review') });
  await reviewShortcut.click();
  await captureScreen('flashcards-no-cards');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('flashcards.save') }).click();
  await reviewShortcut.click();
  await page.getByRole('button', { name: t('flashcards.showAnswer') }).click();
  await page.getByRole('button', { name: t('flashcards.grades.easy') }).click();
  await captureScreen('flashcards-summary');
  await page.getByRole('button', { name: t('common.done') }).click();

  await reviewShortcut.click();
  await captureScreen('flashcards-none-due');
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
  const sentenceCard = buildCard({
    word: 'Ayer fui al mercado con mi hermana y compramos fresas para el postre.',
    translation: { en: 'A finished action takes the preterite: **fui**, not **voy**.' },
    example: '',
  });
  await exchangeRecords({ client, body: { cursor: 0, records: [...records, sentenceCard] } });
  await openApp(page, learner);

  await page.getByRole('button', { name: t('flashcards.dueCount', { count: 1 }) }).click();
  await page.getByRole('button', { name: t('flashcards.showAnswer') }).click();
  await captureScreen('flashcards-sentence');
  await page.getByRole('button', { name: t('flashcards.grades.easy') }).click();
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByText(t('progress.achievements.unlocked')).waitFor();
  await page.getByText(t('home.finished.label')).scrollIntoViewIfNeeded();
  await captureScreen('progress-home-achievement');
});
