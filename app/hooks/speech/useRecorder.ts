import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { joinSamples, SAMPLE_RATE, type Samples } from '@/domain/audio';
import { i18n } from '@/i18n';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';

import { acquireAudioFocus } from './audioFocus';
import { createLevelMeter, type LevelMeter, updateLevelMeter } from './levelMeter';
import { useAudioInterruptions } from './useAudioInterruptions';
import { useMicrophonePermission } from './useMicrophonePermission';

const DEFAULT_MAX_DURATION_SECONDS = 60;

interface RecorderOptions {
  /** The recording finishes by itself at this duration. */
  maxDurationSeconds?: number;
  /** Followed by exactly one call of `onFinish` or `onCancel`. */
  onStart?: () => void;
  onChunk?: (samples: Samples) => void;
  onFinish?: (samples: Samples) => void;
  onCancel?: () => void;
}

export interface Recorder {
  /** `starting` lasts until the first audio arrives. `processing` is the wait for a result. */
  status: 'idle' | 'starting' | 'recording' | 'processing';
  meter: LevelMeter;
  startRecording: () => void;
  stopRecording: () => void;
  cancelRecording: () => void;
}

interface Capture {
  controller: AbortController;
  /** False while the permission is requested. */
  hasStarted: boolean;
  chunks: Samples[];
}

/** Leaving the screen cancels a recording, and leaving the app finishes it. */
export function useRecorder(options: RecorderOptions): Recorder {
  const { microphone } = useServices();
  const { requestPermission } = useMicrophonePermission();
  const [status, setStatus] = useState<Recorder['status']>('idle');
  const [meter] = useState(createLevelMeter);
  const captureRef = useRef<Capture>(null);
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const closeCapture = useCallback(() => {
    const capture = captureRef.current;
    captureRef.current = null;
    capture?.controller.abort();
    setStatus('idle');
    meter.setState(meter.getInitialState());
    return capture;
  }, [meter]);

  const stopRecording = useCallback(() => {
    const capture = closeCapture();
    if (capture?.hasStarted) optionsRef.current.onFinish?.(joinSamples(capture.chunks));
  }, [closeCapture]);

  const cancelRecording = useCallback(() => {
    if (closeCapture()?.hasStarted) optionsRef.current.onCancel?.();
  }, [closeCapture]);

  const appendChunk = useCallback(
    (samples: Samples) => {
      const {
        maxDurationSeconds = DEFAULT_MAX_DURATION_SECONDS,
        onChunk,
        onFinish,
      } = optionsRef.current;
      const remainingSampleCount = maxDurationSeconds * SAMPLE_RATE - meter.getState().sampleCount;
      const chunk = samples.slice(0, remainingSampleCount);
      setStatus('recording');
      updateLevelMeter(meter, chunk);
      if (onFinish) captureRef.current?.chunks.push(chunk);
      onChunk?.(chunk);
      if (samples.length >= remainingSampleCount) stopRecording();
    },
    [meter, stopRecording],
  );

  const startRecording = useCallback(async () => {
    if (captureRef.current) return;
    const controller = acquireAudioFocus('recording');
    const capture: Capture = { controller, hasStarted: false, chunks: [] };
    captureRef.current = capture;
    setStatus('starting');
    try {
      if (!(await requestPermission()) || controller.signal.aborted) return;
      capture.hasStarted = true;
      optionsRef.current.onStart?.();
      await microphone.captureAudio(appendChunk, controller.signal);
    } catch {
      showToast(i18n.t('speech.microphoneUnavailable'), 'danger');
    } finally {
      if (captureRef.current === capture) cancelRecording();
    }
  }, [appendChunk, cancelRecording, microphone, requestPermission]);

  useAudioInterruptions(cancelRecording, stopRecording);

  return { status, meter, startRecording, stopRecording, cancelRecording };
}
