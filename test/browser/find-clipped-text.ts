import type { Page } from '@playwright/test';

/** Lists the text that leaves its button, is cut off with no way to scroll to it, or wraps after a few letters. */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    const MIN_WRAPPED_WIDTH_EM = 3;
    const AXES = [
      { overflow: 'overflowX', start: 'left', end: 'right' },
      { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ] as const;

    function isClipped(element: Element, { overflow, start, end }: (typeof AXES)[number]) {
      const bounds = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const overflowMode = getComputedStyle(ancestor)[overflow];
        if (overflowMode === 'auto' || overflowMode === 'scroll') return false;
        if (overflowMode === 'visible' && ancestor.role !== 'button') continue;
        const frame = ancestor.getBoundingClientRect();
        if (bounds[start] < frame[start] - TOLERANCE_PX || bounds[end] > frame[end] + TOLERANCE_PX)
          return true;
      }
      return false;
    }

    function isTooNarrow(element: Element) {
      const { width, height } = element.getBoundingClientRect();
      const { fontSize, lineHeight } = getComputedStyle(element);
      return height > 2.5 * parseFloat(lineHeight) && width < MIN_WRAPPED_WIDTH_EM * parseFloat(fontSize);
    }

    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => element.textContent !== '' && element.checkVisibility({ opacityProperty: true }))
      .filter((element) => !element.closest('[inert], [aria-hidden="true"]'))
      .filter((element) => isTooNarrow(element) || AXES.some((axis) => isClipped(element, axis)))
      .map((element) => element.textContent);
  });
}
