import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { exchangeRecords } from '@/api/generated';
import { getVocabulary } from '@/domain/lessons';
import { loadLesson } from '@testing/lessons';
import { buildCard } from '@testing/records';

import { test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { recordSpeech } from '../support/microphone';

/** Chooses the first option, or pairs the options row by row, which is never the solution. */
async function guessAnswer(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('radio').or(page.getByRole('checkbox')).first().click();
  for (const option of (await page.getByRole('checkbox').all()).slice(1)) await option.click();
  await pressButton(page, t('questions.check'));
}

test('practice without cards', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ targetLang: 'en', level: 'B1' });
  await page.getByRole('tab', { name: t('common.tabs.Practice') }).click();
  await captureScreen('practice-free');
  await page
    .getByText(t('practice.noCardsDue'))
    .last()
    .evaluate((row) => row.scrollIntoView());
  await captureScreen('practice-free-end');

  await page.getByRole('button', { name: t('practice.quiz.title') }).click();
  await page.getByText(t('practice.quiz.empty.title')).waitFor();
  await captureScreen('practice-quiz-empty');
});

test('quiz', async ({ page, t, signIn, captureScreen }) => {
  const { client } = await signIn({ isPremium: true });
  const cards = getVocabulary(loadLesson('es-say-where-you-are-from'))
    .slice(0, 4)
    .map(({ word, translation, partOfSpeech, gender, example }) =>
      buildCard({ word, translation, partOfSpeech, gender, example: example.text }),
    );
  const hardWord = {
    kind: 'practicedWord',
    id: 'es:profesor',
    targetLang: 'es',
    word: 'profesor',
    score: 40,
    updatedAt: new Date().toISOString(),
  } as const;
  await exchangeRecords({ client, body: { cursor: 0, records: [...cards, hardWord] } });
  await page.getByRole('tab', { name: t('common.tabs.Practice') }).click();
  await page
    .getByRole('button', { name: t('flashcards.dueCount', { count: cards.length }) })
    .last()
    .waitFor();
  await captureScreen('practice-premium');

  await page.getByRole('button', { name: t('practice.quiz.title') }).click();
  const recordButton = page.getByRole('button', { name: t('speech.holdToSpeak') });
  await recordButton.waitFor();
  await captureScreen('practice-quiz-spoken');
  await recordSpeech(recordButton, 'es', '');
  await page.getByText(t('errors.no_speech_detected')).waitFor();
  await captureScreen('practice-quiz-spoken-silence');
  await recordSpeech(recordButton, 'es', 'el profesor');
  const nextButton = page.getByRole('button', { name: t('questions.next') });
  await nextButton.waitFor();
  await captureScreen('practice-quiz-spoken-feedback');

  await pressButton(page, t('common.close'));
  await captureScreen('practice-quiz-exit');
  await pressButton(page, t('common.cancel'));

  await page.context().setOffline(true);
  for (let number = 2; await nextButton.isVisible(); number++) {
    await nextButton.click();
    await guessAnswer(page, t);
    if (number <= cards.length) await captureScreen(`practice-quiz-question-${number}`);
  }
  await pressButton(page, t('practice.quiz.finish'));
  await page.getByText(t('practice.quiz.finished')).waitFor();
  await captureScreen('practice-quiz-summary');
});
