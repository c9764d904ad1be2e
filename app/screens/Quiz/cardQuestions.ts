import { intersection, partition, uniqBy } from 'es-toolkit';

import type { CardRecord, InterfaceLanguage } from '@/api/generated';
import { GAP_MARKER, type Question } from '@/domain/questions';
import { findMarkedForm } from '@/domain/taughtWords';

export const DISTRACTOR_COUNT = 3;

/** A card with its translation into the interface language. */
export interface QuizCard extends CardRecord {
  meaning: string;
}

interface QuestionSource {
  card: QuizCard;
  distractors: QuizCard[];
  uiLanguage: InterfaceLanguage;
}

function listSenses({ meaning }: QuizCard): string[] {
  return meaning.toLowerCase().split(/[,;] /);
}

/** Keeps the first of any cards that share a sense, so that a question has one right answer. */
export function removeSynonyms(cards: QuizCard[]): QuizCard[] {
  const distinctCards: QuizCard[] = [];
  for (const card of cards) {
    const usedSenses = distinctCards.flatMap(listSenses);
    if (intersection(listSenses(card), usedSenses).length === 0) distinctCards.push(card);
  }
  return distinctCards;
}

/** Prefers the part of speech of `card`, so that the form of an option gives nothing away. */
export function selectDistractors(card: QuizCard, candidates: QuizCard[]): QuizCard[] {
  const otherCards = candidates.filter((candidate) => candidate !== card);
  return partition(otherCards, ({ partOfSpeech }) => partOfSpeech === card.partOfSpeech)
    .flat()
    .slice(0, DISTRACTOR_COUNT);
}

function formatDefinition({ word, meaning }: QuizCard): string {
  return `**${word}** – ${meaning}`;
}

function createReason({ card, uiLanguage }: QuestionSource): Question['reason'] {
  return { [uiLanguage]: card.example || formatDefinition(card) };
}

export function createMeaningQuestion(source: QuestionSource): Question {
  return {
    type: 'choice',
    prompt: source.card.word,
    answer: source.card.meaning,
    distractors: source.distractors.map(({ meaning }) => meaning),
    reason: createReason(source),
  };
}

export function createWordQuestion(source: QuestionSource): Question {
  return {
    type: 'choice',
    prompt: source.card.meaning,
    answer: source.card.word,
    distractors: source.distractors.map(({ word }) => word),
    reason: createReason(source),
  };
}

export function createSpeakQuestion(source: QuestionSource): Question {
  return {
    type: 'speak',
    translation: source.card.translation,
    answer: source.card.word,
    distractors: source.distractors.map(({ word }) => word),
    reason: createReason(source),
  };
}

export function createMatchQuestion(source: QuestionSource): Question {
  return {
    type: 'match',
    pairs: [source.card, ...source.distractors].map(({ word, meaning }) => [word, meaning]),
    reason: createReason(source),
  };
}

/** Falls back to a word question when the card's example has no single marked form. */
export function createGapQuestion(source: QuestionSource): Question {
  const { card, distractors, uiLanguage } = source;
  const answer = findMarkedForm(card.example);
  if (answer === undefined) return createWordQuestion(source);

  const distractorForms = distractors.map(({ example, word }) => findMarkedForm(example) ?? word);
  return {
    type: 'gap',
    text: card.example.replace(`**${answer}**`, GAP_MARKER),
    // Several words may fit the sentence, so the meaning says which one is expected.
    hint: card.meaning,
    translation: {},
    answer,
    alternatives: [],
    distractors: uniqBy([answer, ...distractorForms], (form) => form.toLowerCase()).slice(1),
    reason: { [uiLanguage]: card.exampleTranslation[uiLanguage] ?? formatDefinition(card) },
  };
}
