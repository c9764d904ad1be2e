import { sumBy } from 'es-toolkit';

import type {
  ExamAnswer,
  ExamPart,
  ExamQuestionGroup,
  ExamRecordingQuestion,
} from '@/api/generated';

export type ExamQuestion = ExamQuestionGroup['questions'][number];
export type AnswersByNumber = Record<number, ExamAnswer>;

export function listQuestions(parts: ExamPart[]): ExamQuestion[] {
  return parts.flatMap((part) => part.groups).flatMap((group) => group.questions);
}

export function findRecordingQuestion(parts: ExamPart[]): ExamRecordingQuestion | undefined {
  return listQuestions(parts).find((question) => question.type === 'recording');
}

/** Returns "7", or "21–22" for a question that carries several marks. */
export function formatQuestionNumber({ number, lastNumber }: ExamQuestion): string {
  return number === lastNumber ? String(number) : `${number}–${lastNumber}`;
}

/** Counts numbers, so a "choose two" question with one choice leaves one unanswered. */
export function countUnanswered(questions: ExamQuestion[], answers: AnswersByNumber): number {
  return sumBy(questions, ({ number, lastNumber }) => {
    const valueCount = answers[number]?.values.filter((value) => value.trim()).length ?? 0;
    return Math.max(0, lastNumber - number + 1 - valueCount);
  });
}

/** As in the exams, a hyphenated word or a contraction counts once. */
export function countWords(text: string): number {
  return text.match(/[\p{L}\p{N}]+(?:['’-][\p{L}\p{N}]+)*/gu)?.length ?? 0;
}

/** Returns the index in `tiles` of each placed tile. Equal tiles get different indexes. */
export function getTileIndexes(tiles: string[], placedTiles: string[]): number[] {
  const indexes: number[] = [];
  for (const placedTile of placedTiles)
    indexes.push(tiles.findIndex((tile, index) => tile === placedTile && !indexes.includes(index)));
  return indexes;
}
