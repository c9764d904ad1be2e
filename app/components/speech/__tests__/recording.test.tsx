import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useRecorder } from '@/hooks/speech/useRecorder';
import { waitForAbort } from '@/services/abortSignal';
import type { SoundOptions } from '@/services/audioPlayer';
import { pressButton } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { createFakeMicrophone, emitSamples, pressRecordButton } from '@testing/speech';

import { RecorderBar } from '../RecorderBar';
import { SpeakButton } from '../SpeakButton';

const onFinish = jest.fn();
const playSound = jest.fn((_: string, { signal }: SoundOptions) => waitForAbort(signal));
const WITH_ENDLESS_SOUNDS = { services: { audioPlayer: { playSound } } };

beforeEach(() => jest.clearAllMocks());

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

it('shows that the microphone is not ready before audio arrives', async () => {
  await startRecording();

  expect(screen.getByText('One moment…')).toBeOnTheScreen();
});

it('shows the recorded duration', async () => {
  await emitSamples(await startRecording(), 2);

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
