import { screen } from '@testing-library/react-native';

import type { ExamCourse, ExamLesson } from '@/api/generated';
import { getDocument } from '@/database/documents';
import { getRecord } from '@/database/records';
import { apiMock, buildErrorResponse } from '@testing/apiMock';
import { openTestConnection } from '@testing/database';
import { buildExamAttempt } from '@testing/exams';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { ExamGuidesScreen } from '../Course/ExamGuidesScreen';
import { ExamLessonScreen } from '../Course/ExamLessonScreen';
import { finishExamLesson, saveStepIndex } from '../Course/lessonProgress';
import { ExamPrepScreen } from '../Prep/ExamPrepScreen';

const material = { text: null, audioText: null, figure: null };
const lesson: ExamLesson = {
  id: 'ielts-reading-1',
  section: 'reading',
  order: 1,
  title: { en: 'Judge statements' },
  skills: ['statements'],
  technique: [{ heading: 'Find the proof', text: 'Look for a paraphrase.' }],
  example: {
    ...material,
    question: 'Bees sing.',
    steps: ['The text is silent.'],
    answer: 'Not Given',
  },
  practice: {
    ...material,
    questions: [
      {
        type: 'choice',
        prompt: 'Bees dance.',
        answer: 'True',
        distractors: ['False'],
        reason: { en: 'They do.' },
      },
    ],
  },
};
const course: ExamCourse = {
  lessons: [lesson, { ...lesson, id: 'ielts-reading-2', order: 2 }],
  strategyGuide: { title: { en: 'Strategy guide' }, tips: [], checklist: [] },
  testDayGuide: {
    title: { en: 'Test day' },
    tips: [],
    checklist: [{ id: 'ielts-document', text: 'My passport is valid.' }],
  },
};
const attempt = buildExamAttempt();
const fullScore = { correctCount: 1, questionCount: 1 };
const lessonParams = { examType: 'IELTS', lessonId: lesson.id };

beforeEach(() => {
  const { examId: id, type, title, sections } = attempt;
  apiMock.onGet('/exams').reply(200, [{ id, type, title, sections }]);
  apiMock.onGet('/exam-attempts').reply(200, [attempt]);
  apiMock.onGet('/exam-courses/IELTS').reply(200, course);
});

it('shows how many lessons of a section are finished', async () => {
  await renderScreen(ExamPrepScreen, {
    seedDatabase: (connection) => finishExamLesson(connection, lesson.id, fullScore),
  });

  expect(await screen.findByText('1 of 2 lessons')).toBeOnTheScreen();
});

it('resumes an unfinished attempt', async () => {
  const { navigationActions } = await renderScreen(ExamPrepScreen);

  await pressTexts('Resume');

  expect(navigationActions).toMatchObject([{ payload: { params: { attemptId: attempt.id } } }]);
});

it('shows "Needs internet" offline', async () => {
  apiMock.onGet('/exams').networkError();

  await renderScreen(ExamPrepScreen);

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
});

it('leads a learner without premium to the paywall', async () => {
  apiMock.onGet('/exams').reply(403, buildErrorResponse('premium_required'));
  const { navigationActions } = await renderScreen(ExamPrepScreen);

  await pressTexts('See Premium');

  expect(navigationActions.at(-1)).toMatchObject({ payload: { name: 'Paywall' } });
});

it('stores a checked entry of the checklist', async () => {
  const { database } = await renderScreen(ExamGuidesScreen, { params: { examType: 'IELTS' } });

  await pressTexts('Test day', 'My passport is valid.');
  await screen.findByRole('checkbox', { checked: true });

  expect(await database.read((connection) => getDocument(connection, 'examChecklist'))).toEqual([
    'ielts-document',
  ]);
});

it('records the score of a finished lesson', async () => {
  const { database } = await renderScreen(ExamLessonScreen, { params: lessonParams });

  await pressTexts('Continue', 'Continue', 'True', 'Check', 'Finish lesson');
  await screen.findByText('Lesson done!');

  const progress = await database.read((connection) =>
    getRecord(connection, 'lessonProgress', lesson.id),
  );
  expect(progress).toMatchObject({ status: 'done', score: 100 });
});

it('resumes a lesson at its saved step', async () => {
  await renderScreen(ExamLessonScreen, {
    params: lessonParams,
    seedDatabase: (connection) => saveStepIndex(connection, lesson.id, 1),
  });

  expect(await screen.findByText('Show the solution')).toBeOnTheScreen();
});

it('keeps a lesson finished while it is repeated', async () => {
  const connection = await openTestConnection();
  await finishExamLesson(connection, lesson.id, fullScore);

  await saveStepIndex(connection, lesson.id, 1);

  expect(await getRecord(connection, 'lessonProgress', lesson.id)).toMatchObject({
    status: 'done',
  });
});
