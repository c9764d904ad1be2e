import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { listRecords } from '@/database/records';
import { API_URL, apiMock, getRequestBodies } from '@testing/apiMock';
import { pressButton } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import {
  buildSpeechAttempt,
  completeScoring,
  createFakeMicrophone,
  emitSamples,
  emitSpeechMessage,
  getSpeechSocket,
  pressRecordButton,
  recordUtterance,
  releaseRecordButton,
} from '@testing/speech';

import { SpeakingDrillScreen } from '../SpeakingDrillScreen';

const TEXT = 'Una terraza.';
const ENTRY = {
  word: 'la terraza',
  translation: { en: 'terrace' },
  example: { text: 'Una **terraza**.', translation: {} },
};
const PHRASES = [
  { text: TEXT, translation: { en: 'A terrace.' }, glossary: { 'terraza.': ENTRY } },
  { text: 'Gracias.', translation: {}, glossary: {} },
];
const TIP = { sound: 'r', examples: ['perro'], advice: { en: 'Let your tongue flutter.' } };

async function renderDrill(...scores: number[]) {
  const { services, database } = await renderScreen(SpeakingDrillScreen);
  for (const score of scores) await completeScoring(services, buildSpeechAttempt(TEXT, score));
  const readRecords = (kind: 'activity' | 'card' | 'practicedWord') =>
    database.read((connection) => listRecords(connection, kind, 'ORDER BY id'));
  return { services, database, readRecords };
}

beforeEach(() => {
  // A pending request keeps the automatic playback from rendering in the middle of a test.
  apiMock.onPost('/speech/clips').reply(() => new Promise(noop));
  apiMock.onGet(/drills/).reply(200, PHRASES);
  apiMock.onPost('/speech/word-help').reply(200, { ipa: 'teˈraθa', tip: TIP });
});

it('plays the model phrase at once', async () => {
  await renderDrill();

  await waitFor(() =>
    expect(getRequestBodies('/speech/clips')).toMatchObject([{ text: TEXT, speed: 'normal' }]),
  );
});

it('plays the model phrase slowly on request', async () => {
  await renderDrill();

  await pressButton('Listen slowly');

  await waitFor(() =>
    expect(getRequestBodies('/speech/clips').at(-1)).toMatchObject({ text: TEXT, speed: 'slow' }),
  );
});

it('highlights the words that were spoken so far', async () => {
  await renderDrill();
  await pressRecordButton();
  const words = [
    { word: 'Una', isSpoken: true },
    { word: 'terraza.', isSpoken: false },
  ];

  await emitSpeechMessage({ type: 'partialScore', words });

  expect(screen.getByTestId('spoken-word')).toHaveTextContent('Una');
});

it('replays the model phrase and then the recording after a score', async () => {
  let resolveClipRequest: (response: [number, object]) => void = noop;
  apiMock
    .onPost('/speech/clips')
    .reply(() => new Promise((resolve) => (resolveClipRequest = resolve)));
  const { services } = await renderDrill(90);

  resolveClipRequest([200, { audioUrl: '/media/clip.mp3' }]);

  await waitFor(() => {
    const uris = jest.mocked(services.audioPlayer.playSound).mock.calls.map(([uri]) => uri);
    expect(uris).toEqual([`${API_URL}/media/clip.mp3`, `${API_URL}/media/attempt.mp3`]);
  });
});

it('shows a tip for the weakest word', async () => {
  await renderDrill(65);

  expect(await screen.findByText(/^terraza.*Let your tongue flutter/)).toBeOnTheScreen();
});

it('treats a recording under 0.5 s as silence', async () => {
  const { services } = await renderDrill();

  await pressRecordButton();
  await emitSamples(services, 0.4);
  await releaseRecordButton();

  expect(screen.getByText('We didn’t hear you')).toBeOnTheScreen();
});

it('keeps a recording that failed offline, and scores it when it is sent again', async () => {
  apiMock.onPost('/speech/score').networkErrorOnce();
  apiMock.onPost('/speech/score').reply(200, buildSpeechAttempt(TEXT, 90));
  await recordUtterance((await renderDrill()).services);
  await act(async () => getSpeechSocket().emitClose());

  await pressButton('Send again');

  expect(await screen.findByText('Nicely said!')).toBeOnTheScreen();
});

