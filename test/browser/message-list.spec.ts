import { chooseMessageAction } from '../support/browser-chat';
import type { BrowserUser } from '../support/browser-user';
import { seedBrowserMessages } from '../support/seed-messages';
import { auditScreen } from './audit-screen';
import { expect, test } from './chat-fixtures';

const VIEWPORT_CENTER = { x: 195, y: 420 };
const SCROLL_STEP = 300;

async function getCenterMessage(user: BrowserUser) {
  const text = await user.page.evaluate(({ y }) => {
    const getDistance = (row: Element) => Math.abs(row.getBoundingClientRect().top - y);
    const [nearest] = [...document.querySelectorAll('article')].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    return nearest.innerText.split('\n')[0];
  }, VIEWPORT_CENTER);
  return user.getMessage(text);
}

/** Scrolls in steps, and checks that each moves the content by its distance. */
async function scrollSteadily(user: BrowserUser, deltaY: number, stepCount: number) {
  // The list ignores the pointer until its initial scroll has ended.
  await expect(user.page.getByRole('article').first()).not.toHaveCSS('pointer-events', 'none');
  await user.page.mouse.move(VIEWPORT_CENTER.x, VIEWPORT_CENTER.y);
  for (let step = 0; step < stepCount; step++) {
    const message = await getCenterMessage(user);
    const { y } = await message.boundingBox();
    await user.page.mouse.wheel(0, deltaY);
    const getOffsetError = async () => Math.abs((await message.boundingBox()).y - (y - deltaY));
    // Row positions are fractional, and the browser rounds the scroll offset to whole pixels.
    await expect.poll(getOffsetError, `step ${step}`).toBeLessThanOrEqual(1);
  }
}

test('the list opens at the first unread message, and the button counts those below', async ({
  server,
  alice,
  chatId,
}) => {
  await seedBrowserMessages(server, alice, { conversationId: chatId, messageCount: 400, unreadCount: 200 });
  await alice.getChatRow('Bob').click();
  await expect(alice.getText('200 new messages')).toBeInViewport();
  await expect(alice.getMessage('message 200')).toBeInViewport();
  await expect(alice.page.getByLabel(/^18\d unread below$/)).toBeVisible();
  await auditScreen(alice.page, 'conversation-unread');

  await alice.getButton('Jump to latest').click();
  await expect(alice.getMessage('message 399')).toBeInViewport();
  await expect(alice.page).toHaveTitle('Bob · Fernline');
});

test('paging back never moves what is being read', async ({ server, alice, chatId }) => {
  await seedBrowserMessages(server, alice, { conversationId: chatId, messageCount: 400 });
  await alice.getChatRow('Bob').click();
  await expect(alice.getMessage('message 399')).toBeInViewport();
  await scrollSteadily(alice, -SCROLL_STEP, 18);
  await expect(await getCenterMessage(alice)).toContainText(/message 2[67]\d/);
});

test('paging forward to the last page never moves what is being read', async ({ server, alice, chatId }) => {
  const messageIds = await seedBrowserMessages(server, alice, { conversationId: chatId, messageCount: 145 });
  await alice.page.goto(`/chat/${chatId}?messageId=${messageIds[0]}`);
  await expect(alice.getMessage('message 0')).toBeInViewport();
  await scrollSteadily(alice, SCROLL_STEP, 15);
  await expect(await getCenterMessage(alice)).toContainText(/message 1[01]\d/);
});

test('an incoming message leaves the position alone, and sending goes to the end', async ({
  server,
  alice,
  bob,
  chatId,
}) => {
  await seedBrowserMessages(server, alice, { conversationId: chatId, messageCount: 45 });
  await alice.getChatRow('Bob').click();
  await expect(alice.getMessage('message 44')).toBeInViewport();
  await scrollSteadily(alice, -SCROLL_STEP, 2);
  const readMessage = await getCenterMessage(alice);
  const originalBox = await readMessage.boundingBox();

  await bob.sendText(chatId, 'incoming');
  await expect(alice.page.getByLabel('1 unread below')).toBeVisible();
  expect(await readMessage.boundingBox()).toEqual(originalBox);

  await alice.sendText('outgoing');
  await expect(alice.getMessage('outgoing')).toBeInViewport({ ratio: 1 });
});

test('search ignores case and accents, and jumps to each match', async ({ server, alice, chatId }) => {
  const texts = { 3: 'Meet at the Café Crème', 700: 'the CAFE was shut' };
  const createContent = (index: number) => ({ text: texts[index] ?? `message ${index}` });
  await seedBrowserMessages(server, alice, { conversationId: chatId, messageCount: 1000, createContent });
  await alice.getChatRow('Bob').click();
  await alice.getButton('Search in chat').click();
  await alice.getField('Search in chat').fill('café');
  await expect(alice.getText('1 of 2')).toBeVisible();
  await expect(alice.getMessage(texts[700])).toBeInViewport();

  await alice.getButton('Older match').click();
  await expect(alice.getMessage(texts[3])).toBeInViewport();
  await auditScreen(alice.page, 'conversation-search');
});

test('a search counts a new match, and stays on the current one', async ({ alice, bob, chatId }) => {
  await bob.sendText(chatId, 'north gate');
  await alice.getButton('Search in chat').click();
  await alice.getField('Search in chat').fill('north');
  await expect(alice.getText('1 of 1')).toBeVisible();

  await bob.sendText(chatId, 'north it is');
  await expect(alice.getText('2 of 2')).toBeVisible();
});

test('a search keeps its position during a selection', async ({ alice, bob, chatId }) => {
  for (const text of ['north gate', 'north it is', 'see you']) await bob.sendText(chatId, text);
  await expect(alice.getMessage('see you')).toBeVisible();
  await alice.getButton('Search in chat').click();
  await alice.getField('Search in chat').fill('north');
  await alice.getButton('Older match').click();

  await chooseMessageAction(alice, 'see you', 'Select');
  await expect(alice.getField('Search in chat')).toBeHidden();
  await alice.getButton('Cancel selection').click();
  await expect(alice.getText('2 of 2')).toBeVisible();
});

test('the list follows a burst of incoming messages', async ({ alice, bob, chatId }) => {
  for (let index = 0; index < 60; index++)
    await bob.queueText(chatId, `message ${index}${'\nmore'.repeat(index % 4)}`);
  await bob.sendText(chatId, 'last');
  await expect(alice.getMessage('last')).toBeInViewport({ ratio: 1 });
});
