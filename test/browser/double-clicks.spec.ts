import type { Locator } from '@playwright/test';
import { requestHistory } from '@/lib/backup/request-history';
import { listLinkedDevices } from '../../server/devices/device-lifecycle';
import { chooseMessageAction } from '../support/browser-chat';
import { DESKTOP_VIEWPORT, type BrowserUser } from '../support/browser-user';
import { expect, test } from './chat-fixtures';

// `pauseAt` refuses a time that has already passed.
const PAUSE_OFFSET_MS = 10_000;

/** Whatever follows happens within one instant for the page's timers, however slow the machine is. */
async function pauseTimers({ page }: BrowserUser) {
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
}

async function completeDoubleClick(control: Locator) {
  await control.hover();
  await control.page().mouse.down({ clickCount: 2 });
  await control.page().mouse.up({ clickCount: 2 });
}

function isHitTarget(control: Locator) {
  return control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

test('the second click on Send cannot reach the microphone', async ({ alice }) => {
  await alice.getField('Message').fill('hello');
  await pauseTimers(alice);
  await alice.getButton('Send').click();
  expect(await isHitTarget(alice.getButton('Record voice note'))).toBe(false);
});

test('the second click on Save does not send the draft', async ({ alice }) => {
  await alice.sendText('at eight');
  await alice.getField('Message').fill('unfinished');
  await chooseMessageAction(alice, 'at eight', 'Edit');
  await alice.getButton('Save').click();
  await completeDoubleClick(alice.getButton('Send'));
  await expect(alice.getField('Message')).toHaveValue('unfinished');
});

test("the second click on Approve does not approve another device's request", async ({
  server,
  alice,
  bob,
  chatId,
  createDevice,
}) => {
  const [phone] = await listLinkedDevices(server.context.database, alice.userId);
  for (const requester of [await createDevice(alice), await createDevice(alice)]) {
    await requestHistory(requester.client, phone.id);
    await requester.waitForEmptyOutbox();
  }
  // The mailbox is ordered, so both requests arrive before this message.
  await bob.sendText(chatId, 'hello');
  await expect(alice.getMessage('hello')).toBeVisible();

  await alice.confirmDialog('Approve');
  await completeDoubleClick(alice.getButton('Approve'));
  await expect(alice.getButton('Approve')).toBeVisible();
});

test('both clicks count on a control that was already there', async ({ alice }) => {
  await alice.page.goto('/group/new');
  await alice.page.getByRole('radio', { name: 'Public' }).click();
  const historySwitch = alice.page.getByRole('switch');
  await historySwitch.click();
  await completeDoubleClick(historySwitch);
  await expect(historySwitch).toBeChecked();
});

test.describe('on a wide screen', () => {
  test.use({ aliceOptions: { viewport: DESKTOP_VIEWPORT } });

  test.beforeEach(async ({ alice, bob, chatId }) => {
    await bob.sendText(chatId, 'hello');
    await chooseMessageAction(alice, 'hello', 'Select');
  });

  test('two clicks on Forward open one picker', async ({ alice }) => {
    await alice.getButton('Forward').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await alice.confirmDialog('Close');
    await expect(alice.page.getByRole('dialog')).toHaveCount(0);
  });

  test('the second click on Forward does not dismiss the picker', async ({ alice }) => {
    await pauseTimers(alice);
    await alice.getButton('Forward').click();
    await expect(alice.getField('Add a comment')).toBeVisible();
    await alice.page.mouse.down();
    await alice.page.mouse.up();
    await expect(alice.getField('Add a comment')).toBeVisible();
  });
});
