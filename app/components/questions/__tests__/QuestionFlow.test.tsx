import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { Question } from '@/domain/questions';
import type { Services } from '@/services/types';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { buildSpeechAttempt, completeScoring, createFakeMicrophone } from '@testing/speech';

import { QuestionFlow } from '../QuestionFlow';

const DEFAULTS = { translation: {}, alternatives: [], reason: { en: 'The reason.' } };
const CHOICE: Question = {
  ...DEFAULTS,
  type: 'choice',
  prompt: '¿Té?',
  answer: 'Sí',
  distractors: ['Yo'],
};
const GAP: Question = {
  ...DEFAULTS,
  type: 'gap',
  text: 'Ana ___ bien.',
  hint: null,
  answer: 'está',
  distractors: [],
};
const ORDER: Question = { ...DEFAULTS, type: 'order', answer: 'Soy de Lima.' };
const MATCH: Question = {
  ...DEFAULTS,
  type: 'match',
  pairs: [
    ['yo', 'soy'],
    ['tú', 'eres'],
  ],
};
const DICTATION: Question = { ...DEFAULTS, type: 'dictation', answer: 'Hola.' };
const SPEAK: Question = { ...DEFAULTS, type: 'speak', answer: 'Soy Ana.', distractors: ['Es yo.'] };

async function renderFlow(questions: Question[], services?: Partial<Services>) {
  const onFinish = jest.fn();
  const rendered = await renderScreen(
    () => (
      <QuestionFlow
        questions={questions}
        targetLang="es"
        renderHeader={() => null}
        onFinish={onFinish}
      />
    ),
    { services },
  );
  return { ...rendered, onFinish };
}

afterEach(() => act(() => onlineManager.setOnline(true)));

it('shows the right answer and the reason after a wrong answer', async () => {
  await renderFlow([ORDER]);

  await pressTexts('de', 'Soy', 'Lima', 'Check');

  expect(screen.getByText('Soy de Lima.')).toBeOnTheScreen();
  expect(screen.getByText('The reason.')).toBeOnTheScreen();
});

it.each([
  ['Sí', 'success'],
  ['Yo', 'failure'],
])('answers option %s with the %s haptic pattern', async (option, expectedPattern) => {
  const { services } = await renderFlow([CHOICE]);

  await pressTexts(option, 'Check');

  expect(services.haptics.playPattern).toHaveBeenCalledWith(expectedPattern);
});

it('asks a missed question again and scores its first attempt', async () => {
  const { onFinish } = await renderFlow([CHOICE]);

  await pressTexts('Yo', 'Check', 'Next question', 'Sí', 'Check', 'Continue');

  expect(onFinish).toHaveBeenCalledWith({ correctCount: 0, questionCount: 1 });
});

it('marks a missing accent', async () => {
  await renderFlow([GAP]);

  await fireEventAsync.changeText(screen.getByLabelText('Your answer'), 'esta');
  await pressTexts('Check');

  expect(screen.getByText('Watch the accents')).toBeOnTheScreen();
});

it('returns a tapped word to the bank', async () => {
  await renderFlow([ORDER]);

  await pressTexts('Lima', 'Lima', 'Soy', 'de', 'Lima', 'Check');

  expect(screen.getByText('¡Muy bien!')).toBeOnTheScreen();
});

it('lets a pair be changed before the check', async () => {
  await renderFlow([MATCH]);

  await pressTexts('yo', 'eres', 'eres', 'tú', 'soy', 'yo', 'Check');

  expect(screen.getByText('¡Muy bien!')).toBeOnTheScreen();
});

it('skips a dictation that the learner cannot hear', async () => {
  const { onFinish } = await renderFlow([DICTATION, CHOICE]);

  await pressTexts('Can’t listen now', 'Sí', 'Check', 'Continue');

  expect(onFinish).toHaveBeenCalledWith({ correctCount: 1, questionCount: 1 });
});

describe('a spoken question', () => {
  it('is graded by its pronunciation score', async () => {
    const { services } = await renderFlow([SPEAK]);

    await completeScoring(services, buildSpeechAttempt('Soy Ana.', 90));

    expect(await screen.findByText('¡Muy bien!')).toBeOnTheScreen();
  });

  it('becomes a tap question when the microphone is denied', async () => {
    await renderFlow([SPEAK], { microphone: createFakeMicrophone('denied') });

    expect(await screen.findByRole('radio', { name: 'Soy Ana.' })).toBeOnTheScreen();
  });

  it('becomes a tap question when the network is lost', async () => {
    await renderFlow([SPEAK]);

    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByRole('radio', { name: 'Soy Ana.' })).toBeOnTheScreen();
  });

  it('keeps the tapped option when the network returns', async () => {
    onlineManager.setOnline(false);
    await renderFlow([SPEAK]);
    await pressTexts('Soy Ana.');

    await act(async () => onlineManager.setOnline(true));

    expect(screen.getByRole('radio', { name: 'Soy Ana.' })).toBeChecked();
  });

  it('becomes a tap question when the learner cannot speak', async () => {
    await renderFlow([SPEAK]);

    await pressTexts('Can’t speak now');

    expect(screen.getByRole('radio', { name: 'Soy Ana.' })).toBeOnTheScreen();
  });
});
