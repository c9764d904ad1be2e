import type { Question } from './questions';
import type { Verdict } from './typedAnswers';

export type Outcome = Verdict | 'skipped';

export interface QuizScore {
  correctCount: number;
  questionCount: number;
}

/** Returns `questions` followed by those missed on the first attempt. `outcomes` is in that order. */
export function getQuestionQueue(questions: Question[], outcomes: Outcome[]): Question[] {
  return [...questions, ...questions.filter((_, index) => outcomes[index] === 'incorrect')];
}

/** Only first attempts count, and a skipped question counts neither way. */
export function getQuizScore(questions: Question[], outcomes: Outcome[]): QuizScore {
  const verdicts = outcomes.slice(0, questions.length).filter((outcome) => outcome !== 'skipped');
  return {
    correctCount: verdicts.filter((verdict) => verdict !== 'incorrect').length,
    questionCount: verdicts.length,
  };
}

export function getScoreFraction({ correctCount, questionCount }: QuizScore): number {
  return questionCount > 0 ? correctCount / questionCount : 0;
}
