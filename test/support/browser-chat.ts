import { expect, type Locator, type Page } from '@playwright/test';
import type { AppPage } from './app-page';

const SWIPE_STEP_COUNT = 8;

export async function chooseMessageAction(user: AppPage, messageText: string | RegExp, action: string) {
  // A reply quotes the same text further down.
  await user
    .getMessage(messageText)
    .first()
    .getByText(messageText, { exact: true })
    .click({ button: 'right' });
  await user.chooseMenuItem(action);
}

/** The pressable quote inside the reply whose own text is `replyText`. */
export function getQuote(user: AppPage, replyText: string, quotedText: string) {
  return user.getMessage(replyText).getByRole('button', { name: quotedText });
}

/** Resolves once the slider has advanced. Its values are recorded, because it resets when the note ends. */
export async function playVoiceNote(user: AppPage) {
  const sliderValues = await user.page.evaluateHandle(() => {
    const values = [0];
    const observer = new MutationObserver(() =>
      values.push(Number(document.querySelector('[role=slider]')?.ariaValueNow ?? 0)),
    );
    observer.observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
    return values;
  });
  await user.getButton('Play voice note').click();
  await expect.poll(async () => Math.max(...(await sliderValues.jsonValue()))).toBeGreaterThan(0);
}

/** Puts a finger on the centre of `target`. The context needs `hasTouch`. */
export async function startTouch(page: Page, target: Locator) {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });
  return {
    async moveBy(deltaX: number, deltaY: number) {
      for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
        const fraction = step / SWIPE_STEP_COUNT;
        const point = { x: origin.x + deltaX * fraction, y: origin.y + deltaY * fraction };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
