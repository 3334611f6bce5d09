import { ENTRY_ERRORS } from '@protocol/entries';
import { joinGroup } from '@/lib/groups/group-actions';
import { deleteMessagesForMe } from '@/lib/messages/message-actions';
import { attachFromPicker, getTray } from '../support/browser-attachments';
import { chooseMessageAction } from '../support/browser-chat';
import { pressBrowserBack, reloadAndListDialogs } from '../support/browser-controls';
import type { BrowserUser } from '../support/browser-user';
import { addTestMember, createTestGroup, waitForTexts } from '../support/test-groups';
import { auditScreen } from './audit-screen';
import { expect, test } from './chat-fixtures';

async function attachTextFile(user: BrowserUser) {
  await attachFromPicker(user, 'File', {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('notes'),
  });
  await expect(getTray(user)).toBeVisible();
}

async function typeEdit(user: BrowserUser, originalText: string, newText: string) {
  await chooseMessageAction(user, originalText, 'Edit');
  await user.getField('Message').fill(newText);
}

test('an edit is still open after leaving the chat and returning', async ({ alice }) => {
  await alice.sendText('at eight');
  await typeEdit(alice, 'at eight', 'at nine');
  await alice.getButton('Back').click();
  await alice.getChatRow('Bob').click();
  await expect(alice.getText('Editing message')).toBeVisible();
  await expect(alice.getField('Message')).toHaveValue('at nine');
});

test('Reply asks before discarding a changed edit', async ({ alice }) => {
  await alice.sendText('at eight');
  await typeEdit(alice, 'at eight', 'at nine');
  await chooseMessageAction(alice, 'at eight', 'Reply');
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Message')).toHaveValue('at nine');
});

test('Esc asks before discarding a changed edit', async ({ alice }) => {
  await alice.sendText('at eight');
  await typeEdit(alice, 'at eight', 'at nine');
  await alice.page.keyboard.down('Escape');
  await expect(alice.getText('Discard your changes?')).toBeVisible();
  await alice.page.keyboard.up('Escape');
  await alice.confirmDialog('Discard');
  await expect(alice.getField('Message')).toHaveValue('');
});

test("the browser's Back asks before discarding a forward's comment", async ({ alice }) => {
  await alice.sendText('at eight');
  await chooseMessageAction(alice, 'at eight', 'Forward');
  await alice.getField('Add a comment').fill('Did you know?');
  await pressBrowserBack(alice);
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Add a comment')).toHaveValue('Did you know?');
});

test.describe('when another device deletes the message', () => {
  for (const [action, modeTitle] of [
    ['Edit', 'Editing message'],
    ['Select', '1 selected'],
  ]) {
    test(`${action} ends`, async ({ alice, createDevice, bob }) => {
      const laptop = await createDevice(alice);
      const messageId = await laptop.sendText(await laptop.openChatWith(bob), 'at eight');
      await chooseMessageAction(alice, 'at eight', action);
      await expect(alice.getText(modeTitle)).toBeVisible();
      await deleteMessagesForMe(laptop.client, [messageId]);
      await expect(alice.getText(modeTitle)).toBeHidden();
    });
  }
});

test('a refused edit can be reopened with its text', async ({ server, createUser, createDevice, bob }) => {
  const groupId = await createTestGroup(bob, [], { sharesHistory: false });
  const carol = await createUser('Carol');
  await addTestMember(server, groupId, carol);
  await carol.getChatRow('Trail Runners').click();
  await carol.sendText('at eight');
  await waitForTexts(bob, groupId, ['at eight']);
  await joinGroup((await createDevice('Mei')).client, groupId);

  await typeEdit(carol, 'at eight', 'at nine');
  await carol.getButton('Save').click();
  await expect(carol.page.getByText(ENTRY_ERRORS.editAfterJoin.message)).toBeVisible();
  await auditScreen(carol.page, 'conversation-refused-edit');
  await chooseMessageAction(carol, 'at eight', 'Edit');
  await expect(carol.getField('Message')).toHaveValue('at nine');
});

test('deleting a chat deletes its draft', async ({ alice }) => {
  await alice.getField('Message').fill('my draft');
  await alice.getButton('Back').click();
  await alice.getChatRow('Bob').click({ button: 'right' });
  await alice.chooseMenuItem('Delete for me');
  await alice.confirmDialog('Delete for me');
  await expect(alice.getText('No chats yet')).toBeVisible();
});

test('the caption can be typed straight after attaching', async ({ alice }) => {
  await attachTextFile(alice);
  await expect(alice.getField('Message')).toBeFocused();
});

test('the browser asks before a reload empties the tray', async ({ alice }) => {
  await attachTextFile(alice);
  expect(await reloadAndListDialogs(alice)).toEqual(['beforeunload']);
});

test('a restart during encryption says that the attachments were not sent', async ({ alice }) => {
  await attachTextFile(alice);
  // Stalls the write of the encrypted file.
  await alice.page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => new Promise(() => undefined);
  });
  await alice.sendText('the notes');
  await expect(alice.getField('Message')).toHaveValue('');
  await alice.page.reload();
  await expect(alice.getText(/^Fernline closed before your attachments were sent/)).toBeVisible();
  await expect(alice.getField('Message')).toHaveValue('the notes');
  await auditScreen(alice.page, 'conversation-interrupted-send');
});
