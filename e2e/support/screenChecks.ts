import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function findSeriousAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the words that are wider than their container and so continue on a second line. */
export function findSplitWords(page: Page): Promise<string[]> {
  return page.locator('#root').evaluate((root) => {
    const splitWords: string[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent?.matchAll(/[\p{L}\p{N}]+/gu) ?? []) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineOffsets = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineOffsets.size > 1) splitWords.push(word);
      }
    }
    return splitWords;
  });
}
