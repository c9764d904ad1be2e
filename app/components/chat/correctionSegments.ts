import type { Correction } from '@/api/generated';

export interface CorrectionSegment {
  kind: 'unchanged' | 'removed' | 'inserted';
  text: string;
}

/** Splits `original` at its changes. An inserted segment follows the one that it replaces. */
export function splitCorrection({ original, changes }: Correction): CorrectionSegment[] {
  const segments = changes.flatMap<CorrectionSegment>(({ start, end, replacement }, index) => [
    { kind: 'unchanged', text: original.slice(changes[index - 1]?.end, start) },
    { kind: 'removed', text: original.slice(start, end) },
    { kind: 'inserted', text: replacement },
  ]);
  segments.push({ kind: 'unchanged', text: original.slice(changes.at(-1)?.end) });
  return segments.filter(({ text }) => text !== '');
}
