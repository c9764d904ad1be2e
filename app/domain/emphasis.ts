const EMPHASIS_MARKER = '**';

export function stripEmphasis(text: string): string {
  return text.replaceAll(EMPHASIS_MARKER, '');
}

export function parseEmphasis(text: string): { text: string; isEmphasized: boolean }[] {
  return text
    .split(EMPHASIS_MARKER)
    .map((part, index) => ({ text: part, isEmphasized: index % 2 === 1 }));
}
