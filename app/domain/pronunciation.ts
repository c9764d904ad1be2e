import type { WordScore } from '@/api/generated';

export const MAX_SCORE = 100;
export const MIN_PASSING_SCORE = 80;
const MIN_WARNING_SCORE = 60;

// Detached punctuation, as in "ça va ?", stays with its word.
const WORD_SEPARATOR = /(?<![«\s])\s+(?![?!:;»\s])/;
const OUTER_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;

export type ScoredWord = WordScore & { score: number };

export function isPassingScore(score: number): boolean {
  return score >= MIN_PASSING_SCORE;
}

export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (isPassingScore(score)) return 'success';
  return score >= MIN_WARNING_SCORE ? 'warning' : 'danger';
}

export function listScoredWords(wordScores: WordScore[]): ScoredWord[] {
  return wordScores.filter((wordScore): wordScore is ScoredWord => wordScore.score !== null);
}

/** Returns the words that did not pass, the weakest first. */
export function listWeakWords(wordScores: WordScore[]): ScoredWord[] {
  return listScoredWords(wordScores)
    .filter(({ score }) => !isPassingScore(score))
    .sort((first, second) => first.score - second.score || second.word.length - first.word.length);
}

export function splitWords(text: string): string[] {
  return text.trim().split(WORD_SEPARATOR);
}

export function stripOuterPunctuation(word: string): string {
  return word.replace(OUTER_PUNCTUATION, '');
}
