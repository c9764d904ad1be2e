import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ApiError } from '@/api/errors';
import {
  type FinalResult,
  type PartialResult,
  SpeechStream,
  type StartMessage,
} from '@/api/SpeechStream';
import { uploadUtterance } from '@/api/speechUpload';
import { SAMPLE_RATE, type Samples } from '@/domain/audio';
import { useServices } from '@/services/context';

import { type Recorder, useRecorder } from './useRecorder';

const MIN_DURATION_SECONDS = 0.5;

interface RecognitionOptions {
  createStartMessage: (fields: Pick<StartMessage, 'utteranceId' | 'sampleRate'>) => StartMessage;
  onResult: (result: FinalResult) => void;
}

export interface RecognitionControls {
  recorder: Recorder;
  error: unknown;
  /** Sends the recording that failed once more. */
  resendRecording: () => void;
}

interface Recognition extends RecognitionControls {
  result: PartialResult | FinalResult | null;
}

/** Streams a recording to the recognizer, and uploads all of it when the stream fails. */
export function useRecognition({ createStartMessage, onResult }: RecognitionOptions): Recognition {
  const { recordings } = useServices();
  const [stream] = useState(() => new SpeechStream());
  const [result, setResult] = useState<Recognition['result']>(null);
  const [failure, setFailure] = useState<{ error: unknown; samples: Samples } | null>(null);
  const [isProcessing, setIsProcessing] = useState(false);
  const startMessageRef = useRef<StartMessage>(null);

  // Connecting ahead of the press keeps the handshake out of the first word's latency.
  useEffect(() => {
    stream.connect();
    return () => stream.close();
  }, [stream]);

  const reportResult = useEffectEvent(onResult);
  useEffect(() => {
    if (result?.type === 'finalScore' || result?.type === 'finalTranscript') reportResult(result);
  }, [result]);

  async function getFinalResult(samples: Samples): Promise<FinalResult> {
    const start = startMessageRef.current;
    if (!start || samples.length < MIN_DURATION_SECONDS * SAMPLE_RATE) {
      stream.cancelUtterance();
      throw new ApiError('no_speech_detected');
    }
    const streamedResult = await stream.finishUtterance();
    if (streamedResult) return streamedResult;
    return recordings.uploadAsWav(samples, (audio) => uploadUtterance(start, audio));
  }

  async function recognizeRecording(samples: Samples): Promise<void> {
    setFailure(null);
    setIsProcessing(true);
    try {
      setResult(await getFinalResult(samples));
    } catch (error) {
      setResult(null);
      setFailure({ error, samples });
    }
    setIsProcessing(false);
  }

  const recorder = useRecorder({
    onStart() {
      const start = createStartMessage({ utteranceId: randomUUID(), sampleRate: SAMPLE_RATE });
      startMessageRef.current = start;
      setResult(null);
      setFailure(null);
      // Most frames repeat the previous result, which then causes no render.
      stream.startUtterance(start, (partialResult) =>
        setResult((previous) => (isEqual(previous, partialResult) ? previous : partialResult)),
      );
    },
    onChunk: (samples) => stream.sendSamples(samples),
    onFinish: recognizeRecording,
    onCancel() {
      stream.cancelUtterance();
      setResult(null);
    },
  });

  return {
    recorder: isProcessing ? { ...recorder, status: 'processing' } : recorder,
    result,
    error: failure?.error ?? null,
    resendRecording: () => failure && recognizeRecording(failure.samples),
  };
}
