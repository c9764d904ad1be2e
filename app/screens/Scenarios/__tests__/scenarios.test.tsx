import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { ScenarioRead } from '@/api/generated';
import { listRecords } from '@/database/records';
import { apiMock } from '@testing/apiMock';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { completeTranscription, getStartMessage, pressRecordButton } from '@testing/speech';
import {
  buildMessage,
  CORRECTION,
  mockMessages,
  mockReply,
  sendMessage,
  THREAD_ID,
} from '@testing/tutor';

import { ScenarioScreen } from '../ScenarioScreen';
import { ScenariosScreen } from '../ScenariosScreen';

const CAFE: ScenarioRead = {
  id: 'cafe',
  targetLang: 'es',
  level: 'A1',
  learningGoal: 'travel',
  title: { en: 'At the café' },
  description: { en: 'Order a drink and pay.' },
  backdrop: 'storefront',
  pictures: ['teapot', 'shortcake'],
  goals: [
    { id: 'order', title: { en: 'Order a drink' }, hints: [{ text: 'Un té.', translation: null }] },
    { id: 'pay', title: { en: 'Pay' }, hints: [{ text: 'La cuenta.', translation: null }] },
  ],
  expectedPhrases: ['Un té.', 'La cuenta.'],
};
const INTERVIEW: ScenarioRead = { ...CAFE, id: 'interview', level: 'B1', learningGoal: 'work' };
const FINAL_REPLY = { completedGoalIds: ['order', 'pay'], isScenarioComplete: true };

async function startCafe() {
  const rendered = await renderScreen(ScenarioScreen, { params: { scenarioId: 'cafe' } });
  await pressTexts('Start the role-play');

  return rendered;
}

beforeEach(() => {
  apiMock.onGet('/scenarios?targetLang=es').reply(200, [CAFE, INTERVIEW]);
  apiMock.onPost('/tutor/threads').reply(200, { id: THREAD_ID });
  // Without audio, no automatic playback renders in the middle of a test.
  mockMessages([buildMessage({ audioUrl: null })]);
});

describe('list', () => {
  it('puts the goal of the enrollment before the levels', async () => {
    await renderScreen(ScenariosScreen, {
      entitlement: { tier: 'premium' },
      enrollment: { goal: 'work' },
    });

    const headings = await screen.findAllByRole('heading', { name: /goal|Level/ });

    expect(headings.map(({ children }) => children.join(''))).toEqual([
      'For your goal · Work',
      'Level A1',
    ]);
  });

  it('links a free user to the Paywall', async () => {
    const { navigationActions } = await renderScreen(ScenariosScreen);

    await pressTexts('See Premium');

    expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
  });
});

describe('role-play', () => {
  it('passes expectedPhrases to the recognizer', async () => {
    await startCafe();

    await pressRecordButton();

    expect(getStartMessage()).toMatchObject({ expectedPhrases: CAFE.expectedPhrases });
  });

  it('checks the goal that a spoken answer completes', async () => {
    mockReply({ completedGoalIds: ['pay'] });
    const { services } = await startCafe();
    // The window under Jest is short, so the goal list starts collapsed.
    await pressTexts('Your goals');

    await completeTranscription(services, 'La cuenta.');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent('Pay');
  });

  it('keeps a spoken answer that was not delivered', async () => {
    apiMock.onPost('/tutor/messages').networkError();
    const { services } = await startCafe();

    await completeTranscription(services, 'La cuenta.');

    expect(await screen.findByDisplayValue('La cuenta.')).toBeOnTheScreen();
  });

  it('shows an exchange whose response was lost together with the next reply', async () => {
    await startCafe();
    await screen.findByLabelText('Your message');
    mockMessages(range(5).map((position) => buildMessage({ position, text: `Turn ${position}` })));
    mockReply({ position: 4 });

    await sendMessage('Un té.');

    expect(await screen.findByText('Turn 2')).toBeOnTheScreen();
  });

  it('shows the hints of the first open goal', async () => {
    mockReply({ completedGoalIds: ['order'] });
    await startCafe();
    await sendMessage('Un café.');
    await screen.findByText('1 of 2');

    await pressTexts('Hint');

    expect(await screen.findByText('La cuenta.')).toBeOnTheScreen();
  });

  it('records an activity with the ID of the thread before the summary opens', async () => {
    mockReply(FINAL_REPLY);
    const { database } = await startCafe();

    await sendMessage('Un té y la cuenta.');

    await screen.findByText('See how you did');
    const activities = await database.read((connection) => listRecords(connection, 'activity'));
    expect(activities).toMatchObject([
      { id: THREAD_ID, type: 'scenario', subjectId: 'cafe', xp: 20 },
    ]);
  });

  it('explains the corrections in the summary', async () => {
    mockReply({ ...FINAL_REPLY, correction: CORRECTION });
    await startCafe();
    await sendMessage(CORRECTION.original);

    await pressTexts('See how you did', 'Why?');

    expect(screen.getByText('Casa is feminine.')).toBeOnTheScreen();
  });
});
