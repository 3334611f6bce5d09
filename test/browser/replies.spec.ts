import { join } from 'node:path';
import { changeMessage } from '@/lib/messages/message-actions';
import { chooseMessageAction, getQuote, startTouch } from '../support/browser-chat';
import { DESKTOP_VIEWPORT, type BrowserUser } from '../support/browser-user';
import { seedBrowserMessages } from '../support/seed-messages';
import type { TestDevice } from '../support/test-device';
import { auditScreen } from './audit-screen';
import { expect, test } from './chat-fixtures';

const PHOTO_PATHS = [1, 2, 3].map((number) => join(__dirname, `../fixtures/photos/order-${number}.jpg`));

async function sendFiles(user: BrowserUser, pickerName: string, files) {
  const fileChooser = user.page.waitForEvent('filechooser');
  await user.getButton('Attach').click();
  await user.chooseMenuItem(pickerName);
  await (await fileChooser).setFiles(files);
  await user.getButton('Send').click();
}

async function getLastContent(device: TestDevice, chatId: string) {
  return (await device.listMessages(chatId)).at(-1)?.body.content;
}

test.describe('with a mouse and keyboard', () => {
  test.use({ aliceOptions: { viewport: DESKTOP_VIEWPORT } });

  test('a quote follows an edit, and vanishes with a deletion', async ({ alice, bob, chatId }) => {
    const messageId = await bob.sendText(chatId, 'code 1234');
    await alice.getMessage('code 1234').hover();
    await alice.getButton('Reply').click();
    await alice.sendText('thanks');
    await expect(getQuote(alice, 'thanks', 'Bob code 1234')).toBeVisible();

    await changeMessage(bob.client, messageId, { kind: 'edit', text: 'code 4471' });
    await expect(getQuote(alice, 'thanks', 'code 4471')).toBeVisible();
    await changeMessage(bob.client, messageId, { kind: 'delete' });
    await expect(alice.getMessage('thanks')).toContainText('Original message was deleted');
    await expect(alice.page.getByText('code 4471')).toHaveCount(0);
  });

  test('the keyboard alone starts a reply, and Esc drops it', async ({ alice, bob, chatId }) => {
    await bob.sendText(chatId, 'Saturday?');
    await expect(alice.getButton('Message options')).toBeAttached();
    await expect(alice.getMessage('Saturday?')).toBeVisible();
    await alice.getField('Message').press('Shift+Tab');
    await alice.page.keyboard.press('Shift+Tab');
    await expect(alice.getButton('Message options')).toBeFocused();
    await alice.page.keyboard.press('Enter');
    await alice.page.getByRole('menuitem', { name: 'Reply' }).press('Enter');
    await expect(alice.getText('Replying to Bob')).toBeVisible();
    await expect(alice.getField('Message')).toBeFocused();

    await alice.page.keyboard.press('Escape');
    await expect(alice.getText('Replying to Bob')).toBeHidden();
  });
});

test.describe('with a touch screen', () => {
  test.use({ aliceOptions: { hasTouch: true, isMobile: true } });

  test('a swipe replies, also to a pending message', async ({ alice }) => {
    alice.network.goOffline();
    // The banner moves the rows when it appears.
    await expect(alice.getText("You're offline")).toBeVisible();
    await alice.sendText('Saturday?');
    const touch = await startTouch(alice.page, alice.getMessage('Saturday?'));
    await touch.moveBy(120, 0);
    await touch.release();
    await expect(alice.getText('Replying to yourself')).toBeVisible();
    await alice.sendText('or Sunday');
    await expect(getQuote(alice, 'or Sunday', 'You Saturday?')).toBeVisible();
  });
});

test('a quote jumps to the first of 5,000 messages, and the down button retraces the jumps', async ({
  server,
  alice,
  chatId,
}) => {
  const quotedIndexes = { 4999: 3000, 3000: 2970, 2970: 0 };
  await seedBrowserMessages(server, alice, {
    conversationId: chatId,
    messageCount: 5000,
    createContent: (index, messageIds) =>
      index in quotedIndexes
        ? { text: `reply ${index}`, replyTo: { messageId: messageIds[quotedIndexes[index]] } }
        : { text: `message ${index}` },
  });
  // A highlight can expire before an assertion samples it, so its row keeps a marker.
  await alice.page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const highlightedRow = document.querySelector('article[aria-current=true]');
      if (!highlightedRow) return;
      document.querySelector('[data-last-highlighted]')?.removeAttribute('data-last-highlighted');
      highlightedRow.setAttribute('data-last-highlighted', '');
    });
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-current'] });
  });
  const getHighlightedMessage = (text: string) =>
    alice.getMessage(text).and(alice.page.locator('[data-last-highlighted]'));
  await alice.getChatRow('Bob').click();

  await getQuote(alice, 'reply 4999', 'reply 3000').click();
  await getQuote(alice, 'reply 3000', 'reply 2970').click();
  await getQuote(alice, 'reply 2970', 'message 0').click();
  await expect(getHighlightedMessage('message 0')).toBeInViewport();

  for (const text of ['reply 2970', 'reply 3000', 'reply 4999']) {
    await alice.getButton('Return to reply').click();
    await expect(getHighlightedMessage(text)).toBeInViewport();
  }
});

test.describe('with a microphone', () => {
  test.use({ aliceOptions: { permissions: ['microphone'] } });

  test('a reply that is only a photo, a file or a voice note keeps its quote', async ({
    alice,
    bob,
    chatId,
  }) => {
    const messageId = await bob.sendText(chatId, 'Show me');
    const sendersByKind = {
      photo: () => sendFiles(alice, 'Photo or video', PHOTO_PATHS[0]),
      file: () =>
        sendFiles(alice, 'File', { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') }),
      voice: async () => {
        await alice.getButton('Record voice note').hover();
        await alice.page.mouse.down();
        await expect(alice.page.getByRole('timer')).not.toHaveText('0:00');
        await alice.page.mouse.up();
      },
    };
    for (const [kind, sendAttachment] of Object.entries(sendersByKind)) {
      await chooseMessageAction(alice, 'Show me', 'Reply');
      await sendAttachment();
      await expect
        .poll(() => getLastContent(bob, chatId))
        .toMatchObject({ text: '', attachments: [{ kind }], replyTo: { messageId } });
      await expect(alice.getText('Replying to Bob')).toBeHidden();
    }
    await expect(alice.getButton('Bob Show me')).toHaveCount(3);
    await auditScreen(alice.page, 'conversation-attachment-replies');
  });
});

test('a quote names one photo of a set, and shows its thumbnail', async ({ alice }) => {
  await sendFiles(alice, 'Photo or video', PHOTO_PATHS);
  await expect(alice.page.getByRole('article').getByLabel('Delivered')).toBeVisible();
  const secondPhoto = alice.getButton('Open photo').nth(1);
  await secondPhoto.click({ button: 'right' });
  await alice.chooseMenuItem('Reply');
  await alice.sendText('This one');

  const imageSelector = 'img[src^="blob:"]';
  await expect(getQuote(alice, 'This one', 'Photo 2 of 3').locator(imageSelector).last()).toHaveAttribute(
    'src',
    await secondPhoto.locator(imageSelector).last().getAttribute('src'),
  );
  await auditScreen(alice.page, 'conversation-photo-quote');
});
