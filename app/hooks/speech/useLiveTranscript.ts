import { useState } from 'react';

import { type RecognitionControls, useRecognition } from './useRecognition';
import { useActiveEnrollment } from '../useAccount';

interface LiveTranscriptOptions {
  /** Likely utterances. One that matches the recording is returned as written. */
  expectedPhrases?: string[];
  onTranscript: (transcript: string) => void;
}

export interface LiveTranscript extends RecognitionControls {
  /** What has been recognized so far. Empty between recordings. */
  partialTranscript: string;
  dismissError: () => void;
}

export function useLiveTranscript(options: LiveTranscriptOptions): LiveTranscript {
  const { targetLang } = useActiveEnrollment();
  const { expectedPhrases = [], onTranscript } = options;
  const [dismissedError, setDismissedError] = useState<unknown>(null);

  const { result, error, ...controls } = useRecognition({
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
    error: error === dismissedError ? null : error,
    dismissError: () => setDismissedError(error),
    partialTranscript: result?.type === 'partialTranscript' ? result.transcript : '',
  };
}
