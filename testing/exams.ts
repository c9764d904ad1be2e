import type { ExamAttemptRead, ExamPart, ExamStageRead } from '@/api/generated';
import type { ExamQuestion } from '@/domain/examQuestions';

/** Far from the device's time, so that a test fails when the device's clock is trusted. */
const STAGE_START_TIME = '2020-05-12T09:00:00.000Z';

export function getServerTime(elapsedSeconds: number): string {
  return new Date(Date.parse(STAGE_START_TIME) + elapsedSeconds * 1000).toISOString();
}

export function buildExamPart(
  questions: ExamQuestion[],
  overrides: Partial<ExamPart> = {},
): ExamPart {
  const group = { instructions: 'Answer the questions.', heading: null, figure: null, questions };
  return { title: 'Part 1', passage: [], audio: null, groups: [group], ...overrides };
}

/** A running ten-minute stage with one choice question. */
export function buildExamStage(overrides: Partial<ExamStageRead> = {}): ExamStageRead {
  return {
    id: 'stage',
    section: 'reading',
    title: 'Module 1',
    directions: 'Read and answer.',
    firstNumber: 1,
    lastNumber: 1,
    answerSeconds: 600,
    hasQuestionTimer: false,
    startedAt: STAGE_START_TIME,
    deadline: getServerTime(600),
    parts: [
      buildExamPart([
        {
          type: 'choice',
          number: 1,
          lastNumber: 1,
          prompt: 'Bees dance.',
          options: ['True', 'False'],
        },
      ]),
    ],
    answers: [],
    hasRecording: false,
    ...overrides,
  };
}

/** 5 s of audio, then 60 s of preparation, then 120 s for the answer. */
export function buildSpeakingStage(overrides: Partial<ExamStageRead> = {}): ExamStageRead {
  const question: ExamQuestion = {
    type: 'recording',
    number: 1,
    lastNumber: 1,
    prompt: 'Describe a skill.',
    cuePoints: [],
    preparationSeconds: 60,
    answerSeconds: 120,
  };
  const audio = { url: '/media/question.mp3', offsetSeconds: 0, durationSeconds: 5 };
  return buildExamStage({
    section: 'speaking',
    hasQuestionTimer: true,
    answerSeconds: 120,
    deadline: getServerTime(185),
    parts: [buildExamPart([question], { audio })],
    ...overrides,
  });
}

export function buildExamAttempt(overrides: Partial<ExamAttemptRead> = {}): ExamAttemptRead {
  return {
    id: 'attempt',
    examId: 'ielts-1',
    type: 'IELTS',
    title: { en: 'Academic test 1' },
    state: 'inProgress',
    sections: [
      { section: 'reading', minutes: 60, questionCount: 40 },
      { section: 'speaking', minutes: 13, questionCount: 15 },
    ],
    finishedSections: [],
    startedAt: STAGE_START_TIME,
    finishedAt: null,
    elapsedSeconds: 0,
    result: null,
    serverTime: STAGE_START_TIME,
    stage: buildExamStage(),
    receipt: null,
    ...overrides,
  };
}
