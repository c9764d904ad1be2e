import type { VocabularyEntry } from '@/api/generated';

import { splitAtTaughtWords } from '../taughtWords';

function buildEntry(word: string, overrides: Partial<VocabularyEntry> = {}): VocabularyEntry {
  const example = { text: '', translation: {} };
  return {
    word,
    partOfSpeech: 'phrase',
    gender: null,
    forms: [],
    translation: {},
    example,
    picture: null,
    ...overrides,
  };
}

function listMarkedTexts(text: string, ...vocabulary: VocabularyEntry[]) {
  return splitAtTaughtWords(text, vocabulary).flatMap((segment) =>
    segment.entry ? segment.text : [],
  );
}

it('marks a noun without its article, in any case', () => {
  expect(listMarkedTexts('Hôtel du Nord', buildEntry("l'hôtel", { gender: 'masculine' }))).toEqual([
    'Hôtel',
  ]);
});

it('marks a listed form', () => {
  expect(listMarkedTexts('Yo soy Ana.', buildEntry('ser', { forms: ['soy'] }))).toEqual(['soy']);
});

it('does not mark a part of a word with an accented letter', () => {
  expect(listMarkedTexts('Así será.', buildEntry('ser'))).toEqual([]);
});

it('prefers a phrase to a word inside it', () => {
  expect(listMarkedTexts('Hasta luego.', buildEntry('hasta'), buildEntry('hasta luego'))).toEqual([
    'Hasta luego',
  ]);
});

it('keeps the whole text', () => {
  const segments = splitAtTaughtWords('Hola, ¿qué tal? Bien.', [buildEntry('¿qué tal?')]);

  expect(segments.map(({ text }) => text)).toEqual(['Hola, ', '¿qué tal?', ' Bien.']);
});
