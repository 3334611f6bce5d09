import { readFileSync } from 'node:fs';
import { setUserBlocked } from '@/lib/conversations/conversation-actions';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { chooseMessageAction, startTouch } from '../support/browser-chat';
import type { BrowserUser } from '../support/browser-user';
import type { TestDevice } from '../support/test-device';
import { addTestMember, createTestGroup } from '../support/test-groups';
import { auditScreen } from './audit-screen';
import { test as baseTest, expect } from './fixtures';

interface Contact {
  device: TestDevice;
  chatId: string;
}

interface Fixtures {
  alice: BrowserUser;
  /** Someone who has sent Alice "hi". */
  createContact(displayName: string): Promise<Contact>;
  /** Has also sent "I quit", and Alice has that chat open. */
  noor: Contact & { messageId: string };
}

const test = baseTest.extend<Fixtures>({
  alice: async ({ createUser }, provide) => provide(await createUser('Alice', { hasTouch: true })),
  createContact: ({ alice, createDevice }, provide) =>
    provide(async (displayName) => {
      const device = await createDevice(displayName);
      const chatId = await device.openChatWith(alice);
      const messageId = await device.sendText(chatId, 'hi');
      await expect.poll(() => device.getDeliveryState(messageId)).toBe('delivered');
      return { device, chatId };
    }),
  noor: [
    async ({ alice, createContact }, provide) => {
      const noor = await createContact('Noor');
      const messageId = await noor.device.sendText(noor.chatId, 'I quit');
      await alice.getChatRow('Noor').click();
      await expect(alice.getMessage('I quit')).toBeVisible();
      await provide({ ...noor, messageId });
    },
    { auto: true },
  ],
});

function getPicker({ page }: BrowserUser) {
  return page.getByRole('dialog', { name: 'Forward to' });
}

function getTarget(user: BrowserUser, name: string) {
  return getPicker(user).getByRole('checkbox', { name });
}

async function submitPicker(user: BrowserUser, ...targetNames: string[]) {
  for (const name of targetNames) await getTarget(user, name).click();
  await user.confirmDialog('Send');
}

function expectTexts({ device, chatId }: Contact, expectedTexts: string[]) {
  return expect.poll(() => device.listTexts(chatId)).toEqual(expectedTexts);
}

async function sendPhotos({ device, chatId }: Contact, fileNames: string[]) {
  const attachments = [];
  for (const fileName of fileNames) {
    const bytes = new Uint8Array(readFileSync(`test/fixtures/photos/${fileName}`));
    const blob = await device.client.blobs.createBlob(createMemoryByteSource(bytes));
    attachments.push({ kind: 'photo', blob, mimeType: 'image/jpeg', fileName, width: 800, height: 600 });
  }
  await sendMessage(device.client, chatId, { text: '', attachments });
}

test('a forward is labelled in its new chat', async ({ alice, createContact }) => {
  await createContact('Sasha');
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await submitPicker(alice, 'Sasha');
  await expect(alice.page.getByRole('alert')).toHaveText('Forwarded to Sasha');
  await alice.getButton('Back').click();
  await alice.getChatRow('Sasha').click();
  await expect(alice.getMessage('I quit')).toContainText('Forwarded');
});

test('a selection made backwards is forwarded in order, followed by the comment', async ({
  alice,
  createContact,
}) => {
  const sasha = await createContact('Sasha');
  await chooseMessageAction(alice, 'I quit', 'Select');
  await alice.getMessage('hi').getByRole('checkbox').click();
  await alice.getButton('Forward').click();
  await expect(getPicker(alice)).toContainText('2 messageshi, I quit');
  await alice.getField('Add a comment').fill('thoughts?');
  await submitPicker(alice, 'Sasha');
  await expectTexts(sasha, ['hi', 'hi', 'I quit', 'thoughts?']);
});

test(
  'the picker counts to five and explains the sixth',
  { tag: '@large-text' },
  async ({ alice, createContact }) => {
    const names = ['Leo', 'Amara', 'Kenji', 'Mei', 'Sasha'];
    for (const name of names) await createContact(name);
    await chooseMessageAction(alice, 'I quit', 'Forward');
    for (const name of [...names, 'Noor']) await getTarget(alice, name).click();
    await expect(getPicker(alice).getByRole('alert')).toContainText('5 chats at a time');
    await expect(getPicker(alice)).toContainText('5 of 5');
    await expect(getTarget(alice, 'Noor')).not.toBeChecked();
    await auditScreen(alice.page, 'forward-picker-limit');
  },
);

