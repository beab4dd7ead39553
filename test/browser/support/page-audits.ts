import type { Locator, Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'a, button, input, textarea, [role=radio], [role=switch], [role=tab]';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export async function listAxeViolations(page: Page): Promise<string[]> {
  // Once per document. @axe-core/playwright would evaluate the 1 MB source for every audit.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (tags) => window.axe.run({ runOnly: tags, resultTypes: ['violations'] }),
    WCAG_22_AA_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** The names of the controls that are too small for a thumb. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.innerText),
      MIN_TARGET_SIZE,
    );
}

/** The texts and controls that reach past the left or right edge of the window. */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page
    .getByRole('main')
    .or(page.getByRole('navigation'))
    .locator(`[dir], ${CONTROL_SELECTOR}`)
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
        })
        .map((element) => element.ariaLabel ?? element.innerText),
    );
}

/** The characters of an element's text as they appear on screen, from left to right. */
export function readLeftToRight(text: Locator): Promise<string> {
  return text.evaluate((element) => {
    const textNode = element.firstChild as Text;
    const glyphs = textNode.data.split('').map((character, index) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return { character, bounds: range.getBoundingClientRect() };
    });
    return glyphs
      .filter(({ bounds }) => bounds.width > 0)
      .sort((first, second) => first.bounds.left - second.bounds.left)
      .map(({ character }) => character)
      .join('');
  });
}

/** The words that wrap where they have no hyphen, soft hyphen or zero-width space. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode as Text;
      if (getComputedStyle(textNode.parentNode as Element).whiteSpace === 'nowrap') continue;
      // The rectangles of the letter after a soft hyphen include the hyphen on the previous line.
      for (const match of textNode.data.matchAll(/(?<!\u00AD)[\p{L}\p{M}\p{N}]+[.,:?!]?/gu)) {
        const range = new Range();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(`"${match[0]}" in "${textNode.data}"`);
      }
    }
    return brokenWords;
  });
}
