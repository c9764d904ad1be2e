import { maxBy, range } from 'es-toolkit';

import { stripEmphasis } from '@/domain/emphasis';
import { getVocabulary } from '@/domain/lessons';
import { loadLessons } from '@testing/lessons';

import { FIRST_PHRASE, openDrill, prioritizeFirstPhrase } from '../support/drill';
import { expect, test } from '../support/fixtures';
import { holdRecordButton, recordSpeech, setMicrophoneSpeech } from '../support/microphone';

test('speaking drill', async ({ page, context, signIn, t, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await prioritizeFirstPhrase(await signIn());
  await openDrill(page, t);
  const recordButton = getButton(t('speech.holdToSpeak'));
  await expect(recordButton).toBeVisible();
  await captureScreen('drill-1-prompt');

  await recordSpeech(recordButton, 'es', '');
  await expect(page.getByText(t('errors.no_speech_detected'))).toBeVisible();
  await captureScreen('drill-2-silence');

  const durationMs = await setMicrophoneSpeech('es', 'Necesitamos una mesa para');
  await holdRecordButton(recordButton, durationMs, () => captureScreen('drill-3-recording'));
  await expect(page.getByText(t('speech.notPassed'))).toBeVisible();
  await captureScreen('drill-4-weak-words');
  await page.getByText(t('speech.learnerVoice'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('drill-4-weak-words-end');

  await page.getByRole('button', { name: /^mesa/ }).click();
  await expect(page.getByText('/ˈmesa/')).toBeVisible();
  await captureScreen('drill-5-word-help');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();

  await recordSpeech(getButton(t('speech.holdToRetry')), 'es', FIRST_PHRASE);
  await expect(page.getByText(t('speech.passed'))).toBeVisible();
  await captureScreen('drill-6-passed');

  await getButton(t('common.next')).click();
  for (const number of range(2, 9)) {
    await expect(page.getByText(t('drill.position', { number, total: 8 }))).toBeVisible();
    await getButton(t('drill.skip')).click();
  }
  await captureScreen('drill-7-summary');

  await context.setOffline(true);
  await getButton(t('drill.summary.restart')).click();
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await captureScreen('drill-8-offline');
});

test('skipped drill with a long phrase', async ({ page, signIn, t, captureScreen }) => {
  const examples = loadLessons('de')
    .flatMap(getVocabulary)
    .map(({ example }) => ({ ...example, text: stripEmphasis(example.text), glossary: {} }));
  const json = [maxBy(examples, ({ text }) => text.length)];
  await page.route(/\/drills/, (route) => route.fulfill({ json }));
  await signIn({ targetLang: 'de', level: 'C2' });
  await openDrill(page, t);
  await page.getByText(t('drill.instruction')).waitFor();
  await captureScreen('drill-long-phrase');

  await page.getByRole('button', { name: t('drill.skip'), exact: true }).click();
  await page.getByText(t('drill.skipped.title')).waitFor();
  await captureScreen('drill-skipped');
});

test.describe('without microphone permission', () => {
  test.use({ permissions: [] });

  test('microphone explainer', async ({ page, signIn, t, captureScreen }) => {
    await signIn();
    await openDrill(page, t);
    await expect(page.getByText(t('speech.denied.title'))).toBeVisible();
    await captureScreen('drill-9-microphone-denied');
  });
});