test('the keyboard alone forwards to someone found by handle', async ({ alice, createDevice }) => {
  const device = await createDevice('Stranger');
  await alice.getMessage('I quit').getByRole('button', { name: 'Message options' }).press('Enter');
  await alice.page.getByRole('menuitem', { name: 'Forward' }).press('Enter');
  await getPicker(alice).getByRole('textbox', { name: 'Search chats' }).fill(`@${device.identity.handle}`);
  await getTarget(alice, 'Stranger').press('Space');
  await alice.getField('Add a comment').press('Enter');
  await expectTexts({ device, chatId: await device.openChatWith(alice) }, ['I quit']);
});

test('a long press forwards by touch', async ({ alice, createContact }) => {
  const sasha = await createContact('Sasha');
  const touch = await startTouch(alice.page, alice.getMessage('I quit').getByText('I quit'));
  const forwardItem = alice.page.getByRole('menuitem', { name: 'Forward' });
  await forwardItem.waitFor();
  await touch.release();
  await forwardItem.tap();
  await getTarget(alice, 'Sasha').tap();
  await getPicker(alice).getByRole('button', { name: 'Send' }).tap();
  await expectTexts(sasha, ['hi', 'I quit']);
});

test('a refusal names its chat and does not stop the others', async ({ alice, createContact }) => {
  await createContact('Sasha');
  await setUserBlocked((await createContact('Leo')).device.client, alice.userId, true);
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await submitPicker(alice, 'Leo', 'Sasha');
  const toast = alice.page.getByRole('alert');
  await expect(toast).toContainText("Couldn't forward to Leo: This person isn't accepting messages");
  await expect(toast).toContainText('Forwarded to Sasha');
});

test('a forward made offline goes on reconnecting', async ({ alice, createContact }) => {
  const sasha = await createContact('Sasha');
  alice.network.goOffline();
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await submitPicker(alice, 'Sasha');
  await expect(alice.getText(/forwarded when you reconnect/)).toBeVisible();
  alice.network.goOnline();
  await expectTexts(sasha, ['hi', 'I quit']);
});

test('forwarding from a private chat into a public group asks first', async ({ alice, noor, server }) => {
  const groupId = await createTestGroup(noor.device);
  await addTestMember(server, groupId, alice);
  const welcomeId = await noor.device.sendText(groupId, 'welcome');
  await expect.poll(() => noor.device.getDeliveryState(welcomeId)).toBe('delivered');
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await submitPicker(alice, 'Trail Runners');
  await expect(alice.page.getByRole('dialog')).toContainText('Anyone can join Trail Runners');
  await alice.confirmDialog('Cancel');

  await alice.getField('Add a comment').fill('second attempt');
  await submitPicker(alice);
  await alice.confirmDialog('Forward');
  await expectTexts({ device: noor.device, chatId: groupId }, ['welcome', 'I quit', 'second attempt']);
});

test('a message deleted while the picker is open is not forwarded', async ({
  alice,
  createContact,
  noor,
}) => {
  await createContact('Sasha');
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await expect(getPicker(alice)).toBeVisible();
  await changeMessage(noor.device.client, noor.messageId, { kind: 'delete' });
  await expect(alice.getText(/This message was deleted/)).not.toHaveCount(0);
  await submitPicker(alice, 'Sasha');
  await expect(getPicker(alice).getByRole('alert')).toHaveText('That message is no longer there.');
});

test('a message edited while the picker is open is shown before it is forwarded', async ({
  alice,
  createContact,
  noor,
}) => {
  const sasha = await createContact('Sasha');
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await expect(getPicker(alice)).toBeVisible();
  await changeMessage(noor.device.client, noor.messageId, { kind: 'edit', text: 'I stay' });
  await expect(alice.getText('I stay')).not.toHaveCount(0);
  await submitPicker(alice, 'Sasha');
  await expect(getPicker(alice).getByRole('alert')).toContainText('edited or deleted');
  await expect(getPicker(alice)).toContainText('I stay');
  await auditScreen(alice.page, 'forward-source-changed');

  await submitPicker(alice);
  await expectTexts(sasha, ['hi', 'I stay']);
});

test('Esc asks before discarding a comment', async ({ alice }) => {
  await chooseMessageAction(alice, 'I quit', 'Forward');
  await alice.getField('Add a comment').fill('Did you know?');
  await alice.page.keyboard.press('Escape');
  await alice.confirmDialog('Cancel');
  await expect(alice.getField('Add a comment')).toHaveValue('Did you know?');
});

test('the viewer forwards only the photo that is open', async ({ alice, createContact, noor }) => {
  const sasha = await createContact('Sasha');
  await sendPhotos(noor, ['order-1.jpg', 'order-2.jpg']);
  await alice.getButton('Open photo').nth(1).click();
  await alice.getButton('Forward').click();
  await getTarget(alice, 'Sasha').click();
  await auditScreen(alice.page, 'forward-picker');
  await submitPicker(alice);
  await expect
    .poll(async () => (await sasha.device.getChat(sasha.chatId)).lastMessage.body.content.attachments)
    .toMatchObject([{ fileName: 'order-2.jpg' }]);
});
