import { createEnrollment, exchangeRecords } from '@/api/generated';
import { loadLesson } from '@testing/lessons';

import { expect, test } from '../support/fixtures';
import { openNextLesson, playLesson, playStep, pressButton } from '../support/lessons';

const LESSON_ID = 'es-introduce-yourself';

test('a lesson resumes after a restart at the step last shown', async ({ page, t, signIn }) => {
  await signIn();
  await openNextLesson(page, t);
  for (const stepIndex of [0, 1, 2]) await playStep(page, t, loadLesson(LESSON_ID), stepIndex);
  await page.getByText('Step 4 of 6 · Listening').waitFor();

  await page.reload();
  await openNextLesson(page, t);

  await expect(page.getByText('Step 4 of 6 · Listening')).toBeVisible();
});

test('a finished lesson reaches the server', async ({ page, t, signIn }) => {
  const { client } = await signIn();
  const listServerRecords = async () =>
    (await exchangeRecords({ client, body: { cursor: 0, records: [] } })).data.records;
  await openNextLesson(page, t);

  await playLesson(page, t, LESSON_ID);

  await expect
    .poll(listServerRecords)
    .toContainEqual(expect.objectContaining({ type: 'lesson', subjectId: LESSON_ID, xp: 30 }));
});

test('the summary leads to the next lesson', async ({ page, t, signIn }) => {
  await signIn();
  await openNextLesson(page, t);
  await playLesson(page, t, LESSON_ID);
  await page.getByText('8 new flashcards').waitFor();

  await pressButton(page, t('lesson.summary.nextLesson'));

  await expect(page.getByText('Step 1 of 6 · Grammar')).toBeVisible();
});

test('acceptance check 11: the game is hidden for German and shown for English', async ({
  page,
  t,
  signIn,
}) => {
  const { client } = await signIn({ targetLang: 'en' });
  await createEnrollment({ client, body: { targetLang: 'de', goal: 'work' } });
  await page.reload();
  const gameCard = page.getByRole('button', { name: 'Word Runner' });
  const courseSwitcher = page.getByRole('button', { name: 'Switch course: German' });

  await page.getByRole('tab', { name: t('common.tabs.Practice') }).click();
  await expect(page.getByRole('button', { name: t('practice.quiz.title') })).toBeVisible();
  await expect(courseSwitcher).toBeVisible();
  await expect(gameCard).toBeHidden();

  await courseSwitcher.click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(gameCard).toBeVisible();
});
