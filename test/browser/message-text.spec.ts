import type { Locator } from '@playwright/test';
import { LIMITS, SECOND_MS } from '@protocol/limits';
import { chooseMessageAction, getQuote } from '../support/browser-chat';
import { auditScreen } from './audit-screen';
import { expect, readClipboard, test } from './chat-fixtures';

const HEBREW_QUESTION = 'שלום Anna, מה נשמע?';

/** How far the last character is from the text's left edge, and the text from its element's right edge. */
function measureRightToLeftGaps(locator: Locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element.firstChild);
    const textBox = range.getBoundingClientRect();
    range.setStart(element.firstChild, element.textContent.length - 1);
    const gaps = [
      range.getBoundingClientRect().left - textBox.left,
      element.getBoundingClientRect().right - textBox.right,
    ];
    return gaps.map((gap) => Math.abs(Math.round(gap)));
  });
}

test('Hebrew is right-to-left in the composer, bubble, quote and chat row', async ({ alice }) => {
  await alice.getField('Message').fill(HEBREW_QUESTION);
  await expect(alice.getField('Message')).toHaveCSS('direction', 'rtl');
  await expect(alice.getField('Message')).toHaveCSS('text-align', 'right');
  await alice.getButton('Send').click();
  expect(await measureRightToLeftGaps(alice.getMessage(HEBREW_QUESTION).getByText(HEBREW_QUESTION))).toEqual([
    0, 0,
  ]);

  await alice.getButton('Back').click();
  expect(await measureRightToLeftGaps(alice.getChatRow('Bob').getByText(HEBREW_QUESTION))).toEqual([0, 0]);

  await alice.getChatRow('Bob').click();
  await chooseMessageAction(alice, HEBREW_QUESTION, 'Reply');
  await alice.sendText('All good, thanks for asking');
  const quote = getQuote(alice, 'All good, thanks for asking', HEBREW_QUESTION);
  expect(await measureRightToLeftGaps(quote.getByText(HEBREW_QUESTION))).toEqual([0, 0]);
});

test('Enter sends, except while an input method is composing', async ({ alice, bob, chatId }) => {
  const field = alice.getField('Message');
  await field.fill('にほん');
  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await field.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await expect(field).toHaveValue('にほん');

  await field.press('Enter');
  await alice.sendText('next');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['にほん', 'next']);
});

test('Shift+Enter breaks the line, and the field grows up to its limit', async ({ alice, bob, chatId }) => {
  const field = alice.getField('Message');
  await field.fill('one');
  await field.press('Shift+Enter');
  await expect(field).toHaveCSS('height', '70px');
  await alice.page.keyboard.insertText('2\n3\n4\n5\n6');
  await expect(field).toHaveCSS('height', '120px');

  await field.press('Enter');
  await expect(field).toHaveCSS('height', '48px');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['one\n2\n3\n4\n5\n6']);
});

test('a long message is collapsed, yet copies and expands whole', async ({ alice, bob, chatId }) => {
  const text = `${'я'.repeat(10_000)}END`;
  await bob.sendText(chatId, text);
  await expect(alice.getText(/^я+…$/)).toBeInViewport({ ratio: 1 });
  await chooseMessageAction(alice, /^я+…$/, 'Copy');
  await expect.poll(() => readClipboard(alice)).toBe(text);

  const collapsedBox = await alice.getText(/^я+…$/).boundingBox();
  await alice.getButton('Read more').click();
  await expect(alice.getButton('Jump to latest')).toBeVisible();
  // The start of the text stays on screen.
  const expandedBox = await alice.getText(text).boundingBox();
  expect(expandedBox.y).toBeLessThanOrEqual(collapsedBox.y);
  expect(expandedBox.y).toBeGreaterThan(0);
});

test('text over the limit is refused and stays in the field', async ({ alice }) => {
  const text = 'я'.repeat(LIMITS.messageTextBytes / 2 + 1);
  await alice.sendText(text);
  await expect(alice.page.getByRole('alert')).toContainText('The limit is 64 KB');
  await expect(alice.getField('Message')).toHaveValue(text);
});

test('only emoji-only messages are large', async ({ alice, bob, chatId }) => {
  const expectedSizes = {
    '❤️': '40px',
    '👍🏽': '40px',
    '🇧🇷': '40px',
    '👩🏽‍💻': '40px',
    '123': '16px',
    '#': '16px',
  };
  for (const [text, expectedSize] of Object.entries(expectedSizes)) {
    await bob.sendText(chatId, text);
    await expect(alice.getText(text)).toHaveCSS('font-size', expectedSize);
  }
});

test('a draft shows in the chat list, and returns with its reply after a restart', async ({
  alice,
  bob,
  chatId,
}) => {
  await bob.sendText(chatId, 'Saturday?');
  await chooseMessageAction(alice, 'Saturday?', 'Reply');
  await alice.getField('Message').fill('yes');
  await alice.getButton('Back').click();
  await expect(alice.getField('Search chats')).toBeVisible();
  // A history traversal that is still running would abort the reload.
  await expect(alice.page).not.toHaveURL(/\/chat\//);
  await alice.page.reload();
  await expect(alice.getChatRow('Bob')).toContainText(/Draft:\s*yes/);

  await alice.getChatRow('Bob').click();
  await expect(alice.getField('Message')).toHaveValue('yes');
  await expect(alice.getText('Replying to Bob')).toBeVisible();
});

test('Edit changes a message and then restores the draft', async ({ alice, bob, chatId }) => {
  await alice.sendText('at seven');
  await alice.getField('Message').fill('unfinished');
  await chooseMessageAction(alice, 'at seven', 'Edit');
  await expect(alice.getField('Message')).toHaveValue('at seven');
  await alice.getField('Message').fill('at eight');
  await auditScreen(alice.page, 'conversation-edit');
  await alice.getButton('Save').click();

  await expect(alice.getMessage('at eight')).toContainText('Edited');
  await expect(alice.getField('Message')).toHaveValue('unfinished');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['at eight']);
});

test('a refused edit is undone, with the reason', async ({ server, alice }) => {
  await alice.sendText('at seven');
  await expect(alice.getMessage('at seven').getByLabel('Delivered')).toBeVisible();
  alice.network.goOffline();
  await chooseMessageAction(alice, 'at seven', 'Edit');
  await alice.getField('Message').fill('at eight');
  await alice.getButton('Save').click();
  await expect(alice.getMessage('at eight')).toBeVisible();

  await server.clock.advanceBy(LIMITS.editWindowMs + SECOND_MS);
  alice.network.goOnline();
  await expect(alice.page.getByRole('alert')).toContainText('Messages can be edited for one hour');
  await expect(alice.getMessage('at seven')).toBeVisible();
});
