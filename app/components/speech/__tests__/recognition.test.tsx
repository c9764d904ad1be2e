import { screen } from '@testing-library/react-native';

import { Text } from '@/design-system';
import { useLiveTranscript } from '@/hooks/speech/useLiveTranscript';
import { buildErrorResponse } from '@testing/apiMock';
import { renderScreen } from '@testing/renderScreen';
import {
  buildSpeechAttempt,
  completeScoring,
  emitSpeechMessage,
  recordUtterance,
} from '@testing/speech';

import { PronunciationSheet } from '../PronunciationSheet';
import { RecorderBar } from '../RecorderBar';
import { RecordingError } from '../RecordingError';

const onTranscript = jest.fn();

beforeEach(() => jest.clearAllMocks());

function TranscriptScreen() {
  const { recorder, partialTranscript, error } = useLiveTranscript({ onTranscript });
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

  expect(onTranscript.mock.calls).toEqual([['un café']]);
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
