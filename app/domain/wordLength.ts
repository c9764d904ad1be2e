import { stripEmphasis } from './emphasis';

/** Returns the length of the longest part of `texts` that has no space or hyphen to wrap at. */
export function getMaxWordLength(...texts: string[]): number {
  const words = texts.flatMap((text) => stripEmphasis(text).split(/[ -]/));
  return Math.max(...words.map((word) => word.length));
}
