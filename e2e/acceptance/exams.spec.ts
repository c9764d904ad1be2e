import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { MockTestDriver } from '../support/MockTestDriver';

const ANSWERS_URL = /exam-stages\/.*\/answers$/;
const SCORING_TIMEOUT_MS = 60_000;

async function waitForResult(page: Page): Promise<void> {
  await page.getByText('Estimated band').waitFor({ timeout: SCORING_TIMEOUT_MS });
}

test('a whole IELTS test, with a restart and a timeout, reaches its result', async ({
  page,
  t,
  signIn,
}) => {
  const driver = new MockTestDriver(page, t, await signIn({ isPremium: true, targetLang: 'en' }));
  const finishAnswer = (): Promise<void> => pressButton(page, t('exams.speaking.finish'));
  await driver.createAttempt('IELTS');

  await test.step('listening: answers that the server never received survive a restart', async () => {
    await page.route(ANSWERS_URL, (route) => route.abort());
    await driver.startStage();
    await driver.answerPart();
    // The device writes asynchronously. One retry interval lets it store the last answer.
    await page.waitForRequest(ANSWERS_URL);
    await page.waitForRequest(ANSWERS_URL);
    await page.getByText(t('exams.stage.offline')).waitFor();
    await driver.restartApp();
    await expect(page.getByRole('textbox').last()).not.toBeEmpty();
    await page.unroute(ANSWERS_URL);
    await driver.submitStage();
  });

  await test.step('reading: time running out submits the section', async () => {
    await driver.startStage();
    await driver.answerPart();
    await driver.expireStage();
    // Reconnecting makes the app read the server's clock again.
    await page.context().setOffline(true);
    await page.getByText(t('exams.stage.offline')).waitFor();
    await page.context().setOffline(false);
    await page.getByText(t('exams.stage.timeExpired')).waitFor();
  });

  await test.step('writing', async () => {
    await driver.startStage();
    await driver.answerPart();
    await pressButton(page, t('common.next'));
    await driver.answerPart(1);
    await driver.submitStage();
  });

  await test.step('speaking', async () => {
    await driver.speakFirstAnswer('I live in a small apartment in a quiet town.');
    await driver.completeTimedModule(finishAnswer);
    while (await driver.getStage()) {
      await driver.startStage();
      await driver.completeTimedModule(finishAnswer);
    }
  });

  await waitForResult(page);
  await expect(page.getByRole('button', { name: /^Listening 10 \/ 40 4\.0/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Reading 13 \/ 40 4\.5/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Writing [7-9]\.\d/ })).toBeVisible();
  await pressButton(page, t('exams.review.title'));
  await expect(page.getByText('Harlow', { exact: true })).toBeVisible();
});

test('a whole TOEFL test, with a restart, reaches its result', async ({ page, t, signIn }) => {
  const driver = new MockTestDriver(page, t, await signIn({ isPremium: true, targetLang: 'en' }));
  const finishAnswer = (): Promise<void> => pressButton(page, t('exams.speaking.finish'));
  const skipQuestion = (): Promise<void> => page.getByText(t('exams.stage.skip')).click();
  await driver.createAttempt('TOEFL');

  await test.step('reading', async () => {
    await driver.startStage();
    await driver.answerPart();
    await driver.submitStage();
    await driver.startStage();
    await driver.submitStage();
  });

  await test.step('listening', async () => {
    await driver.startStage();
    await driver.answerPart();
    await Promise.all([page.waitForResponse(/submit$/), pressButton(page, t('common.next'))]);
    await driver.completeTimedModule(skipQuestion);
    await driver.startStage();
    await driver.completeTimedModule(skipQuestion);
  });

  await test.step('writing: an email survives a restart', async () => {
    await driver.startStage();
    await driver.submitStage();
    await driver.startStage();
    await Promise.all([page.waitForResponse(ANSWERS_URL), driver.answerPart()]);
    await driver.restartApp();
    await expect(page.getByRole('textbox')).toHaveValue(/^Dear [^]+Sincerely/);
    await driver.submitStage();
    await driver.startStage();
    await driver.answerPart();
    await driver.submitStage();
  });

  await test.step('speaking', async () => {
    await driver.speakFirstAnswer();
    await driver.completeTimedModule(finishAnswer);
    await driver.startStage();
    await driver.completeTimedModule(finishAnswer);
  });

  await waitForResult(page);
  await expect(page.getByRole('button', { name: /^Reading 10 \/ 35/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Listening 1 \/ 35/ })).toBeVisible();
  await page.getByRole('button', { name: /^Speaking/ }).click();
  await expect(page.getByText(t('exams.review.transcript')).first()).toBeVisible();
});

test('answers that arrive after the deadline are reported', async ({ page, t, signIn }) => {
  const driver = new MockTestDriver(page, t, await signIn({ isPremium: true, targetLang: 'en' }));
  await driver.createAttempt('IELTS', 'reading');
  await driver.startStage();

  await page.context().setOffline(true);
  await driver.answerPart();
  await driver.expireStage({ overtimeSeconds: 60 });
  await page.context().setOffline(false);

  await expect(page.getByText(t('exams.lateAnswers.message', { count: 13 }))).toBeVisible();
});
