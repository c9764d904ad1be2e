import { exchangeRecords } from '@/api/generated';
import { loadLesson, loadLessons } from '@testing/lessons';
import { buildActivity } from '@testing/records';

import { test } from '../support/fixtures';
import { openNextLesson, playLesson, playStep, pressButton } from '../support/lessons';

const QUIZ_STEP_INDEX = 5;

test('lesson', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await openNextLesson(page, t);

  await playLesson(page, t, 'es-introduce-yourself', async (name) => {
    await captureScreen(`lesson-${name}`);
    if (name !== 'reading') return;
    await page.getByRole('link').first().click();
    await captureScreen('lesson-reading-word');
    await pressButton(page, t('lesson.closeWord'));
  });
  await captureScreen('lesson-summary');

  await page.context().setOffline(true);
  await pressButton(page, t('lesson.summary.nextLesson'));
  await page.getByText(t('common.offline.title')).waitFor();
  await captureScreen('lesson-offline');
});

test('promotion', async ({ page, t, signIn, captureScreen }) => {
  const lesson = loadLesson('es-say-where-you-are-from');
  const { client } = await signIn();
  const activities = loadLessons('es')
    .filter(({ id, level }) => level === lesson.level && id !== lesson.id)
    .map(({ id }) => buildActivity({ subjectId: id }));
  const progress = {
    kind: 'lessonProgress',
    id: lesson.id,
    status: 'inProgress',
    stepIndex: QUIZ_STEP_INDEX,
    score: 0,
    updatedAt: new Date().toISOString(),
  } as const;
  await exchangeRecords({ client, body: { cursor: 0, records: [...activities, progress] } });
  await page.getByText(t('home.lesson.continue')).click();

  await playStep(page, t, lesson, QUIZ_STEP_INDEX, async (name) => {
    if (/order|gap/.test(name)) await captureScreen(`lesson-second-${name}`);
  });
  await page.getByText(t('lesson.promotion.title')).waitFor();
  await captureScreen('lesson-promotion');
});
