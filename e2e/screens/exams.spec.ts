import type { Route } from '@playwright/test';

import { createExamAttempt, ExamSection, getExamCourse } from '@/api/generated';

import { test } from '../support/fixtures';
import { answerQuestions, pressButton } from '../support/lessons';
import { MockTestDriver, openExamPrep } from '../support/MockTestDriver';

const LEARNER = { isPremium: true, targetLang: 'en', level: 'B2' } as const;
const EXAMS_URL = /\/exams$/;
const FAULTY_SENTENCES = 'He go to work by bus. I am agree that it is a important change. ';

test.setTimeout(300_000);

test('exam lessons and guides', async ({ page, t, signIn, captureScreen }) => {
  const { client } = await signIn(LEARNER);
  const { data: course } = await getExamCourse({ client, path: { examType: 'IELTS' } });
  const lesson = course.lessons.find(({ section }) => section === 'writing');
  await openExamPrep(page, t);
  await page.getByText(t('exams.sections.writing')).waitFor();
  await captureScreen('exams-prep');

  await page.getByText(t('exams.guides.title')).click();
  await captureScreen('exams-prep-strategy');
  await page.getByRole('radio').last().click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('exams-prep-test-day');
  await pressButton(page, t('common.back'));

  await page.getByText(t('exams.sections.writing')).click();
  await captureScreen('exams-prep-section');
  await pressButton(page, t('exams.lessons.open', { order: 1 }));
  await captureScreen('exams-prep-technique');
  await pressButton(page, t('common.continue'));
  await captureScreen('exams-prep-example');
  await pressButton(page, t('exams.lessons.showSolution'));
  await page.getByText(t('exams.lessons.answer'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('exams-prep-solution');
  await pressButton(page, t('common.continue'));
  await captureScreen('exams-prep-practice');
  await answerQuestions(page, t, lesson?.practice.questions ?? []);
  await pressButton(page, t('lesson.finish'));
  await page.getByText('+30').waitFor();
  await captureScreen('exams-prep-summary');
  await pressButton(page, t('common.done'));
  await page
    .getByRole('button', { name: t('exams.sections.writing') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('exams-prep-section-tests');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('exams.start'));
  await captureScreen('exams-prep-mock-test');
  await page.context().setOffline(true);
  await pressButton(page, t('common.back'));
  await captureScreen('exams-prep-offline');
});

test('exam prep while loading, failed and locked', async ({ page, t, signIn, captureScreen }) => {
  await signIn(LEARNER);
  const pendingRoute = new Promise<Route>((resolve) => void page.route(EXAMS_URL, resolve));
  await openExamPrep(page, t);
  await captureScreen('exams-state-loading');

  await (await pendingRoute).fulfill({ status: 429, json: { code: 'rate_limit_exceeded' } });
  await captureScreen('exams-state-error');

  await page.route(EXAMS_URL, (route) =>
    route.fulfill({ status: 403, json: { code: 'premium_required' } }),
  );
  await pressButton(page, t('common.tryAgain'));
  await captureScreen('exams-state-locked');
});

test('attempt history', async ({ page, t, signIn, captureScreen }) => {
  const { client } = await signIn(LEARNER);
  for (const section of Object.values(ExamSection))
    await createExamAttempt({ client, body: { examId: 'ielts-1', section } });
  await openExamPrep(page, t);
  await page
    .getByText(t('exams.affiliationNotice', { examType: 'IELTS' }))
    .scrollIntoViewIfNeeded();
  await captureScreen('exams-history-resume');

  await page.getByText(`${t('exams.sections.speaking')} ·`).click();
  await captureScreen('exams-history');
  await pressButton(page, t('exams.tests.showOlder'));
  await page.getByLabel(t('exams.deletion.action')).nth(3).click();
  await captureScreen('exams-history-deletion');
});

test('interrupted section', async ({ page, t, signIn, captureScreen }) => {
  const driver = new MockTestDriver(page, t, await signIn(LEARNER));
  await driver.createAttempt('IELTS', 'reading');
  await driver.startStage();
  await pressButton(page, t('common.close'));
  await captureScreen('exams-stage-exit');
  await pressButton(page, t('common.cancel'));

  // The driver's route would forward the submission even while the page is offline.
  await page.unrouteAll();
  await page.context().setOffline(true);
  await pressButton(page, t('common.next'));
  await page.getByText(t('exams.inputs.choose')).first().click();
  await captureScreen('exams-stage-picker');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await pressButton(page, t('exams.overview.title'));
  await pressButton(page, t('exams.overview.submit'));
  await captureScreen('exams-stage-submission-offline');

  await driver.expireStage({ overtimeSeconds: 60 });
  await page.context().setOffline(false);
  await page.getByText(t('exams.lateAnswers.title')).waitFor();
  await captureScreen('exams-stage-late-answers');
});

test('IELTS mock test', async ({ page, t, signIn, captureScreen }) => {
  const driver = new MockTestDriver(page, t, await signIn(LEARNER));
  const finishAnswer = (): Promise<void> => pressButton(page, t('exams.speaking.finish'));
  await driver.createAttempt('IELTS');
  await captureScreen('exams-ielts-directions');

  await driver.startStage();
  await driver.answerPart();
  await captureScreen('exams-ielts-gaps');
  await page.getByText('(8)').click();
  await captureScreen('exams-ielts-table');
  await pressButton(page, t('common.next'));
  await driver.answerPart(1);
  await page.getByRole('img', { name: 'Fenwick' }).scrollIntoViewIfNeeded();
  await captureScreen('exams-ielts-map');
  await driver.submitStage();

  await captureScreen('exams-ielts-break');
  await driver.startStage();
  await captureScreen('exams-ielts-reading');
  await driver.answerPart();
  await pressButton(page, t('exams.overview.title'));
  await captureScreen('exams-ielts-overview');
  await pressButton(page, t('exams.overview.unanswered', { number: 16 }));
  await captureScreen('exams-ielts-matching');
  await page.getByRole('radio', { name: t('exams.layouts.passage'), exact: true }).click();
  await page.context().setOffline(true);
  await captureScreen('exams-ielts-passage-offline');
  await page.context().setOffline(false);
  await driver.submitStage();

  await driver.startStage();
  await captureScreen('exams-ielts-chart');
  await driver.answerPart();
  const essayField = page.getByRole('textbox');
  await essayField.fill(FAULTY_SENTENCES + (await essayField.inputValue()));
  await pressButton(page, t('common.next'));
  await driver.answerPart(1);
  await captureScreen('exams-ielts-essay');
  await driver.submitStage();

  await driver.speakFirstAnswer('I live in a small apartment in a quiet town, and I like it.');
  await captureScreen('exams-ielts-recording');
  await driver.completeTimedModule(finishAnswer);
  driver.skipsToAnswers = false;
  await driver.startStage();
  await page.getByText(t('exams.phases.preparation')).waitFor();
  await captureScreen('exams-ielts-task-card');
  driver.skipsToAnswers = true;
  await driver.expireStage();
  await driver.restartApp();
  await driver.startStage();
  await driver.completeTimedModule(finishAnswer);
  await captureScreen('exams-result-scoring');

  await page.getByText(t('exams.result.label')).waitFor({ timeout: 60_000 });
  await captureScreen('exams-result');
  await page.getByText(t('exams.criteria.pronunciation')).scrollIntoViewIfNeeded();
  await captureScreen('exams-result-criteria');
  await pressButton(page, t('exams.review.title'));
  for (const section of Object.values(ExamSection)) {
    await page.getByRole('radio', { name: t(`exams.sections.${section}`) }).click();
    await captureScreen(`exams-result-${section}`);
  }
  await page.getByRole('radio', { name: t('exams.sections.writing') }).click();
  await page.getByText('goes', { exact: true }).first().scrollIntoViewIfNeeded();
  await captureScreen('exams-result-corrections');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.close'));
  await captureScreen('exams-result-list');
  await page.getByText(t('exams.states.scored', { date: '' })).click();
  await captureScreen('exams-result-history');
});

test('TOEFL mock test', async ({ page, t, signIn, captureScreen }) => {
  const driver = new MockTestDriver(page, t, await signIn(LEARNER));
  const skipQuestion = (): Promise<void> => page.getByText(t('exams.stage.skip')).click();
  await driver.createAttempt('TOEFL');

  await driver.startStage();
  await page.getByRole('textbox').first().fill('ne');
  await captureScreen('exams-toefl-completion');
  await driver.submitStage();
  await driver.startStage();
  await pressButton(page, t('common.next'));
  await captureScreen('exams-toefl-reading');
  await driver.submitStage();

  driver.skipsToAnswers = false;
  await driver.startStage();
  await captureScreen('exams-toefl-audio');
  driver.skipsToAnswers = true;
  await driver.completeTimedModule(skipQuestion);
  await driver.startStage();
  await captureScreen('exams-toefl-listening');
  await driver.completeTimedModule(skipQuestion);

  await driver.startStage();
  await page.getByLabel(t('questions.wordBank')).getByRole('button').first().click();
  await captureScreen('exams-toefl-order');
  await driver.submitStage();
  await driver.startStage();
  await driver.submitStage();
  await driver.startStage();
  await captureScreen('exams-toefl-discussion');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await driver.submitStage();

  await captureScreen('exams-toefl-microphone-denied');
  await pressButton(page, t('exams.directions.skipSpeaking'));
  await page.getByText(t('exams.result.label')).waitFor();
  await captureScreen('exams-toefl-result');
  await pressButton(page, t('exams.review.title'));
  await captureScreen('exams-toefl-review');
});
