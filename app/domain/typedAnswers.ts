import { intersection } from 'es-toolkit';

/** An `accentMismatch` is accepted, and the learner is shown the right spelling. */
export type Verdict = 'correct' | 'accentMismatch' | 'incorrect';

/** Removes case, spacing, punctuation, and letters that a foreign keyboard replaces by two. */
function normalizeText(text: string): string {
  return text
    .replace(/[’‘ʼ´`]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .replace(/ ?' ?/g, "'")
    .trim();
}

/** A hyphen counts as a space ("est-ce") or as nothing ("e-mail"). */
function listSpellings(text: string): string[] {
  return [text, text.replaceAll('-', '')].map(normalizeText);
}

/** An umlaut loses its dots ("fur") or is written with an e ("fuer"). */
function listUnaccentedSpellings(text: string): string[] {
  return listSpellings(text)
    .flatMap((spelling) => [spelling, spelling.replace(/[äöü]/g, '$&e')])
    .map((spelling) => spelling.normalize('NFD').replace(/\p{M}/gu, ''));
}

export function checkTypedAnswer(typedText: string, acceptedAnswers: string[]): Verdict {
  const hasMatch = (listVariants: (text: string) => string[]): boolean =>
    intersection(listVariants(typedText), acceptedAnswers.flatMap(listVariants)).length > 0;

  if (hasMatch(listSpellings)) return 'correct';
  return hasMatch(listUnaccentedSpellings) ? 'accentMismatch' : 'incorrect';
}
