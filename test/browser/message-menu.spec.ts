import { deleteAccountEndpoint } from '@protocol/accounts';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { chooseMessageAction, startTouch } from '../support/browser-chat';
import { auditScreen } from './audit-screen';
import { expect, readClipboard, test } from './chat-fixtures';

test('a selection is copied in conversation order', async ({ alice, bob, chatId }) => {
  for (const text of ['one', 'two']) await bob.sendText(chatId, text);
  await alice.sendText('three');
  await chooseMessageAction(alice, 'three', 'Select');
  await alice.page.getByRole('checkbox', { name: 'one' }).click();
  await auditScreen(alice.page, 'conversation-selection');
  await alice.getButton('Copy').click();
  await expect.poll(() => readClipboard(alice)).toBe('one\nthree');
});

test('a selection is deleted for everyone by keyboard', async ({ alice, bob, chatId }) => {
  for (const text of ['one', 'two', 'three']) await alice.sendText(text);
  await expect(alice.getMessage('three').getByLabel('Delivered')).toBeVisible();
  await alice.getMessage('one').getByRole('button', { name: 'Message options' }).press('Enter');
  await alice.page.getByRole('menuitem', { name: 'Select' }).press('Enter');
  await alice.page.getByRole('checkbox', { name: 'three' }).press('Enter');
  await alice.getButton('Delete').press('Enter');
  await expect(alice.getText('Delete 2 messages?')).toBeVisible();
  await auditScreen(alice.page, 'conversation-delete');
  await alice.getButton('Delete for everyone').press('Enter');
  await expect.poll(() => bob.listTexts(chatId)).toEqual(['<deleted>', 'two', '<deleted>']);
});

test.describe('with a touch screen', () => {
  test.use({ aliceOptions: { hasTouch: true, isMobile: true } });

  test("a long press deletes someone else's message from all my devices", async ({
    alice,
    bob,
    chatId,
    createDevice,
  }) => {
    const laptop = await createDevice(alice);
    await bob.sendText(chatId, 'remove me');
    await expect.poll(() => laptop.listTexts(chatId)).toEqual(['remove me']);
    const touch = await startTouch(alice.page, alice.getText('remove me'));
    await expect(alice.page.getByRole('menu')).toBeVisible();
    await touch.release();
    await expect(alice.page.getByRole('menuitem', { name: 'Edit' })).toBeHidden();
    await auditScreen(alice.page, 'conversation-menu');
    await alice.page.getByRole('menuitem', { name: 'Delete' }).tap();

    await expect(alice.page.getByRole('dialog').getByRole('button')).toHaveText(['Delete for me', 'Cancel']);
    await alice.getButton('Delete for me').tap();
    await expect(alice.getMessage('remove me')).toBeHidden();
    await expect.poll(() => laptop.listTexts(chatId)).toEqual([]);
  });
});

test('a blocked peer replaces the composer until unblocked', async ({ alice, bob, createDevice }) => {
  const laptop = await createDevice(alice);
  await setUserBlocked(laptop.client, bob.userId, true);
  await expect(alice.getField('Message')).toBeHidden();
  await auditScreen(alice.page, 'conversation-blocked');
  await alice.getButton('Unblock').click();
  await expect(alice.getField('Message')).toBeVisible();
});

test("a peer's account deletion replaces the composer", async ({ alice, bob }) => {
  bob.client.socket.disconnect();
  await bob.client.rest.callEndpoint(deleteAccountEndpoint, {});
  await expect(alice.getText(/^This account was deleted/)).toBeVisible();
  await expect(alice.getField('Message')).toBeHidden();
});
