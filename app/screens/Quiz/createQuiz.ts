import { partition, shuffle, uniqBy } from 'es-toolkit';

import type { CardRecord, InterfaceLanguage, PracticedWordRecord } from '@/api/generated';
import { isPassingScore } from '@/domain/pronunciation';
import type { Question } from '@/domain/questions';
import { listWordForms } from '@/domain/taughtWords';
import { getWordId } from '@/domain/words';

import {
  createGapQuestion,
  createMatchQuestion,
  createMeaningQuestion,
  createSpeakQuestion,
  createWordQuestion,
  DISTRACTOR_COUNT,
  type QuizCard,
  removeSynonyms,
  selectDistractors,
} from './cardQuestions';

const QUESTION_COUNT = 10;
const LESSON_QUESTION_COUNT = 3;
const CANDIDATE_CARD_COUNT = 60;
const QUESTION_FACTORIES = [
  createMeaningQuestion,
  createGapQuestion,
  createWordQuestion,
  createMatchQuestion,
];

interface QuizMaterial {
  cards: CardRecord[];
  practicedWords: PracticedWordRecord[];
  lessonQuestions: Question[];
  uiLanguage: InterfaceLanguage;
}

/** Only course words have a part of speech. A saved correction's `translation` is an explanation. */
function listQuizCards({ cards, uiLanguage }: QuizMaterial): QuizCard[] {
  return cards.flatMap((card) => {
    const meaning = card.translation[uiLanguage];
    return meaning && card.partOfSpeech ? { ...card, meaning } : [];
  });
}

/**
 * Returns questions on cards, hard words first, and then on finished lessons.
 * A word is hard when its card has lapsed or its last pronunciation did not pass.
 */
export function createQuiz(material: QuizMaterial): Question[] {
  const { practicedWords, uiLanguage } = material;
  const mispronouncedIds = new Set(
    practicedWords.filter(({ score }) => !isPassingScore(score)).map(({ id }) => id),
  );
  const isMispronounced = (card: QuizCard): boolean =>
    listWordForms(card, card.example).some((form) =>
      mispronouncedIds.has(getWordId(card.targetLang, form)),
    );

  const [hardCards, otherCards] = partition(
    shuffle(listQuizCards(material)),
    (card) => card.lapses > 0 || isMispronounced(card),
  );
  const candidates = removeSynonyms([...hardCards, ...otherCards].slice(0, CANDIDATE_CARD_COUNT));
  if (candidates.length <= DISTRACTOR_COUNT) return [];

  const lessonQuestions = uniqBy(shuffle(material.lessonQuestions), ({ type }) => type).slice(
    0,
    LESSON_QUESTION_COUNT,
  );
  const cardQuestions = candidates
    .slice(0, QUESTION_COUNT - lessonQuestions.length)
    .map((card, index) => {
      const source = {
        card,
        distractors: selectDistractors(card, shuffle(candidates)),
        uiLanguage,
      };
      const createQuestion =
        QUESTION_FACTORIES[index % QUESTION_FACTORIES.length] ?? createMeaningQuestion;
      return isMispronounced(card) ? createSpeakQuestion(source) : createQuestion(source);
    });
  return [...cardQuestions, ...lessonQuestions];
}
