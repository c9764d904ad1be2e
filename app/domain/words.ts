import type { TargetLanguage } from '@/api/generated';

const MAX_ID_CHARACTER_COUNT = 200;

/** Every device derives the same ID for a word, whatever its case, spacing or apostrophe. */
export function getWordId(targetLang: TargetLanguage, word: string): string {
  const normalizedWord = word
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
  return `${targetLang}:${[...normalizedWord].slice(0, MAX_ID_CHARACTER_COUNT).join('')}`;
}
