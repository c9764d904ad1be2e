import { encodeWav } from '@/domain/audio';
import { nativeRecordings } from '@/services/recordings';
import { apiMock } from '@testing/apiMock';

import type { StartMessage } from '../SpeechStream';
import { uploadUtterance } from '../speechUpload';

const mockFile = { uri: 'file:///cache/recording.wav', write: jest.fn(), delete: jest.fn() };
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => mockFile) }));
// Jest would otherwise use Node's FormData, which has no file references.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
// axios recognizes the FormData that was global when it loaded, and any other by this tag.
Object.assign(FormData.prototype, { [Symbol.toStringTag]: 'FormData' });

const SAMPLES = Int16Array.of(1, 2, 3);
const UTTERANCE = { utteranceId: 'utterance', targetLang: 'es', sampleRate: 16_000 } as const;
const SCORING: StartMessage = { ...UTTERANCE, type: 'startScoring', refText: 'Hola' };

function uploadRecording(start: StartMessage) {
  return nativeRecordings.uploadAsWav(SAMPLES, (audio) => uploadUtterance(start, audio));
}

beforeEach(() => jest.clearAllMocks());

it('sends the recording as a file part, under the ID of its utterance', async () => {
  apiMock.onPost('/speech/score').reply(200, {});

  await uploadRecording(SCORING);

  expect(mockFile.write).toHaveBeenCalledWith(encodeWav(SAMPLES));
  expect(apiMock.history.post[0]?.data.getParts()).toMatchObject([
    { fieldName: 'audio', uri: mockFile.uri, name: 'recording.wav', type: 'audio/wav' },
    { fieldName: 'targetLang', string: 'es' },
    { fieldName: 'id', string: 'utterance' },
    { fieldName: 'refText', string: 'Hola' },
  ]);
});

it('sends one part per expected phrase', async () => {
  apiMock.onPost('/speech/transcriptions').reply(200, { transcript: 'Sí' });

  await uploadRecording({
    ...UTTERANCE,
    type: 'startTranscription',
    expectedPhrases: ['Sí', 'No'],
  });

  expect(apiMock.history.post[0]?.data.getAll('expectedPhrases')).toEqual(['Sí', 'No']);
});

it('deletes the temporary file after a failed upload', async () => {
  apiMock.onPost('/speech/score').networkError();

  await expect(uploadRecording(SCORING)).rejects.toThrow();

  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});
