import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import type { SpeechAttemptRead, SpeechClipRead } from '@/api/generated';
import type { StartMessage } from '@/api/SpeechStream';
import { SAMPLE_RATE } from '@/domain/audio';
import { splitWords } from '@/domain/pronunciation';
import { RELEASE_DELAY_MS } from '@/hooks/speech/useHoldToRecord';
import { waitForAbort } from '@/services/abortSignal';
import type { Microphone, MicrophonePermission } from '@/services/microphone';
import type { Services } from '@/services/types';

import { apiMock } from './apiMock';
import { FakeWebSocket } from './FakeWebSocket';

const STREAM_PATH = '/speech/stream';
const RECORD_BUTTON_LABEL = /^Hold to/;

type Label = string | RegExp;

export function createFakeMicrophone(permission: MicrophonePermission = 'granted'): Microphone {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission === 'denied' ? 'denied' : 'granted')),
    captureAudio: jest.fn((_, signal) => waitForAbort(signal)),
  };
}

export function buildSpeechAttempt(text: string, score: number): SpeechAttemptRead {
  const wordScores = splitWords(text).map((word, index) => ({
    word,
    score,
    startSeconds: index,
    endSeconds: index + 1,
  }));
  return {
    id: randomUUID(),
    score,
    transcript: text,
    wordScores,
    audioUrl: '/media/attempt.mp3',
    durationSeconds: wordScores.length,
    levels: [0.2, 1, 0.4],
  };
}

export function mockSpeechClips(): void {
  const clip: SpeechClipRead = {
    audioUrl: '/media/clip.mp3',
    durationSeconds: 2,
    levels: [1, 0.5],
  };
  apiMock.onPost('/speech/clips').reply(200, clip);
}

/** Feeds the capture that is open. */
export async function emitSamples(
  { microphone }: Services,
  seconds = 1,
  amplitude = 1000,
): Promise<void> {
  const [onChunk, signal] = jest.mocked(microphone.captureAudio).mock.lastCall ?? [];
  if (!onChunk || signal?.aborted) throw new Error('emitSamples requires an open capture');
  await act(async () => onChunk(new Int16Array(seconds * SAMPLE_RATE).fill(amplitude)));
}

export async function pressRecordButton(label: Label = RECORD_BUTTON_LABEL): Promise<void> {
  await fireEventAsync(await screen.findByRole('button', { name: label }), 'responderGrant');
}

export async function releaseRecordButton(label: Label = RECORD_BUTTON_LABEL): Promise<void> {
  await fireEventAsync(screen.getByRole('button', { name: label }), 'responderRelease');
  await act(() => delay(RELEASE_DELAY_MS));
}

export async function recordUtterance(services: Services, label?: Label): Promise<void> {
  await pressRecordButton(label);
  await emitSamples(services);
  await releaseRecordButton(label);
}

export function getSpeechSocket(): FakeWebSocket {
  return FakeWebSocket.getLatest(STREAM_PATH);
}

/** Opens the speech socket and returns the start message of its latest utterance. */
export function getStartMessage(): StartMessage {
  const socket = getSpeechSocket();
  socket.emitOpen();
  return socket.sentFrames
    .filter((frame) => typeof frame === 'string')
    .map((frame) => JSON.parse(frame))
    .findLast((message) => 'utteranceId' in message);
}

/** Sends `message` from the server, as part of the latest utterance. */
export async function emitSpeechMessage(message: object): Promise<void> {
  const { utteranceId } = getStartMessage();
  await act(async () => getSpeechSocket().emitMessage({ utteranceId, ...message }));
}

export async function completeScoring(
  services: Services,
  attempt: SpeechAttemptRead,
  label?: Label,
): Promise<void> {
  await recordUtterance(services, label);
  await emitSpeechMessage({ type: 'finalScore', attempt });
}

export async function completeTranscription(
  services: Services,
  transcript: string,
  label?: Label,
): Promise<void> {
  await recordUtterance(services, label);
  await emitSpeechMessage({ type: 'finalTranscript', transcript });
}
