import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/records';
import type { Question } from '@/domain/questions';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { createQuiz } from '../createQuiz';
import { QuizScreen } from '../QuizScreen';

// The real function draws its questions at random.
jest.mock('../createQuiz');

function buildQuestion(prompt: string): Question {
  return { type: 'choice', prompt, answer: 'Sí', distractors: ['Yo'], reason: {} };
}

beforeEach(() => jest.mocked(createQuiz).mockReturnValue([buildQuestion('¿Té?')]));

it('records the XP of a finished quiz', async () => {
  const { database } = await renderScreen(QuizScreen);

  await pressTexts('Sí', 'Check', 'See my result');
  await screen.findByText('Quiz done!');

  expect(await database.read((connection) => listRecords(connection, 'activity'))).toMatchObject([
    { type: 'quiz', xp: 10 },
  ]);
});

it('shows no result that could not be stored', async () => {
  const { database } = await renderScreen(QuizScreen);
  jest.spyOn(database, 'write').mockRejectedValue(new Error('disk is full'));

  await pressTexts('Sí', 'Check', 'See my result');
  await screen.findByRole('status');

  expect(screen.queryByText('Quiz done!')).toBeNull();
});

it('draws new questions after the summary', async () => {
  await renderScreen(QuizScreen);
  await pressTexts('Sí', 'Check', 'See my result');
  jest.mocked(createQuiz).mockReturnValue([buildQuestion('¿Café?')]);

  await pressTexts('New quiz');

  expect(await screen.findByText('¿Café?')).toBeOnTheScreen();
});

it('leads to the course when there are no questions', async () => {
  jest.mocked(createQuiz).mockReturnValue([]);
  const { navigationActions } = await renderScreen(QuizScreen);

  await pressTexts('Choose a lesson');

  expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Learn' } } }]);
});
