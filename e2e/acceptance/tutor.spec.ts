import { getApiUrl } from '../support/api';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/lessons';
import { recordSpeech } from '../support/microphone';
import {
  createExchanges,
  getMessageInput,
  openScenarios,
  openTutor,
  sendMessage,
} from '../support/tutor';

const CAFE_TURNS = [
  { goal: 'Greet the server', utterance: 'Buenos días.' },
  { goal: 'Order a drink', utterance: 'Un café con leche, por favor.' },
  { goal: 'Ask what cakes they have', utterance: '¿Qué tartas tienen?' },
  { goal: 'Ask for the bill', utterance: 'La cuenta, por favor.' },
];

test('acceptance check 3: the eleventh message of a free user waits for the next day', async ({
  page,
  signIn,
  t,
}) => {
  const learner = await signIn();
  await createExchanges(learner, 9);
  await openTutor(page, t);
  await sendMessage(page, t, 'Vivo en Madrid.');

  await expect(page.getByText(/More messages in/)).toBeVisible();
  await expect(getMessageInput(page, t)).toBeHidden();
  await pressButton(page, 'Get unlimited messages');
  await expect(page.getByRole('button', { name: 'Start my 7-day free trial' })).toBeVisible();

  const headers = { Authorization: `Bearer ${learner.token}` };
  await learner.client.post({ url: '/dev/tutor/previous-day', headers });
  await page.reload();
  await openTutor(page, t);
  await expect(page.getByText('10 of 10 left today')).toBeVisible();
  await sendMessage(page, t, 'Buenos días.');

  await expect(page.getByText('9 of 10 left today')).toBeVisible();
});

test('a message is stored and counted once when the API stops before it responds', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  await openTutor(page, t);
  await expect(page.getByText('10 of 10 left today')).toBeVisible();
  await expect(getMessageInput(page, t)).toBeVisible();
  await page.route(`${getApiUrl()}/tutor/**`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  const failedRefresh = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/threads/current'),
  );
  await sendMessage(page, t, 'Tengo 47 años.');
  await failedRefresh;
  await page.unrouteAll({ behavior: 'wait' });

  await pressButton(page, 'Try again');

  await expect(page.getByText('9 of 10 left today')).toBeVisible();
  await expect(page.getByTestId('message-list').getByText('Tengo 47 años.')).toHaveCount(1);
});

test('a long thread opens at its newest message and pages back', async ({ page, signIn, t }) => {
  await createExchanges(await signIn({ isPremium: true }), 20);
  await openTutor(page, t);
  await expect(page.getByText('Tengo 39 años.')).toBeInViewport();

  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Tengo 20 años.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test('the café scenario is completed by voice', async ({ page, signIn, t }) => {
  await signIn({ isPremium: true });
  await openScenarios(page, t);
  await page.getByRole('button', { name: 'At the café' }).click();
  await pressButton(page, 'Start the role-play');

  for (const { goal, utterance } of CAFE_TURNS) {
    await recordSpeech(page.getByRole('button', { name: 'Hold to speak' }), 'es', utterance);
    await expect(page.getByRole('checkbox', { name: goal })).toBeChecked();
  }
  await pressButton(page, 'See how you did');

  await expect(page.getByText('+20')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'At the café' })).toContainText('Completed');
});