it.each([
  [[79], []],
  [[80], [{ type: 'drillPhrase', xp: 2 }]],
  [[85, 40, 95], [{ type: 'drillPhrase', xp: 2 }]],
])('for the scores %j records the activities %j', async (scores, expectedActivities) => {
  const { readRecords } = await renderDrill(...scores);

  expect(await readRecords('activity')).toMatchObject(expectedActivities);
});

it('awards the XP of a pass that could not be stored for the next pass', async () => {
  const { services, database, readRecords } = await renderDrill();
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk is full'));
  await completeScoring(services, buildSpeechAttempt(TEXT, 90));
  await screen.findByRole('status');

  await completeScoring(services, buildSpeechAttempt(TEXT, 85));

  expect(await readRecords('activity')).toMatchObject([{ type: 'drillPhrase', xp: 2 }]);
});

it('saves the latest score of each word', async () => {
  const { readRecords } = await renderDrill(90, 55);

  expect(await readRecords('practicedWord')).toMatchObject([
    { id: 'es:terraza', score: 55 },
    { id: 'es:una', score: 55 },
  ]);
});

it('summarizes the best attempt at each phrase', async () => {
  await renderDrill(90, 50);

  await pressButton('Next');
  await pressButton('Skip');

  expect(await screen.findByText('1/2')).toBeOnTheScreen();
  expect(screen.getByLabelText('90')).toBeOnTheScreen();
});

it('draws new phrases after the summary', async () => {
  await renderDrill();
  await pressButton('Skip');
  await pressButton('Skip');
  apiMock.onGet(/drills/).reply(200, [{ text: 'Adiós.', translation: {}, glossary: {} }]);

  await pressButton('More phrases');

  expect(await screen.findByText('Adiós.')).toBeOnTheScreen();
});

it('shows "Needs internet" offline', async () => {
  apiMock.onGet(/drills/).networkError();

  await renderDrill();

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
});

it('starts after the microphone was allowed in the system settings', async () => {
  const microphone = createFakeMicrophone('denied');
  const { services } = await renderScreen(SpeakingDrillScreen, { services: { microphone } });
  jest.mocked(services.systemSettings.openAppSettings).mockImplementation(async () => {
    focusManager.setFocused(false);
    jest.mocked(microphone.getPermission).mockResolvedValue('granted');
    focusManager.setFocused(true);
  });

  await pressButton('Open settings');

  expect(await screen.findByRole('button', { name: 'Hold to speak' })).toBeOnTheScreen();
});

describe('word help', () => {
  async function openWordHelp(word: RegExp) {
    const drill = await renderDrill(40);
    await pressButton(word);
    await screen.findByText('/teˈraθa/');
    return drill;
  }

  it('plays the word’s segment of the recording', async () => {
    const { services } = await openWordHelp(/^terraza/);

    await pressButton('Listen: You');

    expect(services.audioPlayer.playSound).toHaveBeenLastCalledWith(
      expect.stringContaining('attempt.mp3'),
      expect.objectContaining({ startSeconds: 0.94, endSeconds: 2.06 }),
    );
  });

  it('replaces the score of a word that is retried alone', async () => {
    const { services, readRecords } = await openWordHelp(/^terraza/);

    await completeScoring(services, buildSpeechAttempt('terraza', 93), 'Hold to say this word');

    expect(screen.getByText('93 of 100')).toBeOnTheScreen();
    expect(await readRecords('practicedWord')).toMatchObject([{ score: 93 }, { score: 40 }]);
  });

  it.each([
    [/^terraza/, { word: 'la terraza', translation: { en: 'terrace' } }],
    [/^Una/, { word: TEXT, translation: { en: 'A terrace.' } }],
  ])('saves %s as the card %j', async (word, expectedCard) => {
    const { readRecords } = await openWordHelp(word);

    await pressButton(/^Save/);

    await waitFor(async () => expect(await readRecords('card')).toMatchObject([expectedCard]));
  });
});
