import type { TargetLanguage } from '@/api/generated';

import { type RecognitionControls, useRecognition } from './useRecognition';
import { useActiveEnrollment } from '../useAccount';

interface LiveTranscriptOptions {
  /** Likely utterances. One that matches the recording is returned as written. */
  expectedPhrases?: string[];
  targetLang?: TargetLanguage;
  onTranscript: (transcript: string) => void;
}

interface LiveTranscript extends RecognitionControls {
  /** What has been recognized so far. Empty between recordings. */
  partialTranscript: string;
}

export function useLiveTranscript(options: LiveTranscriptOptions): LiveTranscript {
  const enrollment = useActiveEnrollment();
  const { expectedPhrases = [], targetLang = enrollment.targetLang, onTranscript } = options;

  const { result, ...controls } = useRecognition({
    createStartMessage: (fields) => ({
      type: 'startTranscription',
      expectedPhrases,
      targetLang,
      ...fields,
    }),
    onResult(finalResult) {
      if (finalResult.type === 'finalTranscript') onTranscript(finalResult.transcript);
    },
  });

  return {
    ...controls,
    partialTranscript: result?.type === 'partialTranscript' ? result.transcript : '',
  };
}
