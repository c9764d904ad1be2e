import { noop } from 'es-toolkit';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { holdRecordButton, recordSpeech, setMicrophoneSpeech } from '../support/microphone';
import { expirePremium } from '../support/premium';
import {
  createExchanges,
  getMessageInput,
  openScenarios,
  openTutor,
  sendMessage,
} from '../support/tutor';

const CAFE_TITLE = /café|кафе/i;
const LONG_MESSAGE = 'Me gusta mucho viajar en tren con mi familia.';

test('tutor chat', async ({ page, signIn, t, captureScreen }) => {
  await signIn();
  await openTutor(page, t);
  await pressButton(page, t('tutor.translate'));
  await captureScreen('tutor-01-opening');

  await sendMessage(page, t, 'Tengo un casa en Madrid.');
  await pressButton(page, t('tutor.correction.why'));
  await captureScreen('tutor-02-correction');

  await pressButton(page, t('tutor.correction.practice'));
  await recordSpeech(
    page.getByRole('dialog').getByRole('button', { name: t('speech.holdToSpeak') }),
    'es',
    'Tengo una casa en Madrid.',
  );
  await expect(page.getByText(t('speech.holdToRetry'))).toBeVisible();
  await captureScreen('tutor-03-pronunciation');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('tutor.phrases.title'));
  await page.getByLabel(t('tutor.phrases.label')).fill(t('tutor.phrases.placeholder'));
  await captureScreen('tutor-04-phrase-query');

  await pressButton(page, t('tutor.phrases.search'));
  await expect(page.getByText(t('tutor.phrases.insert')).first()).toBeVisible();
  await captureScreen('tutor-05-phrases');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('tutor.topics.open'));
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen('tutor-06-topics');

  await pressButton(page, t('tutor.restart.title'));
  await captureScreen('tutor-07-new-conversation');
});

test('tutor input', async ({ page, signIn, t, captureScreen }) => {
  await page.route('**/tutor/threads/current', noop);
  await page.route('**/tutor/messages', noop);
  await signIn({ isPremium: true });
  await openTutor(page, t);
  await captureScreen('tutor-08-loading');

  await page.unroute('**/tutor/threads/current');
  await page.reload();
  await openTutor(page, t);
  await holdRecordButton(
    page.getByRole('button', { name: t('speech.holdToSpeak') }),
    await setMicrophoneSpeech('es', 'Me llamo Ana.'),
    () => captureScreen('tutor-09-recording'),
  );
  await expect(page.getByTestId('microphone-processing')).toBeHidden();
  await getMessageInput(page, t).fill(LONG_MESSAGE);
  await captureScreen('tutor-10-typing');

  await pressButton(page, t('tutor.input.send'));
  await captureScreen('tutor-11-replying');
});

test('tutor failures and limit', async ({ page, context, signIn, t, captureScreen }) => {
  await page.routeWebSocket('**/speech/stream', (socket) => socket.close());
  await page.route('**/speech/transcriptions', (route) =>
    route.fulfill({ status: 503, json: { code: 'transcription_unavailable' } }),
  );
  await createExchanges(await signIn(), 9);
  await context.setOffline(true);
  await openTutor(page, t);
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await captureScreen('tutor-12-offline');

  await context.setOffline(false);
  await recordSpeech(page.getByRole('button', { name: t('speech.holdToSpeak') }), 'es', 'Hola');
  await expect(page.getByText(t('speech.transcriptionUnavailable'))).toBeVisible();
  await captureScreen('tutor-13-transcription-unavailable');

  await context.setOffline(true);
  await sendMessage(page, t, LONG_MESSAGE);
  await captureScreen('tutor-14-not-sent');

  await context.setOffline(false);
  await pressButton(page, t('common.tryAgain'));
  await expect(getMessageInput(page, t)).toBeHidden();
  await captureScreen('tutor-15-limit');
});

test('scenarios', async ({ page, context, signIn, t, captureScreen }) => {
  await signIn({ isPremium: true });
  await openScenarios(page, t);
  const cafeButton = page.getByRole('button', { name: CAFE_TITLE });
  await expect(cafeButton).toBeVisible();
  await captureScreen('scenario-01-list');

  await page.getByRole('button').last().scrollIntoViewIfNeeded();
  await captureScreen('scenario-02-list-end');

  await cafeButton.click();
  await captureScreen('scenario-03-intro');

  await context.setOffline(true);
  await pressButton(page, t('tutor.scenario.start'));
  await captureScreen('scenario-04-offline');

  await context.setOffline(false);
  await pressButton(page, t('common.tryAgain'));
  await sendMessage(page, t, 'Buenos días. Una café con leche, por favor.');
  await pressButton(page, t('tutor.scenario.hint'));
  await captureScreen('scenario-05-hint');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();

  await holdRecordButton(
    page.getByRole('button', { name: t('speech.holdToSpeak') }),
    await setMicrophoneSpeech('es', '¿Qué tartas tienen?'),
    () => captureScreen('scenario-06-recording'),
  );
  await expect(
    page.getByText(t('tutor.scenario.progress', { completed: 3, total: 4 })),
  ).toBeVisible();
  await sendMessage(page, t, 'Tengo un perro.');
  await getMessageInput(page, t).focus();
  await captureScreen('scenario-07-suggestions');

  await pressButton(page, t('common.close'));
  await captureScreen('scenario-08-leave');

  await pressButton(page, t('common.cancel'));
  await sendMessage(page, t, 'La cuenta, por favor.');
  await captureScreen('scenario-09-complete');

  await pressButton(page, t('tutor.scenario.showSummary'));
  await captureScreen('scenario-10-summary');

  await pressButton(page, t('common.done'));
  await expirePremium(page);
  await expect(page.getByText(t('common.seePremium'))).toBeVisible();
  await captureScreen('scenario-11-locked');
});
