import { useRef, useState } from 'react';

import { saveExamRecording } from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import { joinSamples, type Samples } from '@/domain/audio';
import { type Recorder, useRecorder } from '@/hooks/speech/useRecorder';
import { useDatabase } from '@/hooks/useDatabase';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';

import { decodeSamples, encodeSamples, saveDraft } from './drafts';
import { isStageClosedError } from './retries';
import type { StageProps } from './stageProps';

// A two-minute answer is 3.8 MB, which a slow connection cannot send within the default timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

interface AnswerRecording {
  recorder: Recorder;
  /** Stops the recorder and uploads what it captured, if anything. */
  uploadRecording: () => Promise<void>;
}

/** One spoken answer. An interruption stores it on the device, and a later capture appends to it. */
export function useAnswerRecording({ attempt, stage, draft }: StageProps): AnswerRecording {
  const { recordings, haptics } = useServices();
  const database = useDatabase();
  const [storedSamples] = useState(() => decodeSamples(draft.recordingBase64 ?? ''));
  const chunksRef = useRef<Samples[]>([storedSamples]);
  const stageId = stage.id;

  function storeRecording(): void {
    const recordingBase64 = encodeSamples(joinSamples(chunksRef.current));
    saveDraft(database, attempt.id, { stageId, recordingBase64 }).catch(showErrorToast);
  }

  const recorder = useRecorder({
    maxDurationSeconds: stage.answerSeconds,
    onStart: () => haptics.playPattern('impact'),
    onChunk: (samples) => chunksRef.current.push(samples),
    onFinish: storeRecording,
    onCancel: storeRecording,
  });

  async function uploadRecording(): Promise<void> {
    recorder.stopRecording();
    const samples = joinSamples(chunksRef.current);
    if (samples.length === 0 || stage.hasRecording) return;
    try {
      await recordings.uploadAsWav(samples, (audio) =>
        saveExamRecording({
          path: { stageId },
          body: { audio },
          bodySerializer: serializeMultipart,
          timeout: UPLOAD_TIMEOUT_MS,
        }),
      );
    } catch (error) {
      // A late upload must not block the remaining questions. LateAnswersSheet reports it.
      if (!isStageClosedError(error)) throw error;
    }
  }

  return { recorder, uploadRecording };
}
