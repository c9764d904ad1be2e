import type { PartialWord, SpeechAttemptRead, TargetLanguage } from '@/api/generated';
import { stripEmphasis } from '@/domain/emphasis';
import { splitWords } from '@/domain/pronunciation';

import { type RecognitionControls, useRecognition } from './useRecognition';
import { useActiveEnrollment } from '../useAccount';

interface ScorerOptions {
  text: string;
  targetLang?: TargetLanguage;
  onScore?: (attempt: SpeechAttemptRead) => void;
}

export interface PronunciationScorer extends RecognitionControls {
  /** The words of `text`, marked as they are spoken. */
  words: PartialWord[];
  /** The result of the latest recording, until the next one starts. */
  attempt: SpeechAttemptRead | null;
}

/** Scores `text` while the learner speaks. Its component needs a new `key` for another text. */
export function usePronunciationScorer(options: ScorerOptions): PronunciationScorer {
  const enrollment = useActiveEnrollment();
  const { text, targetLang = enrollment.targetLang, onScore } = options;
  const refText = stripEmphasis(text);

  const { result, ...controls } = useRecognition({
    createStartMessage: (fields) => ({ type: 'startScoring', refText, targetLang, ...fields }),
    onResult(finalResult) {
      if (finalResult.type === 'finalScore') onScore?.(finalResult.attempt);
    },
  });

  const unspokenWords = splitWords(refText).map((word) => ({ word, isSpoken: false }));
  return {
    ...controls,
    words: result?.type === 'partialScore' ? result.words : unspokenWords,
    attempt: result?.type === 'finalScore' ? result.attempt : null,
  };
}
