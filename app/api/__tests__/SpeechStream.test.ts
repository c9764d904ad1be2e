import { buildErrorResponse } from '@testing/apiMock';
import { getSpeechSocket } from '@testing/speech';

import { FINAL_RESULT_TIMEOUT_MS, SpeechStream } from '../SpeechStream';

const PARTIAL_RESULT = { type: 'partialTranscript', utteranceId: 'current', transcript: 'ho' };
const FINAL_RESULT = { type: 'finalTranscript', utteranceId: 'current', transcript: 'hola' };

function startUtterance(stream = new SpeechStream()) {
  const onPartialResult = jest.fn();
  stream.startUtterance(
    { type: 'startTranscription', utteranceId: 'current', targetLang: 'es', sampleRate: 16_000 },
    onPartialResult,
  );
  const socket = getSpeechSocket();
  socket.emitOpen();
  for (const sample of [1, 2, 3, 4, 5, 6]) stream.sendSamples(Int16Array.of(sample));
  return { stream, socket, onPartialResult };
}

function listAudioFrames() {
  return getSpeechSocket()
    .sentFrames.filter((frame) => typeof frame !== 'string')
    .map((frame) => [...new Int16Array(frame)]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends at most four unacknowledged frames', () => {
  startUtterance();

  expect(listAudioFrames()).toEqual([[1], [2], [3], [4]]);
});

it('sends the queued chunks as one frame after an acknowledgment', () => {
  startUtterance().socket.emitMessage(PARTIAL_RESULT);

  expect(listAudioFrames().at(-1)).toEqual([5, 6]);
});

it('sends the queued chunks before the finish message', () => {
  const { stream, socket } = startUtterance();

  void stream.finishUtterance();

  expect(listAudioFrames().flat()).toEqual([1, 2, 3, 4, 5, 6]);
  expect(socket.sentFrames.at(-1)).toBe('{"type":"finish"}');
});

it('resolves to the final result', async () => {
  const { stream, socket } = startUtterance();

  const result = stream.finishUtterance();
  socket.emitMessage(FINAL_RESULT);

  expect(await result).toEqual(FINAL_RESULT);
});

it('ignores a message of an earlier utterance', () => {
  const { socket, onPartialResult } = startUtterance();

  socket.emitMessage({ ...PARTIAL_RESULT, utteranceId: 'earlier' });

  expect(onPartialResult).not.toHaveBeenCalled();
});

it('resolves to null when the server ended the utterance early', async () => {
  const { stream, socket } = startUtterance();
  const error = buildErrorResponse('utterance_timeout');

  socket.emitMessage({ type: 'error', utteranceId: 'current', error });

  expect(await stream.finishUtterance()).toBeNull();
});

it('resolves to null when the final result does not arrive in time', async () => {
  const result = startUtterance().stream.finishUtterance();

  jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);

  expect(await result).toBeNull();
});

it('reconnects for the utterance after a closed socket', () => {
  const { stream, socket } = startUtterance();

  socket.emitClose();

  expect(startUtterance(stream).socket).not.toBe(socket);
});
