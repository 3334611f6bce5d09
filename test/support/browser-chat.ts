import type { Locator, Page } from '@playwright/test';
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
