import type { Page } from '@playwright/test';
import { zip } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { LessonRead } from '@/api/generated';
import { listWordTiles, type Question } from '@/domain/questions';
import { listStepQuestions, loadLesson } from '@testing/lessons';

/** Called on each page of a lesson before leaving it, with a name such as "gap-feedback". */
type PageCallback = (name: string) => Promise<void>;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** A spoken question is answered by its tap alternative. */
async function enterAnswer(page: Page, t: TFunction, question: Question): Promise<void> {
  if (question.type === 'speak') {
    const declineButton = page.getByRole('button', { name: t('questions.cannotSpeak') });
    await declineButton.or(page.getByText(t('questions.instructions.speak'))).waitFor();
    if (await declineButton.isVisible()) await declineButton.click();
  }

  if (question.type === 'match') {
    for (const name of question.pairs.flat())
      await page.getByRole('checkbox', { name, exact: true, checked: false }).first().click();
  } else if (question.type === 'order') {
    const wordBank = page.getByRole('group', { name: t('questions.wordBank') });
    for (const name of listWordTiles(question.answer))
      await wordBank.getByRole('button', { name, exact: true }).first().click();
  } else if (question.type === 'dictation' || question.distractors.length === 0) {
    await page.getByRole('textbox', { name: t('questions.yourAnswer') }).fill(question.answer);
  } else {
    await page.getByRole('radio', { name: question.answer, exact: true }).click();
  }
}

/** Returns a copy of `question` whose answer is a wrong one. */
export function createWrongAnswer(question: Question): Question {
  if (question.type === 'match') {
    const leftOptions = question.pairs.map(([left]) => left);
    const rightOptions = question.pairs.map(([, right]) => right);
    return { ...question, pairs: zip(leftOptions, rightOptions.toReversed()) };
  }
  const distractor = 'distractors' in question ? question.distractors[0] : undefined;
  return {
    ...question,
    answer: distractor ?? listWordTiles(question.answer).toReversed().join(' '),
  };
}

/** Enters the `answer` of each question and stops at the last one's feedback. */
export async function answerQuestions(
  page: Page,
  t: TFunction,
  questions: Question[],
  onPage?: PageCallback,
): Promise<void> {
  for (const [index, question] of questions.entries()) {
    if (index > 0) await pressButton(page, t('questions.next'));
    await enterAnswer(page, t, question);
    await onPage?.(question.type);
    await pressButton(page, t('questions.check'));
    await onPage?.(`${question.type}-feedback`);
  }
}

/** Plays the open step, which is the one at `stepIndex`, and moves on to what follows it. */
export async function playStep(
  page: Page,
  t: TFunction,
  { steps }: LessonRead,
  stepIndex: number,
  onPage?: PageCallback,
): Promise<void> {
  const [step, nextStep] = steps.slice(stepIndex);
  if (!step) throw new Error(`stepIndex=${stepIndex} is out of range`);
  const onQuestionPage: PageCallback = async (name) => onPage?.(`${step.type}-${name}`);

  if (step.type === 'quiz') await answerQuestions(page, t, step.payload, onQuestionPage);
  else await onPage?.(step.type);

  if (step.type === 'reading' || step.type === 'listening') {
    await pressButton(page, t('lesson.next.questions'));
    await answerQuestions(page, t, listStepQuestions(step), onQuestionPage);
  }
  if (step.type === 'listening') {
    await pressButton(page, t('lesson.next.transcript'));
    await onPage?.('transcript');
  }
  await pressButton(page, nextStep ? t(`lesson.next.${nextStep.type}`) : t('lesson.finish'));
}

/** Plays the open lesson from its first step to its summary, online or offline. */
export async function playLesson(
  page: Page,
  t: TFunction,
  lessonId: string,
  onPage?: PageCallback,
): Promise<void> {
  const lesson = loadLesson(lessonId);
  for (const stepIndex of lesson.steps.keys()) await playStep(page, t, lesson, stepIndex, onPage);
  await page.getByRole('heading', { name: t('lesson.summary.title') }).waitFor();
}

/** Opens the lesson that Home offers. */
export async function openNextLesson(page: Page, t: TFunction): Promise<void> {
  await page
    .getByText(t('home.lesson.start'))
    .or(page.getByText(t('home.lesson.continue')))
    .click();
}
