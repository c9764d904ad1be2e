/** Binds French punctuation and an ellipsis to their word, so that a mark never wraps alone. */
export function bindPunctuation(text: string): string {
  return text.replace(/ (?=[?!:;»…])/g, '\u00a0').replaceAll('« ', '«\u00a0');
}
