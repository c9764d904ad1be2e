import type { ExamAssessment, ExamPartReview, ExamQuestionGroup } from '@/api/generated';
import type { ExamQuestion } from '@/domain/examQuestions';

export interface ReviewedAnswer {
  question: ExamQuestion;
  assessment: ExamAssessment;
  recordingUrl: string | null;
}

export type ReviewRow = { key: string } & (
  | { type: 'part'; part: ExamPartReview }
  | { type: 'group'; group: ExamQuestionGroup }
  | { type: 'answer'; answer: ReviewedAnswer }
);

/** Each timed question is a part of its own. One without new material shares the previous header. */
function isContinuation(part: ExamPartReview, previousPart: ExamPartReview | undefined): boolean {
  return (
    part.title === previousPart?.title &&
    part.isScored === previousPart.isScored &&
    !hasMaterial(part)
  );
}

/** The script of a speaking part only repeats its question. */
export function hasMaterial({ passage, script, groups }: ExamPartReview): boolean {
  return groups[0]?.questions[0]?.type !== 'recording' && passage.length + script.length > 0;
}

function listAnswerRows(
  { assessments, recordingUrl }: ExamPartReview,
  group: ExamQuestionGroup,
): ReviewRow[] {
  return group.questions.flatMap((question) => {
    const assessment = assessments.find(({ number }) => number === question.number);
    return assessment
      ? {
          type: 'answer',
          key: `answer/${question.number}`,
          answer: { question, assessment, recordingUrl },
        }
      : [];
  });
}

export function listReviewRows(parts: ExamPartReview[]): ReviewRow[] {
  return parts.flatMap((part, partIndex): ReviewRow[] => {
    if (isContinuation(part, parts[partIndex - 1]))
      return part.groups.flatMap((group) => listAnswerRows(part, group));
    return [
      { type: 'part', key: `part/${partIndex}`, part },
      ...part.groups.flatMap((group, groupIndex): ReviewRow[] => [
        { type: 'group', key: `group/${partIndex}/${groupIndex}`, group },
        ...listAnswerRows(part, group),
      ]),
    ];
  });
}
