import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { listRecords } from '@/database/records';
import { storeEnrollment, useAccountStore } from '@/stores/account';
import { API_URL, apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { buildEnrollment, buildEntitlement } from '@testing/builders';
import { pressLabel, pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import {
  completeTranscription,
  emitSpeechMessage,
  pressRecordButton,
  recordUtterance,
} from '@testing/speech';
import {
  buildMessage,
  buildUsage,
  CORRECTION,
  mockMessages,
  mockReply,
  REPLY_TEXT,
  sendMessage,
  THREAD_ID,
  typeMessage,
} from '@testing/tutor';

import { TutorScreen } from '../TutorScreen';

const OPENING = buildMessage({ suggestions: [{ text: 'Vivo en Lima.', translation: null }] });

function mockOtherThread(text: string) {
  apiMock.onPost('/tutor/threads/current').reply(200, { id: 'thread-2' });
  mockMessages([buildMessage({ text })], 'thread-2');
}

async function restartOffline() {
  const { user, enrollments } = useAccountStore.getState();
  await screen.unmountAsync();
  queryClient.clear();
  apiMock.reset();
  apiMock.onAny().networkError();
  await renderScreen(TutorScreen, { user: { id: user?.id }, enrollment: enrollments[0] });
}

beforeEach(() => {
  apiMock.onPost('/tutor/threads/current').reply(200, { id: THREAD_ID });
  apiMock.onGet('/tutor/usage').reply(200, buildUsage(7));
  mockMessages([OPENING]);
  mockReply();
});

describe('conversation', () => {
  it('speaks the reply', async () => {
    const { services } = await renderScreen(TutorScreen);

    await sendMessage('En Lima');

    await screen.findByText(REPLY_TEXT);
    expect(services.audioPlayer.playSound).toHaveBeenCalledWith(
      `${API_URL}/audio/2.mp3`,
      expect.anything(),
    );
  });

  it('records an activity with the ID of the reply', async () => {
    const { database } = await renderScreen(TutorScreen);

    await sendMessage('En Lima');

    await screen.findByText(REPLY_TEXT);
    const activities = await database.read((connection) => listRecords(connection, 'activity'));
    expect(activities).toMatchObject([{ id: 'message-2', type: 'tutorExchange', xp: 2 }]);
  });

  it('retries a failed message with the same ID and text', async () => {
    apiMock.onPost('/tutor/messages').networkError();
    await renderScreen(TutorScreen);
    await sendMessage('En Lima');
    await screen.findByDisplayValue('En Lima');
    mockReply();

    await pressLabel('Try again');

    await screen.findByText(REPLY_TEXT);
    const [firstBody, secondBody] = getRequestBodies('/tutor/messages');
    expect(secondBody).toEqual(firstBody);
  });

  it('puts a suggested answer in the input', async () => {
    await renderScreen(TutorScreen);

    await pressTexts('Vivo en Lima.');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Vivo en Lima.');
  });

  it('saves a correction as a card', async () => {
    mockReply({ correction: CORRECTION });
    const { database } = await renderScreen(TutorScreen);
    await sendMessage(CORRECTION.original);

    await pressTexts('Why?', 'Save as card');

    await screen.findByText('Saved as card');
    const cards = await database.read((connection) => listRecords(connection, 'card'));
    expect(cards).toMatchObject([
      { word: CORRECTION.fixed, translation: { en: CORRECTION.reason } },
    ]);
  });

  it('shows the thread of a newly active course', async () => {
    await renderScreen(TutorScreen);
    await screen.findByText(OPENING.text);
    mockOtherThread('Wo wohnst du?');

    await act(async () => storeEnrollment(buildEnrollment({ targetLang: 'de' })));

    await screen.findByText('Wo wohnst du?');
    expect(screen.queryByText(OPENING.text)).toBeNull();
  });

  it('restores the thread and the draft after an offline restart', async () => {
    await renderScreen(TutorScreen);
    await typeMessage('Vivo en');

    await restartOffline();

    expect(await screen.findByText(OPENING.text)).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('Vivo en')).toBeOnTheScreen();
  });
});

describe('an exchange that is stored but whose response is lost', () => {
  beforeEach(() => {
    apiMock.onPost('/tutor/messages').reply(({ data }) => {
      const { id, text } = JSON.parse(data);
      mockMessages([
        OPENING,
        buildMessage({ position: 1, role: 'user', id, text }),
        buildMessage({ position: 2, text: REPLY_TEXT }),
      ]);
      return [502];
    });
  });

  it('appears in the thread without a second request', async () => {
    await renderScreen(TutorScreen);

    await sendMessage('En Lima');

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(getRequestBodies('/tutor/messages')).toHaveLength(1);
  });

  it('leaves nothing to send again', async () => {
    await renderScreen(TutorScreen);

    await sendMessage('En Lima');

    await screen.findByText(REPLY_TEXT);
    await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
  });

  it('is recorded as an activity', async () => {
    const { database } = await renderScreen(TutorScreen);

    await sendMessage('En Lima');

    await waitFor(async () => {
      const activities = await database.read((connection) => listRecords(connection, 'activity'));
      expect(activities).toMatchObject([{ id: 'message-2', type: 'tutorExchange' }]);
    });
  });
});

describe('quick actions', () => {
  it('adds the opening of a selected topic', async () => {
    const topicOpening = buildMessage({ position: 1, text: '¿Qué comes?' });
    apiMock.onGet('/tutor/topics').reply(200, [{ id: 'food', title: { en: 'Food' } }]);
    apiMock.onPost(`/tutor/threads/${THREAD_ID}/topic`).reply(200, topicOpening);
    await renderScreen(TutorScreen);

    await pressTexts('Topics', 'Food');

    expect(await screen.findByText(topicOpening.text)).toBeOnTheScreen();
  });

  it('replaces the thread with a new conversation', async () => {
    apiMock.onPost('/tutor/threads').reply(200);
    await renderScreen(TutorScreen);
    await pressTexts('Topics', 'New conversation');
    mockOtherThread('¿Qué comes?');

    await pressTexts('Start over');

    await screen.findByText('¿Qué comes?');
    expect(screen.queryByText(OPENING.text)).toBeNull();
  });

  it('appends a suggested phrase to the draft', async () => {
    const example = { text: 'Vivo en el campo.', translation: null };
    const phrases = [{ text: 'el campo', meaning: 'countryside', example, audioUrl: '/a.mp3' }];
    apiMock.onPost('/tutor/phrases').reply(200, { isMatch: false, phrases });
    await renderScreen(TutorScreen);
    await typeMessage('Vivo en');
    await pressTexts('How do I say…');
    await fireEventAsync.changeText(screen.getByLabelText(/word or phrase/), 'countryside');
    await pressLabel('Look it up');

    await pressTexts('Use in my message');

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Vivo en el campo');
  });
});

describe('voice input', () => {
  it('shows the partial transcript while recording', async () => {
    await renderScreen(TutorScreen);
    await pressRecordButton();

    await emitSpeechMessage({ type: 'partialTranscript', transcript: 'tengo un' });

    expect(screen.getByText('tengo un…')).toBeOnTheScreen();
  });

  it.each([
    { editedText: undefined, expectedBody: { text: 'en lima', isSpoken: true } },
    { editedText: 'en León', expectedBody: { text: 'en León', isSpoken: false } },
  ])('sends a transcript as $expectedBody', async ({ editedText, expectedBody }) => {
    const { services } = await renderScreen(TutorScreen);
    await completeTranscription(services, 'en lima');
    if (editedText) await typeMessage(editedText);

    await pressLabel('Send');

    await screen.findByText(REPLY_TEXT);
    expect(getRequestBodies('/tutor/messages')).toMatchObject([expectedBody]);
  });

  it('shows transcription_unavailable until the learner types', async () => {
    const { services } = await renderScreen(TutorScreen);
    await recordUtterance(services);
    await emitSpeechMessage({
      type: 'error',
      error: buildErrorResponse('transcription_unavailable'),
    });
    await screen.findByText(/Please type instead/);

    await typeMessage('En');

    expect(screen.queryByText(/Please type instead/)).toBeNull();
  });
});

describe('daily limit', () => {
  it('locks the input after daily_limit_exceeded', async () => {
    apiMock.onPost('/tutor/messages').reply(429, buildErrorResponse('daily_limit_exceeded'));
    await renderScreen(TutorScreen);
    await screen.findByText('7 of 10 left today');
    apiMock.onGet('/tutor/usage').reply(200, buildUsage(0));

    await sendMessage('En Lima');

    await screen.findByText('More messages in 3 h 20 min');
    expect(screen.queryByLabelText('Your message')).toBeNull();
  });

  it('unlocks at once after a purchase', async () => {
    apiMock.onGet('/tutor/usage').reply(200, buildUsage(0));
    await renderScreen(TutorScreen);
    await screen.findByText('Get unlimited messages');

    await act(async () =>
      useAccountStore.setState({ entitlement: buildEntitlement({ tier: 'trial' }) }),
    );

    expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
  });

  it('unlocks at resetsAt', async () => {
    apiMock.onGet('/tutor/usage').reply(200, buildUsage(0, 0));
    await renderScreen(TutorScreen);
    await screen.findByText('Get unlimited messages');

    apiMock.onGet('/tutor/usage').reply(200, buildUsage(10));

    expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
  });
});
