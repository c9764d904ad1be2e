import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { holdRecordButton, recordSpeech, setMicrophoneSpeech } from '../support/microphone';
import {
  createExchanges,
  getMessageInput,
  openScenarios,
  openTutor,
  sendMessage,
} from '../support/tutor';

const CAFE_TITLE = /café|кафе/i;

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
  await pressButton(page, t('tutor.phrases.search'));
  await expect(page.getByText(t('tutor.phrases.insert')).first()).toBeVisible();
  await captureScreen('tutor-04-phrases');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('tutor.topics.open'));
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen('tutor-05-topics');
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
  await captureScreen('tutor-06-offline');

  await context.setOffline(false);
  await recordSpeech(page.getByRole('button', { name: t('speech.holdToSpeak') }), 'es', 'Hola');
  await expect(page.getByText(t('speech.transcriptionUnavailable'))).toBeVisible();
  await captureScreen('tutor-07-transcription-unavailable');

  await context.setOffline(true);
  await sendMessage(page, t, 'Me gusta mucho viajar en tren con mi familia.');
  await captureScreen('tutor-08-not-sent');

  await context.setOffline(false);
  await pressButton(page, t('common.tryAgain'));
  await expect(getMessageInput(page, t)).not.toBeEditable();
  await captureScreen('tutor-09-limit');
});

test('scenarios', async ({ page, context, signIn, t, captureScreen }) => {
  await signIn({ isPremium: true });
  await openScenarios(page, t);
  const cafeButton = page.getByRole('button', { name: CAFE_TITLE });
  await expect(cafeButton).toBeVisible();
  await captureScreen('scenario-1-list');

  await cafeButton.click();
  await captureScreen('scenario-2-intro');

  await context.setOffline(true);
  await pressButton(page, t('tutor.scenario.start'));
  await captureScreen('scenario-3-offline');

  await context.setOffline(false);
  await pressButton(page, t('common.tryAgain'));
  await sendMessage(page, t, 'Buenos días. Una café con leche, por favor.');
  await pressButton(page, t('tutor.scenario.hint'));
  await captureScreen('scenario-4-hint');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();

  await holdRecordButton(
    page.getByRole('button', { name: t('speech.holdToSpeak') }),
    await setMicrophoneSpeech('es', '¿Qué tartas tienen?'),
    () => captureScreen('scenario-5-recording'),
  );
  await expect(
    page.getByText(t('tutor.scenario.progress', { completed: 3, total: 4 })),
  ).toBeVisible();
  await sendMessage(page, t, 'La cuenta, por favor.');
  await captureScreen('scenario-6-complete');

  await pressButton(page, t('tutor.scenario.showSummary'));
  await captureScreen('scenario-7-summary');
});
