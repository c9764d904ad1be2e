import { screen, waitFor } from '@testing-library/react-native';

import type { PlacementAttemptRead } from '@/api/generated';
import { useAccountStore } from '@/stores/account';
import { apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { buildEnrollment } from '@testing/builders';
import { buildModule } from '@testing/downloads';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { buildSpeechAttempt, completeScoring, createFakeMicrophone } from '@testing/speech';

import { PlacementScreen } from '../PlacementScreen';

const ATTEMPTS_PATH = '/placement/attempts';
const ANSWERS_PATH = `${ATTEMPTS_PATH}/attempt/answers`;

function buildAttempt(step: PlacementAttemptRead['step']): PlacementAttemptRead {
  return { id: 'attempt', answeredCount: 29, itemCount: 30, step };
}

const questionAttempt = buildAttempt({
  type: 'question',
  itemId: 'question',
  skill: 'grammar',
  prompt: 'Yo ___ Ana.',
  options: ['soy', 'eres'],
  clip: null,
});
const sentenceAttempt = buildAttempt({ type: 'sentence', itemId: 'sentence', text: 'Vivo aquí.' });
const finishedAttempt = buildAttempt({
  type: 'result',
  level: 'B2',
  skillLevels: [{ skill: 'grammar', level: 'C1' }],
  pronunciationScore: null,
  startModule: buildModule({ level: 'B2' }),
});

beforeEach(() => {
  apiMock.onPost(ATTEMPTS_PATH).reply(200, questionAttempt);
  apiMock.onPost(ANSWERS_PATH).reply(200, finishedAttempt);
});

it('stores the level of the result', async () => {
  await renderScreen(PlacementScreen, { enrollment: { placementDone: false } });

  await pressTexts('soy', 'Next');
  await screen.findByText('B2 module 1');

  expect(useAccountStore.getState().enrollments).toMatchObject([
    { level: 'B2', placementDone: true },
  ]);
});

it('sends no option for "I don’t know", even when one is selected', async () => {
  await renderScreen(PlacementScreen);

  await pressTexts('soy', 'I don’t know');

  expect(getRequestBodies(ANSWERS_PATH)).toEqual([{ itemId: 'question', option: null }]);
});

it('keeps the selection when the answer cannot be sent', async () => {
  apiMock.onPost(ANSWERS_PATH).networkError();
  await renderScreen(PlacementScreen);

  await pressTexts('soy', 'Next');
  await screen.findByText(/Needs internet/);

  expect(screen.getByRole('radio', { name: 'soy' })).toBeChecked();
});

it('opens the current attempt when another device replaced this one', async () => {
  apiMock.onPost(ANSWERS_PATH).reply(404, buildErrorResponse('not_found'));
  await renderScreen(PlacementScreen);

  await pressTexts('I don’t know');

  await waitFor(() => expect(getRequestBodies(ATTEMPTS_PATH)).toHaveLength(2));
});

it('leaves the screen after skipping', async () => {
  apiMock.onPost('/placement/skip').reply(200, buildEnrollment());
  const { navigationActions } = await renderScreen(PlacementScreen);

  await pressTexts('Skip', 'Continue at A1');

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
});

describe('the spoken sentence', () => {
  beforeEach(() => void apiMock.onPost(ATTEMPTS_PATH).reply(200, sentenceAttempt));

  it('is answered with the ID of the scored recording', async () => {
    const speechAttempt = buildSpeechAttempt('Vivo aquí.', 90);
    const { services } = await renderScreen(PlacementScreen);
    await screen.findByText('Vivo aquí.');

    await completeScoring(services, speechAttempt);
    await screen.findByText('Start learning');

    expect(getRequestBodies(ANSWERS_PATH)).toEqual([
      { itemId: 'sentence', speechAttemptId: speechAttempt.id },
    ]);
  });

  it('is replaced by a question when the microphone is denied', async () => {
    apiMock.onDelete(`${ATTEMPTS_PATH}/attempt/sentence`).reply(200, questionAttempt);

    await renderScreen(PlacementScreen, {
      services: { microphone: createFakeMicrophone('denied') },
    });

    expect(await screen.findByRole('radio', { name: 'soy' })).toBeOnTheScreen();
  });
});
