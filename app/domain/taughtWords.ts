import { compact, escapeRegExp } from 'es-toolkit';

import type { VocabularyEntry } from '@/api/generated';

import { parseEmphasis } from './emphasis';

const LEADING_ARTICLE = /^\p{L}+[ '’]/u;

type Word = Pick<VocabularyEntry, 'word' | 'gender'>;

interface TextSegment {
  text: string;
  /** Present when `text` is a form of a taught word. */
  entry?: VocabularyEntry;
}

/** Returns the form that `example` marks, unless it is split, as a German separable verb is. */
export function findMarkedForm(example: string): string | undefined {
  const markedParts = parseEmphasis(example).filter(({ isEmphasized }) => isEmphasized);
  return markedParts.length === 1 ? markedParts[0]?.text : undefined;
}

/** Removes the article, which only a word with a gender has. */
export function getHeadword({ word, gender }: Word): string {
  return gender ? word.replace(LEADING_ARTICLE, '') : word;
}

export function listWordForms(word: Word, example: string): string[] {
  return compact([getHeadword(word), findMarkedForm(example)]);
}

export function splitAtTaughtWords(text: string, vocabulary: VocabularyEntry[]): TextSegment[] {
  const entriesByForm = new Map(
    vocabulary.flatMap((entry) =>
      [...listWordForms(entry, entry.example.text), ...entry.forms].map(
        (form) => [form.toLowerCase(), entry] as const,
      ),
    ),
  );
  // The longest form comes first, so that a phrase wins over a word inside it.
  const forms = [...entriesByForm.keys()].sort((first, second) => second.length - first.length);
  const pattern = new RegExp(`(?<!\\p{L})(${forms.map(escapeRegExp).join('|')})(?!\\p{L})`, 'iu');

  return compact(text.split(pattern)).map((part) => ({
    text: part,
    entry: entriesByForm.get(part.toLowerCase()),
  }));
}
