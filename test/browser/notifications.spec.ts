import type { Page } from '@playwright/test';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

function getBanner(page: Page) {
  return page.getByRole('region', { name: 'Notification' });
}

/** Playwright keeps every page focused, and cannot see the system's notifications, so this records them. */
function moveToBackground(page: Page) {
  return page.evaluate(`
    globalThis.notifications = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        notifications.push(this);
      }
    };
    document.hasFocus = () => false;
    dispatchEvent(new Event('blur'));
  `);
}

test('a banner announces a message, and a tap opens the chat', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await alice.openTab('Me');
  // Stops the banner from dismissing itself.
  await moveToBackground(alice.page);
  await bob.sendText(await bob.openChatWith(alice), 'See you at eight');
  await getBanner(alice.page)
    .getByRole('link', { name: /Bob.*See you at eight/ })
    .click();
  await expect(alice.getMessage('See you at eight')).toBeVisible();
  await expect(getBanner(alice.page)).toBeHidden();
});

test('the page title counts unread messages', async ({ createUser, createDevice }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const chatId = await bob.openChatWith(alice);
  await bob.sendText(chatId, 'one');
  await bob.sendText(chatId, 'two');
  await expect(alice.page).toHaveTitle('(2) Chats · Fernline');
  await alice.getChatRow('Bob').click();
  await expect(alice.page).toHaveTitle('Bob · Fernline');
});

test('in the background a system notification announces a message, and a click opens the chat', async ({
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([
    createUser('Alice', { permissions: ['notifications'] }),
    createDevice('Bob'),
  ]);
  await moveToBackground(alice.page);
  await bob.sendText(await bob.openChatWith(alice), 'hi');
  await expect
    .poll(() => alice.page.evaluate('notifications.map(({ title, body }) => [title, body])'))
    .toEqual([['Bob', 'hi']]);
  await alice.page.evaluate(`notifications[0].dispatchEvent(new Event('click'))`);
  await expect(alice.getMessage('hi')).toBeVisible();
});

test('the first banner asks for permission, and a refusal is explained', async ({
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await moveToBackground(alice.page);
  await bob.sendText(await bob.openChatWith(alice), 'The ridge last spring. Shall we go on Saturday?');
  await expect(getBanner(alice.page)).toBeVisible();
  await auditScreen(alice.page, 'notification-banner');

  await alice.page.context().grantPermissions([]);
  await alice.getButton('Turn on notifications').click();
  await expect(alice.page.getByRole('dialog')).toContainText('Notifications are off');
});

test('message text stays hidden after a reload once it is turned off', async ({
  createUser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await alice.page.goto('/settings/notifications');
  await alice.page.getByRole('switch', { name: 'Show message text' }).click();
  await auditScreen(alice.page, 'notification-settings');
  await alice.page.reload();
  await bob.sendText(await bob.openChatWith(alice), 'secret');
  await expect(getBanner(alice.page).getByRole('link')).toHaveAccessibleName('Bob · now New message');
});
