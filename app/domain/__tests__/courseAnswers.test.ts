import { type LessonRead, TargetLanguage } from '@/api/generated/types.gen';
import { listStepQuestions, loadLessons } from '@testing/lessons';

import { type Answer, checkAnswer, listWordTiles, type Pair, type Question } from '../questions';

const MIN_LESSON_COUNT = 72;
const QUESTION_COUNT_PER_LESSON = 9;

/** Builds `sentence` from the tiles that the app shows for `answer`. A missing tile is left out. */
function arrangeTiles(answer: string, sentence: string): Answer {
  const tiles = listWordTiles(answer);
  // An inversion such as "avons-nous" is built from two tiles.
  const sentenceWords = listWordTiles(sentence).flatMap((word) =>
    answer.toLowerCase().includes(word.toLowerCase()) ? word : word.split('-'),
  );
  const words = sentenceWords.flatMap((word) => {
    const index = tiles.findIndex((tile) => tile.toLowerCase() === word.toLowerCase());
    return index === -1 ? [] : tiles.splice(index, 1);
  });
  return { kind: 'words', words };
}

function listRightAnswers(question: Question): Answer[] {
  if (question.type === 'match') return [{ kind: 'pairs', pairs: question.pairs.toReversed() }];
  if ('distractors' in question && question.distractors.length > 0)
    return [{ kind: 'option', option: question.answer }];

  const texts = [question.answer, ...('alternatives' in question ? question.alternatives : [])];
  return texts.map((text) =>
    question.type === 'order' ? arrangeTiles(question.answer, text) : { kind: 'text', text },
  );
}

function listWrongAnswers(question: Question): Answer[] {
  if (question.type === 'match') {
    const { pairs } = question;
    const shiftedPairs = pairs.map(([left], index): Pair => [left, pairs.at(index - 1)?.[1] ?? '']);
    return [{ kind: 'pairs', pairs: shiftedPairs }];
  }
  if (question.type === 'order')
    return [{ kind: 'words', words: listWordTiles(question.answer).reverse() }];
  if (question.type === 'dictation' || question.distractors.length === 0)
    return [{ kind: 'text', text: question.answer.replace(/\p{L}/u, '') }];
  return question.distractors.map((option) => ({ kind: 'option', option }));
}

function checkAnswers(lessons: LessonRead[], listAnswers: (question: Question) => Answer[]) {
  return lessons.flatMap((lesson) =>
    lesson.steps.flatMap(listStepQuestions).flatMap((question) =>
      listAnswers(question).map((answer) => ({
        lessonId: lesson.id,
        answer,
        verdict: checkAnswer(question, answer),
      })),
    ),
  );
}

describe.each(Object.values(TargetLanguage))('the %s course', (targetLang) => {
  const lessons = loadLessons(targetLang);

  it('is loaded with all its questions', () => {
    const questions = lessons.flatMap(({ steps }) => steps.flatMap(listStepQuestions));

    expect(questions.length).toBeGreaterThanOrEqual(MIN_LESSON_COUNT * QUESTION_COUNT_PER_LESSON);
  });

  it('accepts every key and alternative', () => {
    const results = checkAnswers(lessons, listRightAnswers);

    expect(results.filter(({ verdict }) => verdict !== 'correct')).toEqual([]);
  });

  it('rejects every distractor', () => {
    const results = checkAnswers(lessons, listWrongAnswers);

    expect(results.filter(({ verdict }) => verdict !== 'incorrect')).toEqual([]);
  });
});
