import { deburr, range } from 'es-toolkit';

import { exchangeRecords, type LessonProgressRecord } from '@/api/generated';
import { getQuizQuestions } from '@/domain/lessons';
import { loadLesson, loadLessons } from '@testing/lessons';
import { buildActivity } from '@testing/records';

import { test } from '../support/fixtures';
import {
  answerQuestions,
  createWrongAnswer,
  openNextLesson,
  playLesson,
  playStep,
  pressButton,
} from '../support/lessons';

const QUIZ_STEP_INDEX = 5;

function buildLessonProgress(id: string, stepIndex: number): LessonProgressRecord {
  const updatedAt = new Date().toISOString();
  return { kind: 'lessonProgress', id, status: 'inProgress', stepIndex, score: 0, updatedAt };
}

test('A1 lesson', async ({ page, t, signIn, captureScreen }) => {
  const capturedNames = new Set<string>();
  await signIn();
  await openNextLesson(page, t);

  await playLesson(page, t, 'es-introduce-yourself', async (name) => {
    if (!capturedNames.has(name)) await captureScreen(`lesson-${name}`);
    capturedNames.add(name);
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

test('C2 lesson with wrong answers', async ({ page, t, uiLanguage, signIn, captureScreen }) => {
  const lesson = loadLesson('de-feel-at-home-in-vienna-and-bern');
  const { client } = await signIn({ targetLang: 'de', level: 'C2', isPremium: true });
  const records = [buildLessonProgress(lesson.id, 0)];
  await exchangeRecords({ client, body: { cursor: 0, records } });
  await page.getByText(lesson.title[uiLanguage] ?? lesson.id).waitFor();
  await openNextLesson(page, t);

  for (const stepIndex of range(QUIZ_STEP_INDEX)) {
    await playStep(page, t, lesson, stepIndex, async (name) => {
      if (!name.includes('choice')) await captureScreen(`lesson-c2-${name}`);
      if (name !== 'grammar') return;
      await page.getByRole('row').last().scrollIntoViewIfNeeded();
      await captureScreen('lesson-c2-grammar-table');
    });
  }
  const wrongAnswers = getQuizQuestions(lesson).map(createWrongAnswer);
  await answerQuestions(page, t, wrongAnswers, (name) => captureScreen(`lesson-c2-quiz-${name}`));

  await pressButton(page, t('common.close'));
  await captureScreen('lesson-c2-quiz-exit');
});

test('wrong dictation', async ({ page, t, signIn, captureScreen }) => {
  const lesson = loadLesson('es-introduce-yourself');
  const { client } = await signIn();
  const records = [buildLessonProgress(lesson.id, QUIZ_STEP_INDEX)];
  await exchangeRecords({ client, body: { cursor: 0, records } });
  await page.getByText(t('home.lesson.continue')).click();

  const questions = getQuizQuestions(lesson);
  const firstAnswers = questions.map((question) =>
    question.type === 'dictation' ? createWrongAnswer(question) : question,
  );
  await answerQuestions(page, t, firstAnswers, async (name) => {
    if (name === 'dictation-feedback') await captureScreen('lesson-quiz-dictation-wrong');
  });

  await pressButton(page, t('questions.next'));
  const unaccentedAnswers = questions
    .filter((question) => question.type === 'dictation')
    .map((question) => ({ ...question, answer: deburr(question.answer) }));
  await answerQuestions(page, t, unaccentedAnswers);
  await captureScreen('lesson-quiz-dictation-accents');
});

test('promotion', async ({ page, t, signIn, captureScreen }) => {
  const lesson = loadLesson('es-say-where-you-are-from');
  const { client } = await signIn();
  const activities = loadLessons('es')
    .filter(({ id, level }) => level === lesson.level && id !== lesson.id)
    .map(({ id }) => buildActivity({ subjectId: id }));
  const records = [...activities, buildLessonProgress(lesson.id, QUIZ_STEP_INDEX)];
  await exchangeRecords({ client, body: { cursor: 0, records } });
  await page.getByText(t('home.lesson.continue')).click();

  await playStep(page, t, lesson, QUIZ_STEP_INDEX, async (name) => {
    if (/order|gap/.test(name)) await captureScreen(`lesson-second-${name}`);
  });
  await page.getByText(t('lesson.promotion.title')).waitFor();
  await captureScreen('lesson-promotion');
});

test('lesson that the server refuses', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await page.route('**/lessons/*', async (route) => {
    await captureScreen('lesson-loading');
    await route.fulfill({ status: 500 });
  });
  await openNextLesson(page, t);
  await page.getByRole('heading', { name: t('common.failure.title') }).waitFor();
  await captureScreen('lesson-error');

  const json = { code: 'premium_required', detail: 'tier=free' };
  await page.route('**/lessons/*', (route) => route.fulfill({ status: 403, json }));
  await pressButton(page, t('common.tryAgain'));
  await page.getByText(t('lesson.locked.title')).waitFor();
  await captureScreen('lesson-locked');
});
