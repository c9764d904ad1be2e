import { screen } from '@testing-library/react-native';

import type { LessonRead, ModuleRead } from '@/api/generated';
import { saveDocument } from '@/database/documents';
import { getResumeStepIndex, saveLessonProgress } from '@/database/lessons';
import { useAccountStore } from '@/stores/account';
import { apiMock, buildErrorResponse } from '@testing/apiMock';
import { buildModule, installTestPack } from '@testing/downloads';
import { pressTexts } from '@testing/interactions';
import { loadLesson } from '@testing/lessons';
import { renderScreen } from '@testing/renderScreen';

import { LessonScreen } from '../LessonScreen';

const COURSE_LESSON = loadLesson('es-say-where-you-are-from');
const LESSON: LessonRead = {
  ...COURSE_LESSON,
  steps: COURSE_LESSON.steps.with(-1, {
    type: 'quiz',
    payload: [{ type: 'choice', prompt: '¿Té?', answer: 'Sí', distractors: ['Yo'], reason: {} }],
  }),
};
const STEP_INDEXES = { reading: 2, listening: 3, quiz: 5 };
const params = { lessonId: LESSON.id };

type RenderOptions = Parameters<typeof renderScreen>[1] & {
  stepIndex?: number;
  module?: Partial<ModuleRead>;
};

/** Opens the downloaded lesson, which is the only one of its level, without a network. */
function renderOffline({ stepIndex = 0, module: overrides, ...options }: RenderOptions = {}) {
  const module = buildModule({ id: LESSON.moduleId, lessons: [LESSON], ...overrides });
  apiMock.onAny().networkError();
  return renderScreen(LessonScreen, {
    ...options,
    params,
    async seedDatabase(connection) {
      await saveDocument(connection, 'modules/es', [module]);
      await installTestPack(connection, { module, lessons: [LESSON] });
      await saveLessonProgress(connection, { id: LESSON.id, status: 'inProgress', stepIndex });
    },
  });
}

function getEnrollmentLevel() {
  return useAccountStore.getState().enrollments[0]?.level;
}

it('resumes a downloaded lesson at the stored step', async () => {
  await renderOffline({ stepIndex: STEP_INDEXES.reading });

  expect(await screen.findByText('Step 3 of 6 · Reading')).toBeOnTheScreen();
});

it('stores the step that is shown', async () => {
  const { database } = await renderOffline();

  await pressTexts('Next: vocabulary');
  await screen.findByText('Step 2 of 6 · Vocabulary');

  expect(await database.read((connection) => getResumeStepIndex(connection, LESSON.id))).toBe(1);
});

it('reports a step that cannot be stored and stays on the previous one', async () => {
  const { database } = await renderOffline();
  await screen.findByText('Next: vocabulary');
  jest.spyOn(database, 'write').mockRejectedValue(new Error('disk is full'));

  await pressTexts('Next: vocabulary');
  await screen.findByRole('status');

  expect(screen.getByText('Step 1 of 6 · Grammar')).toBeOnTheScreen();
});

it('keeps the quiz result until it can be stored', async () => {
  const { database } = await renderOffline({
    stepIndex: STEP_INDEXES.quiz,
    enrollment: { level: 'B1' },
  });
  await pressTexts('Sí', 'Check');
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk is full'));
  await pressTexts('Finish lesson');
  await screen.findByRole('status');

  await pressTexts('Finish lesson');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

it('needs internet for a lesson that is not downloaded', async () => {
  apiMock.onAny().networkError();

  await renderScreen(LessonScreen, { params });

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
});

it.each([
  ['a free learner', { tier: 'free' }],
  ['an expired subscriber', { tier: 'premium', expiresAt: '2020-01-01T00:00:00Z' }],
] as const)('locks a downloaded premium lesson for %s', async (_, entitlement) => {
  await renderOffline({ module: { order: 2 }, entitlement });

  expect(await screen.findByText('A Premium lesson')).toBeOnTheScreen();
});

it('opens a downloaded premium lesson for a subscriber', async () => {
  await renderOffline({ module: { order: 2 }, entitlement: { tier: 'premium' } });

  expect(await screen.findByText('Step 1 of 6 · Grammar')).toBeOnTheScreen();
});

it('leads to the paywall when the server refuses the lesson', async () => {
  apiMock.onGet(`/lessons/${LESSON.id}`).reply(403, buildErrorResponse('premium_required'));
  const { navigationActions } = await renderScreen(LessonScreen, { params });

  await pressTexts('See Premium');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Paywall', params: { destination: { params } } } },
  ]);
});

it('shows the meaning of a tapped word', async () => {
  await renderOffline({ stepIndex: STEP_INDEXES.reading });

  await pressTexts('amiga');

  expect(screen.getByText('friend')).toBeOnTheScreen();
});

it('offers the transcript to a learner who cannot listen', async () => {
  await renderOffline({ stepIndex: STEP_INDEXES.listening });

  await pressTexts('Can’t listen now', 'Show the text');

  expect(screen.getByText(/mi ciudad es Toledo/)).toBeOnTheScreen();
});

it('promotes offline after the last lesson of the level', async () => {
  await renderOffline({ stepIndex: STEP_INDEXES.quiz });

  await pressTexts('Sí', 'Check', 'Finish lesson');
  await screen.findByText('Level up!');

  expect(getEnrollmentLevel()).toBe('A2');
});

it('does not promote after the last lesson of a lower level', async () => {
  await renderOffline({ stepIndex: STEP_INDEXES.quiz, enrollment: { level: 'B1' } });

  await pressTexts('Sí', 'Check', 'Finish lesson');
  await screen.findByText('Lesson done!');

  expect(getEnrollmentLevel()).toBe('B1');
});
