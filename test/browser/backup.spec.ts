import { rm } from 'node:fs/promises';
import { BACKUP_ERRORS } from '@protocol/backups';
import { unlockBackup } from '@/lib/backup/backup-actions';
import { sendMessage } from '@/lib/messages/message-actions';
import type { BrowserUser } from '../support/browser-user';
import { createMediaAttachment, getBlobPath, sendAttachments } from '../support/test-attachments';
import { addTestMember, createTestGroup } from '../support/test-groups';
import { backUpDevice, TEST_PASSPHRASE } from '../support/test-history';
import { auditScreen } from './audit-screen';
import { expect, test } from './fixtures';

async function openBackupScreen(user: BrowserUser) {
  await user.openTab('Me');
  await user.getButton('Backup').click();
}

async function submitNewPassphrase(user: BrowserUser, passphrase: string, repeatedPassphrase = passphrase) {
  await user.getField('Passphrase').fill(passphrase);
  await user.getField('Repeat passphrase').fill(repeatedPassphrase);
  await user.confirmDialog('Save');
}

async function submitRestorePassphrase(user: BrowserUser, passphrase: string) {
  await user.getField('Passphrase').fill(passphrase);
  await user.confirmDialog('Restore');
}

test('acceptance 12: a backup restored on a second device shows a photo, a reply and a group', async ({
  server,
  createUser,
  createDevice,
}) => {
  const [phone, bob] = await Promise.all([createUser('Alice'), createDevice('Bob')]);
  const groupId = await createTestGroup(bob, [], { type: 'private' });
  await addTestMember(server, groupId, phone);
  await bob.sendText(groupId, 'Route for Sunday is up');
  const chatId = await bob.openChatWith(phone);
  const photo = await createMediaAttachment(bob, 'photos/order-1.jpg');
  const messageId = await sendAttachments(bob, chatId, [photo], 'The ridge');
  await sendMessage(bob.client, chatId, { text: 'Saturday?', replyTo: { messageId } });
  await expect(phone.getChatRow('Bob')).toContainText('Saturday?');
  await expect(phone.getChatRow('Trail Runners')).toContainText('Route for Sunday is up');

  await openBackupScreen(phone);
  await phone.getButton('Back up now').click();
  await submitNewPassphrase(phone, TEST_PASSPHRASE);
  await expect(phone.getText(/^Today at /)).toBeVisible();

  const laptop = await createUser(phone);
  await submitRestorePassphrase(laptop, TEST_PASSPHRASE);
  await expect(laptop.getChatRow('Trail Runners')).toContainText('Route for Sunday is up');
  await laptop.getChatRow('Bob').click();
  await expect(laptop.getMessage('Saturday?')).toContainText('The ridge');
  await laptop.getButton('Open photo').click();
  await expect(laptop.page.getByRole('dialog').getByAltText('Photo')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a short or mistyped new passphrase is refused beside its field', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await openBackupScreen(alice);
  await alice.getButton('Back up now').click();
  await submitNewPassphrase(alice, 'short', 'shirt');
  await expect(alice.getField('Passphrase')).toHaveAccessibleDescription(
    'Passphrase needs at least 8 characters',
  );
  await expect(alice.getField('Repeat passphrase')).toHaveAccessibleDescription(
    "The passphrases don't match",
  );
  await auditScreen(alice.page, 'backup-passphrase');
});

test('a backup that loses its connection says so and can be tried again', async ({ createUser }) => {
  const alice = await createUser('Alice');
  await openBackupScreen(alice);
  await alice.getButton('Back up now').click();
  alice.network.holdRequests();
  await submitNewPassphrase(alice, TEST_PASSPHRASE);
  await expect(alice.page.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();

  alice.network.goOffline();
  await expect(alice.getText("The backup didn't finish")).toBeVisible();
  alice.network.goOnline();
  await alice.getButton('Try again').click();
  await expect(alice.getText(/^Today at /)).toBeVisible();
});

test('a wrong passphrase says so, and the restore can be done later under Backup', async ({
  createUser,
  createDevice,
}) => {
  const phone = await createDevice('Alice');
  await backUpDevice(phone);
  const laptop = await createUser(phone);
  await submitRestorePassphrase(laptop, 'incorrect horse');
  await expect(laptop.getField('Passphrase')).toHaveAccessibleDescription(
    BACKUP_ERRORS.wrongPassphrase.message,
  );
  await auditScreen(laptop.page, 'restore');

  await laptop.confirmDialog('Not now');
  await openBackupScreen(laptop);
  await laptop.getButton('Restore').click();
  await submitRestorePassphrase(laptop, TEST_PASSPHRASE);
  await expect(laptop.getText('Your chats are restored')).toBeVisible();
});

test('a damaged backup says so', async ({ server, createUser, createDevice }) => {
  const phone = await createDevice('Alice');
  await backUpDevice(phone);
  const { parts } = await unlockBackup(phone.client, TEST_PASSPHRASE);
  await rm(getBlobPath(server, parts[0]));

  const laptop = await createUser(phone);
  await submitRestorePassphrase(laptop, TEST_PASSPHRASE);
  await expect(laptop.getText(BACKUP_ERRORS.backupDamaged.message)).toBeVisible();
});

test('replacing a backup that this device never restored asks first', async ({
  createUser,
  createDevice,
}) => {
  const phone = await createDevice('Alice');
  await backUpDevice(phone);
  const laptop = await createUser(phone);
  await laptop.confirmDialog('Not now');
  await openBackupScreen(laptop);
  await expect(laptop.getText(/^Today at /)).toBeVisible();
  await auditScreen(laptop.page, 'backup');

  await laptop.getButton('Back up now').click();
  await expect(laptop.getText('Replace your backup?')).toBeVisible();
});
