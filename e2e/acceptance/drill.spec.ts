import type { WebSocketRoute } from '@playwright/test';

import { FIRST_PHRASE, openDrill, prioritizeFirstPhrase } from '../support/drill';
import { expect, test } from '../support/fixtures';
import { holdRecordButton, recordSpeech, setMicrophoneSpeech } from '../support/microphone';

const GREEN = 'rgb(95, 219, 143)';
const PASSING_SCORE = /^(8\d|9\d|100)$/;

test.describe('without microphone permission', () => {
  test.use({ permissions: [] });

  test('acceptance check 7: the drill shows the explainer and an open-settings button', async ({
    page,
    signIn,
    t,
  }) => {
    await signIn();

    await openDrill(page, t);

    await expect(page.getByRole('heading', { name: 'Myna can’t hear you' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

test('acceptance check 8: silence is reported, and a correct reading passes with green words', async ({
  page,
  signIn,
  t,
}) => {
  await prioritizeFirstPhrase(await signIn());
  await openDrill(page, t);
  const recordButton = page.getByRole('button', { name: 'Hold to speak' });

  await recordSpeech(recordButton, 'es', '');

  await expect(page.getByText('We didn’t hear you')).toBeVisible();

  await recordSpeech(recordButton, 'es', FIRST_PHRASE);

  const score = page.getByRole('progressbar', { name: 'Pronunciation score' });
  await expect(score).toHaveAttribute('aria-valuenow', PASSING_SCORE);
  for (const word of FIRST_PHRASE.split(' ')) {
    const chip = page.getByTestId('word-scores').getByText(word, { exact: true }).locator('..');
    await expect(chip).toHaveCSS('background-color', GREEN);
  }
});

test('a stream that drops after the first highlight still yields the score', async ({
  page,
  signIn,
  t,
}) => {
  let socket: WebSocketRoute | undefined;
  await page.routeWebSocket('**/speech/stream', (route) => {
    route.connectToServer();
    socket = route;
  });
  await prioritizeFirstPhrase(await signIn());
  await openDrill(page, t);
  const durationMs = await setMicrophoneSpeech('es', FIRST_PHRASE);
  const upload = page.waitForResponse('**/speech/score');
  const disconnection = page
    .getByTestId('spoken-word')
    .first()
    .waitFor()
    .then(() => socket?.close());

  await holdRecordButton(
    page.getByRole('button', { name: 'Hold to speak' }),
    durationMs,
    () => disconnection,
  );

  expect((await upload).ok()).toBe(true);
  await expect(page.getByText('Passed')).toBeVisible();
});
