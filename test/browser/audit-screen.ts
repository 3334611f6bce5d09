import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/browser-user';
import { findClippedText } from './find-clipped-text';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const SCREENSHOT_SETTLE_MS = 400;

async function findAxeViolations(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  });
}

/**
 * Checks the current screen for clipped text at three widths, and with axe in both themes at the larger two.
 * With SCREENSHOT_DIRECTORY set, it also saves a picture of each variant.
 */
export async function auditScreen(page: Page, screenName: string) {
  const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
  const originalViewport = page.viewportSize();
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axeSource);

  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      const variantName = `${screenName}-${viewport.width}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS(
        'background-color',
        colorScheme === 'dark' ? 'rgb(13, 13, 13)' : 'rgb(255, 255, 255)',
      );
      if (screenshotDirectory) {
        await page.waitForTimeout(SCREENSHOT_SETTLE_MS);
        await page.screenshot({ path: join(screenshotDirectory, `${variantName}.png`) });
      }
      if (viewport !== SMALL_PHONE_VIEWPORT) expect(await findAxeViolations(page), variantName).toEqual([]);
    }
    await expect.poll(() => findClippedText(page), `${screenName}-${viewport.width}`).toEqual([]);
  }
  await page.setViewportSize(originalViewport);
}
