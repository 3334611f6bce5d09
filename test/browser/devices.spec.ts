import { removeDeviceEndpoint } from '@protocol/accounts';
import { declineHistoryRequest } from '@/lib/backup/answer-history-request';
import { closeHistoryRequest, requestHistory } from '@/lib/backup/request-history';
import { listLinkedDevices } from '../../server/devices/device-lifecycle';
import { dumpBrowserStorage } from '../support/browser-storage';
import type { BrowserUser } from '../support/browser-user';
import { listIncomingRequests } from '../support/test-history';
import type { TestServer } from '../support/test-server';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

function getSafetyNumber({ page }: BrowserUser) {
  return page.getByRole('group', { name: 'Safety number' });
}

async function askForHistory(user: BrowserUser) {
  await user.getButton('Get history').click();
  await user.getButton(/^Get history from/).click();
}

async function findFirstDeviceId(server: TestServer, { userId }: BrowserUser) {
  return (await listLinkedDevices(server.context.database, userId))[0].id;
}

test('history moves after approval, with the same safety number on both devices', async ({
  createUser,
  createDevice,
}) => {
  const [phone, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  await bob.sendText(await bob.openChatWith(phone), 'before the laptop');
  await expect(phone.getChatRow('Bob')).toContainText('before the laptop');

  const laptop = await createUser(phone);
  await askForHistory(laptop);
  await expect(getSafetyNumber(phone)).toHaveText(/^\d{60}$/);
  await expect(getSafetyNumber(laptop)).toHaveText(await getSafetyNumber(phone).textContent());
  await auditScreen(laptop.page, 'devices-waiting');

  await phone.confirmDialog('Approve');
  await laptop.getButton('Back').click();
  await expect(laptop.getChatRow('Bob')).toContainText('before the laptop');
});

test(
  'a declined request says that no history was sent',
  { tag: '@large-text' },
  async ({ createUser, createDevice }) => {
    const phone = await createDevice('Alice');
    const laptop = await createUser(phone);
    await expect(laptop.getButton('Get history')).toBeVisible();
    await auditScreen(laptop.page, 'history-offer');
    await askForHistory(laptop);
    await expect.poll(() => listIncomingRequests(phone)).toHaveLength(1);

    await declineHistoryRequest(phone.client, (await listIncomingRequests(phone))[0]);
    await expect(laptop.getText('Node.js declined')).toBeVisible();
    await auditScreen(laptop.page, 'devices');
  },
);

test('the approval dialog closes when its request is cancelled', async ({
  server,
  createUser,
  createDevice,
}) => {
  const phone = await createUser('Alice');
  const laptop = await createDevice(phone);
  await requestHistory(laptop.client, await findFirstDeviceId(server, phone));
  await expect(phone.getButton('Approve')).toBeVisible();
  await auditScreen(phone.page, 'history-approval');

  await closeHistoryRequest(laptop.client);
  await expect(phone.getButton('Approve')).toBeHidden();
});

test('an approval that fails says so on a screen without the task banner', async ({
  server,
  createUser,
  createDevice,
}) => {
  const phone = await createUser('Alice');
  await phone.openTab('Me');
  const laptop = await createDevice(phone);
  await requestHistory(laptop.client, await findFirstDeviceId(server, phone));
  await expect(phone.getButton('Approve')).toBeVisible();

  phone.network.goOffline();
  await phone.confirmDialog('Approve');
  await expect(phone.getText("Your history wasn't sent. You're offline")).toBeVisible();
});

test('removing a device disconnects it', async ({ createUser, createDevice }) => {
  const phone = await createUser('Alice');
  const laptop = await createDevice(phone);
  await phone.openTab('Me');
  await phone.getButton('Devices').click();
  await phone.getButton('Remove Node.js').click();
  await phone.confirmDialog('Remove');
  await expect(phone.getButton('Remove Node.js')).toBeHidden();
  await expect.poll(() => laptop.client.socket.isOnline).toBe(false);
});

test('a removed device wipes itself', async ({ server, createUser, createDevice }) => {
  const [phone, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const chatId = await bob.openChatWith(phone);
  await bob.sendText(chatId, 'hi');
  await expect(phone.getChatRow('Bob')).toContainText('hi');

  const laptop = await createDevice(phone);
  await laptop.client.rest.callEndpoint(removeDeviceEndpoint, {
    deviceId: await findFirstDeviceId(server, phone),
  });
  await expect(phone.getButton('Continue with Apple')).toBeVisible();
  expect((await dumpBrowserStorage(phone.page)).includes(chatId)).toBe(false);
});

test('the history offer goes when no other device is left', async ({ createUser, createDevice }) => {
  const phone = await createDevice('Alice');
  const laptop = await createUser(phone);
  await laptop.getButton('Get history').click();
  await laptop.getButton('Remove Node.js').click();
  await laptop.confirmDialog('Remove');
  await expect(laptop.getButton('Remove Node.js')).toBeHidden();

  await laptop.getButton('Back').click();
  await expect(laptop.getField('Search chats')).toBeVisible();
  await expect(laptop.getButton('Get history')).toBeHidden();
});

test('signing out warns about the vault and the missing backup', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Me');
  await auditScreen(alice.page, 'me-entries');
  await alice.getButton('Sign out').click();
  await expect(alice.page.getByRole('dialog')).toContainText(/your vault.*backup/s);
});

test('after deleting the account, the same login starts at profile setup', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await alice.openTab('Me');
  await alice.getButton('Delete account').click();
  await alice.confirmDialog('Delete account');
  await alice.submitTestLogin();
  await expect(alice.getField('Handle')).toBeVisible();
});
