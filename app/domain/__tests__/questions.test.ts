import { bindPunctuation } from '../punctuation';
import { getQuestionQueue, getQuizScore } from '../questionQueue';
import { checkAnswer, listWordTiles, type Question, scrambleItems } from '../questions';

function buildQuestion(answer: string): Question {
  return { type: 'speak', answer, distractors: [], translation: {}, reason: {} };
}

const QUESTIONS = ['uno', 'dos', 'tres'].map(buildQuestion);

it('rejects an option that differs from the answer by an accent', () => {
  expect(checkAnswer(buildQuestion('habló'), { kind: 'option', option: 'hablo' })).toBe(
    'incorrect',
  );
});

it.each([
  [79, 'incorrect'],
  [80, 'correct'],
])('grades a pronunciation score of %i as %s', (score, expectedVerdict) => {
  expect(checkAnswer(buildQuestion('hola'), { kind: 'speech', score })).toBe(expectedVerdict);
});

it('keeps apostrophes and hyphens on word tiles, and no other punctuation', () => {
  expect(listWordTiles("« Oui, l'as-tu vu ? »")).toEqual(['Oui', "l'as-tu", 'vu']);
});

it('never scrambles items into their solved order', () => {
  const orders = Array.from({ length: 50 }, () => scrambleItems(['a', 'b']).join(''));

  expect(new Set(orders)).toEqual(new Set(['ba']));
});

it('binds French punctuation to its word', () => {
  expect(bindPunctuation('Il dit : « Ça va ? »').split(' ')).toEqual([
    'Il',
    'dit\u00a0:',
    '«\u00a0Ça',
    'va\u00a0?\u00a0»',
  ]);
});

describe('getQuestionQueue', () => {
  it('appends only incorrect questions', () => {
    const queue = getQuestionQueue(QUESTIONS, ['accentMismatch', 'incorrect', 'skipped']);

    expect(queue).toEqual([...QUESTIONS, QUESTIONS[1]]);
  });

  it('does not append a question that is missed a second time', () => {
    const queue = getQuestionQueue(QUESTIONS, ['incorrect', 'correct', 'correct', 'incorrect']);

    expect(queue).toHaveLength(4);
  });
});

describe('getQuizScore', () => {
  it('counts first attempts only', () => {
    const score = getQuizScore(QUESTIONS, ['incorrect', 'accentMismatch', 'correct', 'correct']);

    expect(score).toEqual({ correctCount: 2, questionCount: 3 });
  });

  it('leaves out a skipped question', () => {
    const score = getQuizScore(QUESTIONS, ['correct', 'skipped', 'correct']);

    expect(score).toEqual({ correctCount: 2, questionCount: 2 });
  });
});
