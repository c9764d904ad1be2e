import { noop } from 'es-toolkit';

import type { Samples } from '@/domain/audio';

import { AudioFrameQueue } from './AudioFrameQueue';
import { ApiError } from './errors';
import type {
  FinalScoreMessage,
  FinalTranscriptMessage,
  PartialScoreMessage,
  PartialTranscriptMessage,
  SpeechClientMessage,
  SpeechServerMessage,
  StartScoringMessage,
  StartTranscriptionMessage,
} from './generated';
import { type ApiSocket, openSocket } from './socket';

export const FINAL_RESULT_TIMEOUT_MS = 5_000;

export type StartMessage = StartScoringMessage | StartTranscriptionMessage;
export type PartialResult = PartialScoreMessage | PartialTranscriptMessage;
export type FinalResult = FinalScoreMessage | FinalTranscriptMessage;

type Outcome = FinalResult | ApiError | null;

interface Utterance {
  id: string;
  audioQueue: AudioFrameQueue;
  onPartialResult: (result: PartialResult) => void;
  onEnd: (outcome: Outcome) => void;
}

/** Recognizes utterances while they are spoken, one at a time, over one WebSocket. */
export class SpeechStream {
  private socket: ApiSocket<SpeechClientMessage> | null = null;
  private utterance: Utterance | null = null;

  connect(): void {
    this.socket ??= openSocket<SpeechServerMessage, SpeechClientMessage>('/speech/stream', {
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.disconnect(),
    });
  }

  /** A pending `finishUtterance` rejects, so that its caller does not upload the audio. */
  close(): void {
    this.endUtterance(new ApiError('unknown'));
    this.disconnect();
  }

  startUtterance(message: StartMessage, onPartialResult: Utterance['onPartialResult']): void {
    this.connect();
    this.socket?.send(message);
    this.utterance = {
      id: message.utteranceId,
      audioQueue: new AudioFrameQueue((frame) => this.socket?.send(frame)),
      onPartialResult,
      onEnd: noop,
    };
  }

  sendSamples(samples: Samples): void {
    this.utterance?.audioQueue.enqueueSamples(samples);
  }

  /** Resolves to null when the stream failed or stalled, so that the caller uploads the audio. */
  async finishUtterance(): Promise<FinalResult | null> {
    const { utterance } = this;
    if (!utterance) return null;
    utterance.audioQueue.flushChunks();
    this.socket?.send({ type: 'finish' });

    const timeout = setTimeout(() => this.disconnect(), FINAL_RESULT_TIMEOUT_MS);
    const outcome = await new Promise<Outcome>((resolve) => (utterance.onEnd = resolve));
    clearTimeout(timeout);
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  cancelUtterance(): void {
    if (this.utterance) this.socket?.send({ type: 'cancel' });
    this.endUtterance(null);
  }

  private disconnect(): void {
    this.socket?.close();
    this.socket = null;
    this.endUtterance(null);
  }

  private handleMessage(message: SpeechServerMessage): void {
    const { utterance } = this;
    if (message.utteranceId !== utterance?.id) return;
    if (message.type === 'partialScore' || message.type === 'partialTranscript') {
      utterance.audioQueue.acknowledgeFrame();
      utterance.onPartialResult(message);
    } else {
      this.endUtterance(message.type === 'error' ? new ApiError(message.error.code) : message);
    }
  }

  private endUtterance(outcome: Outcome): void {
    this.utterance?.onEnd(outcome);
    this.utterance = null;
  }
}
