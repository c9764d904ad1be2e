import { isEqual, shuffle } from 'es-toolkit';

import type { QuizStep } from '@/api/generated';

import { isPassingScore } from './pronunciation';
import { checkTypedAnswer, type Verdict } from './typedAnswers';

export const GAP_MARKER = '___';

export type Question = QuizStep['payload'][number];

export type Pair = [left: string, right: string];

export type Answer =
  | { kind: 'option'; option: string }
  | { kind: 'text'; text: string }
  | { kind: 'words'; words: string[] }
  | { kind: 'pairs'; pairs: Pair[] }
  | { kind: 'speech'; score: number };

/** Returns the space-separated words of `sentence` without the punctuation around them. */
export function listWordTiles(sentence: string): string[] {
  return sentence.match(/[\p{L}\p{N}](\S*[\p{L}\p{N}'’])?/gu) ?? [];
}

/** Shuffles distinct items into an order that differs from the given, solved one. */
export function scrambleItems(items: string[]): string[] {
  const shuffledItems = shuffle(items);
  return isEqual(shuffledItems, items) ? [...items.slice(1), ...items.slice(0, 1)] : shuffledItems;
}

export function includesPair(pairs: Pair[], pair: Pair): boolean {
  return pairs.some((candidate) => isEqual(candidate, pair));
}

function listAcceptedAnswers(question: Question): string[] {
  if (question.type === 'match') return [];
  return 'alternatives' in question
    ? [question.answer, ...question.alternatives]
    : [question.answer];
}

function toVerdict(isCorrect: boolean): Verdict {
  return isCorrect ? 'correct' : 'incorrect';
}

export function checkAnswer(question: Question, answer: Answer): Verdict {
  const acceptedAnswers = listAcceptedAnswers(question);
  switch (answer.kind) {
    // Options are compared exactly, because a distractor may differ by an accent alone.
    case 'option':
      return toVerdict(acceptedAnswers.includes(answer.option));
    case 'text':
      return checkTypedAnswer(answer.text, acceptedAnswers);
    case 'words':
      return toVerdict(checkTypedAnswer(answer.words.join(' '), acceptedAnswers) === 'correct');
    case 'pairs':
      return toVerdict(
        question.type === 'match' &&
          question.pairs.every((pair) => includesPair(answer.pairs, pair)),
      );
    case 'speech':
      return toVerdict(isPassingScore(answer.score));
  }
}
