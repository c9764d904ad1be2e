import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { Text } from '@/design-system';
import { useLiveTranscript } from '@/hooks/speech/useLiveTranscript';
import { useRecorder } from '@/hooks/speech/useRecorder';
import { waitForAbort } from '@/services/abortSignal';
import type { SoundOptions } from '@/services/audioPlayer';
import { API_URL, apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { installTestPack } from '@testing/downloads';
import { pressButton } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import {
  buildSpeechAttempt,
  completeScoring,
  createFakeMicrophone,
  emitSamples,
  emitSpeechMessage,
  mockSpeechClips,
  pressRecordButton,
  recordUtterance,
} from '@testing/speech';

import { ClipPlayer } from '../ClipPlayer';
import { PronunciationSheet } from '../PronunciationSheet';
import { RecorderBar } from '../RecorderBar';
import { RecordingError } from '../RecordingError';
import { SpeakButton } from '../SpeakButton';

const onFinish = jest.fn();
const playSound = jest.fn((_: string, { signal }: SoundOptions) => waitForAbort(signal));
const WITH_ENDLESS_SOUNDS = { services: { audioPlayer: { playSound } } };

beforeEach(() => jest.clearAllMocks());

afterEach(() => act(() => onlineManager.setOnline(true)));

describe('playback', () => {
  it('requests a clip without emphasis markers', async () => {
    mockSpeechClips();

    await renderScreen(
      () => <SpeakButton source={{ text: '**hola**' }} autoPlay />,
      WITH_ENDLESS_SOUNDS,
    );
    await screen.findByRole('button', { name: 'Stop' });

    expect(getRequestBodies('/speech/clips')).toMatchObject([{ text: 'hola', targetLang: 'es' }]);
  });

  it('plays a downloaded clip slowly without a request', async () => {
    const clip = {
      text: 'hola',
      voice: 'female' as const,
      path: 'hola.mp3',
      durationSeconds: 1,
      levels: [],
    };
    await renderScreen(() => <SpeakButton source={{ text: 'hola', speed: 'slow' }} />, {
      ...WITH_ENDLESS_SOUNDS,
      seedDatabase: (connection) => installTestPack(connection, { clips: [clip] }),
    });

    await pressButton('Listen slowly');

    expect(playSound.mock.calls).toMatchObject([['file:///hola.mp3', { rate: 0.75 }]]);
    expect(apiMock.history).toHaveLength(0);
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

    const { services } = await renderScreen(() => (
      <ClipPlayer source={lines} autoPlay onEnd={onFinish} />
    ));
    await waitFor(() => expect(onFinish).toHaveBeenCalled());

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
});

describe('recording', () => {
  function RecorderScreen() {
    return (
      <>
        <SpeakButton source={{ audioUrl: '/1' }} />
        <RecorderBar recorder={useRecorder({ maxDurationSeconds: 3, onFinish })} />
      </>
    );
  }

  async function startRecording() {
    const { services } = await renderScreen(RecorderScreen, WITH_ENDLESS_SOUNDS);
    await pressRecordButton();
    return services;
  }

  it('shows that the microphone is not ready until audio arrives', async () => {
    const services = await startRecording();
    expect(screen.getByText('One moment…')).toBeOnTheScreen();

    await emitSamples(services, 2);

    expect(screen.getByText('0:02')).toBeOnTheScreen();
  });

  it('includes the buffer that arrives just after the release', async () => {
    const services = await startRecording();
    await emitSamples(services, 1);

    fireEvent(screen.getByLabelText('Hold to speak'), 'responderRelease');
    await emitSamples(services, 0.1);

    await waitFor(() => expect(onFinish.mock.lastCall[0]).toHaveLength(17_600));
  });

  it('finishes at once when released after a silence', async () => {
    await emitSamples(await startRecording(), 1, 0);

    fireEvent(screen.getByLabelText('Hold to speak'), 'responderRelease');

    expect(onFinish.mock.lastCall[0]).toHaveLength(16_000);
  });

  it('finishes at exactly maxDurationSeconds', async () => {
    await emitSamples(await startRecording(), 4);

    expect(onFinish.mock.lastCall[0]).toHaveLength(48_000);
  });

  it('starts and stops on the taps of a screen reader', async () => {
    const { services } = await renderScreen(RecorderScreen);
    const button = await screen.findByRole('button', { name: 'Hold to speak' });

    await fireEventAsync(button, 'accessibilityTap');
    await emitSamples(services);
    await fireEventAsync(button, 'accessibilityTap');

    expect(onFinish.mock.lastCall[0]).toHaveLength(16_000);
  });

  it.each<[AppStateStatus, number]>([
    ['inactive', 0],
    ['background', 1],
  ])('in the app state %s finishes %d times', async (state, expectedCount) => {
    await startRecording();

    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
    });

    expect(onFinish).toHaveBeenCalledTimes(expectedCount);
  });

  it('closes the microphone on unmount', async () => {
    const { microphone } = await startRecording();

    await screen.unmountAsync();

    expect(jest.mocked(microphone.captureAudio).mock.lastCall?.[1].aborted).toBe(true);
  });

  it('stops a sound that is playing', async () => {
    await renderScreen(RecorderScreen, WITH_ENDLESS_SOUNDS);
    await pressButton('Listen');

    await pressRecordButton();

    expect(playSound.mock.lastCall?.[1].signal.aborted).toBe(true);
  });

  it('prevents playback', async () => {
    await startRecording();

    await pressButton('Listen');

    expect(playSound).not.toHaveBeenCalled();
  });

  it('reports a microphone that cannot start', async () => {
    const { services } = await renderScreen(RecorderScreen);
    jest.mocked(services.microphone.captureAudio).mockRejectedValue(new Error('busy'));

    await pressRecordButton();

    expect(await screen.findByText(/microphone isn’t available/)).toBeOnTheScreen();
  });

  it('opens the explainer when the permission is denied', async () => {
    await renderScreen(RecorderScreen, {
      services: { microphone: createFakeMicrophone('denied') },
    });

    await pressRecordButton();

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('recognition', () => {
  function TranscriptScreen() {
    const { recorder, partialTranscript, error } = useLiveTranscript({ onTranscript: onFinish });
    return (
      <>
        <Text>{partialTranscript}</Text>
        <RecordingError error={error} />
        <RecorderBar recorder={recorder} />
      </>
    );
  }

  async function transcribeUtterance(serverMessage: object) {
    await recordUtterance((await renderScreen(TranscriptScreen)).services);
    await emitSpeechMessage(serverMessage);
  }

  it('shows the partial transcript', async () => {
    await transcribeUtterance({ type: 'partialTranscript', transcript: 'un café' });

    expect(screen.getByText('un café')).toBeOnTheScreen();
  });

  it('reports the final transcript once', async () => {
    await transcribeUtterance({ type: 'finalTranscript', transcript: 'un café' });

    expect(onFinish.mock.calls).toEqual([['un café']]);
  });

  it('suggests typing when transcription is unavailable', async () => {
    await transcribeUtterance({
      type: 'error',
      error: buildErrorResponse('transcription_unavailable'),
    });

    expect(screen.getByText(/type instead/)).toBeOnTheScreen();
  });

  it('uploads nothing after unmount', async () => {
    const { services } = await renderScreen(TranscriptScreen);
    await recordUtterance(services);

    await screen.unmountAsync();

    expect(services.recordings.uploadAsWav).not.toHaveBeenCalled();
  });

  it('scores a sentence in the pronunciation sheet', async () => {
    const { services } = await renderScreen(() => (
      <PronunciationSheet isOpen text="Hola Ana" onClose={jest.fn()} />
    ));

    await completeScoring(services, buildSpeechAttempt('Hola Ana', 91));

    expect(screen.getByLabelText('Ana: 91 of 100')).toBeOnTheScreen();
  });
});
