import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { waitForAbort } from '@/services/abortSignal';
import type { SoundOptions } from '@/services/audioPlayer';
import { API_URL, apiMock, getRequestBodies } from '@testing/apiMock';
import { installTestPack } from '@testing/downloads';
import { pressButton } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { mockSpeechClips } from '@testing/speech';

import { ClipPlayer } from '../ClipPlayer';
import { SpeakButton } from '../SpeakButton';

const playSound = jest.fn((_: string, { signal }: SoundOptions) => waitForAbort(signal));
const WITH_ENDLESS_SOUNDS = { services: { audioPlayer: { playSound } } };

beforeEach(() => jest.clearAllMocks());

afterEach(() => act(() => onlineManager.setOnline(true)));

it('requests a clip without emphasis markers', async () => {
  mockSpeechClips();

  await renderScreen(
    () => <SpeakButton source={{ text: '**hola**' }} autoPlay />,
    WITH_ENDLESS_SOUNDS,
  );
  await screen.findByRole('button', { name: 'Stop' });

  expect(getRequestBodies('/speech/clips')).toMatchObject([{ text: 'hola', targetLang: 'es' }]);
});

describe('a downloaded clip', () => {
  const CLIP = {
    text: 'hola',
    voice: 'female' as const,
    path: 'hola.mp3',
    durationSeconds: 1,
    levels: [],
  };

  function renderSlowButton() {
    return renderScreen(() => <SpeakButton source={{ text: 'hola', speed: 'slow' }} />, {
      ...WITH_ENDLESS_SOUNDS,
      seedDatabase: (connection) => installTestPack(connection, { clips: [CLIP] }),
    });
  }

  it('is slowed down by the player', async () => {
    const { services } = await renderSlowButton();
    await services.files.writeBase64(CLIP.path, '');

    await pressButton('Listen slowly');

    expect(playSound.mock.calls).toMatchObject([['file:///hola.mp3', { rate: 0.75 }]]);
  });

  it('is played from the API when its file is missing', async () => {
    mockSpeechClips();
    await renderSlowButton();

    await pressButton('Listen slowly');
    await screen.findByRole('button', { name: 'Stop' });

    expect(playSound.mock.lastCall?.[0]).toBe(`${API_URL}/media/clip.mp3`);
  });
});

it('reports that a clip needs internet', async () => {
  apiMock.onPost('/speech/clips').networkError();
  await renderScreen(() => <SpeakButton source={{ text: 'hola' }} />);

  await pressButton('Listen');

  expect(await screen.findByText(/Needs internet/)).toBeOnTheScreen();
});

it('marks a clip that is not downloaded while offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen(() => <SpeakButton source={{ text: 'hola' }} />);

  expect(await screen.findByHintText(/^Needs internet/)).toBeOnTheScreen();
});

it('pauses a dialogue that the system interrupts', async () => {
  const lines = [{ audioUrl: '/1' }, { audioUrl: '/2' }];
  await renderScreen(() => <ClipPlayer source={lines} />, WITH_ENDLESS_SOUNDS);
  await pressButton('Play');

  await act(async () => playSound.mock.lastCall?.[1].onInterruption());

  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  expect(playSound).toHaveBeenCalledTimes(1);
});

it('plays the lines of a dialogue in order', async () => {
  const lines = [{ audioUrl: '/1' }, { audioUrl: '/2' }];
  const onEnd = jest.fn();

  const { services } = await renderScreen(() => (
    <ClipPlayer source={lines} autoPlay onEnd={onEnd} />
  ));
  await waitFor(() => expect(onEnd).toHaveBeenCalled());

  const uris = jest.mocked(services.audioPlayer.playSound).mock.calls.map(([uri]) => uri);
  expect(uris).toEqual([`${API_URL}/1`, `${API_URL}/2`]);
});

it('resumes a clip where it was paused', async () => {
  await renderScreen(() => <ClipPlayer source={{ audioUrl: '/1' }} />, WITH_ENDLESS_SOUNDS);
  await pressButton('Play');
  act(() => playSound.mock.lastCall?.[1].onPosition(1.5));

  await pressButton('Pause');
  await pressButton('Play');

  expect(playSound.mock.lastCall?.[1].startSeconds).toBe(1.5);
});

it('stops a sound when another starts', async () => {
  const ButtonsScreen = () =>
    ['/1', '/2'].map((url) => <SpeakButton key={url} label={url} source={{ audioUrl: url }} />);
  await renderScreen(ButtonsScreen, WITH_ENDLESS_SOUNDS);

  await pressButton('/1');
  await pressButton('/2');

  expect(playSound.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true, false]);
});
