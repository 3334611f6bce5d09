import { truncateSync, writeFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@protocol/limits';
import { attachFromPicker, chooseFiles, getTray } from '../support/browser-attachments';
import type { BrowserUser } from '../support/browser-user';
import { containsFixtureLatitude, getFixturePath, readFixture } from '../support/media-fixtures';
import { auditScreen } from './audit-screen';
import { decodeImage, expect, test, UPRIGHT_QUADRANT_COLORS } from './sending-fixtures';

const GEOTAGGED_PHOTO = 'photos/small-gps-rot6.jpg';
const ORDERED_PHOTOS = ['photos/order-1.jpg', 'photos/order-2.jpg', 'photos/order-3.jpg'];

function dispatchFileEvent(user: BrowserUser, type: 'paste' | 'dragenter' | 'drop', fixturePath: string) {
  return user.getField('Message').evaluate(
    (field, { type, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], 'transferred'));
      const options = { bubbles: true, cancelable: true, clipboardData: transfer, dataTransfer: transfer };
      field.dispatchEvent(
        type === 'paste' ? new ClipboardEvent(type, options) : new DragEvent(type, options),
      );
    },
    { type, bytes: [...readFixture(fixturePath)] },
  );
}

test('several photos go as one captioned message, in order', async ({ chat }) => {
  await chat.attachFixtures(...ORDERED_PHOTOS);
  await chat.sender.sendText('the ridge');
  const { text, attachments } = await chat.receiveMessage();
  expect(text).toBe('the ridge');
  expect(attachments.map(({ fileName }) => fileName)).toEqual(['order-1.jpg', 'order-2.jpg', 'order-3.jpg']);
  await expect(getTray(chat.sender)).toBeHidden();
});

test('a removed item is not sent', { tag: '@large-text' }, async ({ chat }) => {
  await chat.attachFixtures('photos/order-2.jpg', 'video/vp9.webm');
  await attachFromPicker(chat.sender, 'File', {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('a'),
  });
  await expect(getTray(chat.sender)).toContainText('3 items');
  await auditScreen(chat.sender.page, 'tray');
  await chat.sender.getButton('Remove vp9.webm').click();
  expect((await chat.sendTray()).map(({ fileName }) => fileName)).toEqual(['order-2.jpg', 'notes.txt']);
});

test('a description travels with its photo and names it for screen readers', async ({ chat }) => {
  const { sender } = chat;
  await chat.attachFixtures('photos/order-2.jpg');
  await sender.getButton('Describe order-2.jpg').click();
  await sender.getField('Description').fill('red bike by a wall');
  await auditScreen(sender.page, 'describe-photo');
  await sender.confirmDialog('Save');
  expect(await chat.sendTray()).toMatchObject([{ description: 'red bike by a wall' }]);
  await expect(sender.page.getByAltText('red bike by a wall')).toBeVisible();
});

test('the tray stays with its chat', async ({ chat, createDevice }) => {
  const { sender } = chat;
  await sender.sendText('hi');
  await chat.attachFixtures('photos/order-2.jpg');
  await sender.getButton('Back').click();
  await sender.startChatWith(await createDevice('Carol'));
  await expect(getTray(sender)).toBeHidden();
  await sender.getButton('Back').click();
  await sender.getChatRow('Bob').click();
  await expect(getTray(sender)).toContainText('1 photo');
});

test('a video loses its location by picker, paste and drop', async ({ chat }) => {
  for (const fixturePath of ['video/portrait-rot90-gps.mov', 'video/portrait-rot90-gps.mp4']) {
    await chat.attachFixtures(fixturePath);
    await dispatchFileEvent(chat.sender, 'paste', fixturePath);
    await dispatchFileEvent(chat.sender, 'drop', fixturePath);
  }
  const videos = await chat.sendTray();
  expect(videos.map(({ kind, bytes }) => [kind, containsFixtureLatitude(bytes)])).toEqual(
    Array(6).fill(['video', false]),
  );
});

test('a hint shows while a file is dragged over the chat', async ({ chat: { sender } }) => {
  await dispatchFileEvent(sender, 'dragenter', 'photos/order-2.jpg');
  await expect(sender.getText('Drop to attach')).toBeVisible();
  await auditScreen(sender.page, 'drop-hint');
  await dispatchFileEvent(sender, 'drop', 'photos/order-2.jpg');
  await expect(sender.getText('Drop to attach')).toBeHidden();
});

test('files keep their names and bytes', async ({ chat }) => {
  const files = [
    { name: 'Отчёт 2026 (финал).txt', mimeType: 'text/plain', buffer: Buffer.from('отчёт') },
    { name: 'empty.txt', mimeType: 'text/plain', buffer: Buffer.alloc(0) },
    { name: 'Makefile', mimeType: '', buffer: Buffer.from('all:\n') },
    { name: 'no-location.jpg', mimeType: 'image/jpeg', buffer: readFixture('photos/order-1.jpg') },
  ];
  await attachFromPicker(chat.sender, 'File', files);
  const attachments = await chat.sendTray();
  expect(attachments.map(({ kind, fileName, bytes }) => [kind, fileName, bytes.toString('base64')])).toEqual(
    files.map(({ name, buffer }) => ['file', name, buffer.toString('base64')]),
  );
});

test('"Remove location" strips a photo that is sent as a file', async ({ chat }) => {
  await attachFromPicker(chat.sender, 'File', getFixturePath(GEOTAGGED_PHOTO));
  await expect(chat.sender.getButton('Remove location')).toBeFocused();
  await auditScreen(chat.sender.page, 'remove-location');
  await chat.sender.confirmDialog('Remove location');
  const [file] = await chat.sendTray();
  expect([file.kind, containsFixtureLatitude(file.bytes)]).toEqual(['file', false]);
});

test('"Send unchanged" keeps every byte', async ({ chat }) => {
  await attachFromPicker(chat.sender, 'File', getFixturePath(GEOTAGGED_PHOTO));
  await chat.sender.confirmDialog('Send unchanged');
  const [file] = await chat.sendTray();
  expect(file.bytes.equals(readFixture(GEOTAGGED_PHOTO))).toBe(true);
});

test('one byte over 100 MB is refused with both sizes', async ({ chat: { sender } }, testInfo) => {
  const filePath = testInfo.outputPath('large.bin');
  writeFileSync(filePath, '');
  truncateSync(filePath, LIMITS.attachmentBytes + 1);
  await attachFromPicker(sender, 'File', filePath);
  await expect(sender.getText('“large.bin” is 100.1 MB. The limit is 100 MB.')).toBeVisible();
  await auditScreen(sender.page, 'file-too-large');
  await sender.confirmDialog('Close');
  await expect(getTray(sender)).toBeHidden();
});

test('a photo queued offline stays ahead of later text across a restart', async ({ chat }) => {
  const { sender, recipient } = chat;
  sender.network.goOffline();
  await chat.attachFixtures('photos/panorama-12000x1500.jpg');
  for (const text of ['photo', 'b', 'c']) await sender.sendText(text);
  await expect(sender.page.getByRole('img', { name: 'Pending' })).toHaveCount(3);
  await sender.page.reload();
  sender.network.goOnline();
  await expect.poll(() => recipient.listTexts(chat.id)).toEqual(['photo', 'b', 'c']);
});

test('the camera takes a photo', async ({ chat }) => {
  const { sender } = chat;
  await sender.page.context().grantPermissions(['camera']);
  await sender.getButton('Attach').click();
  await sender.chooseMenuItem('Camera');
  await expect(sender.getButton('Take photo')).toBeEnabled();
  await auditScreen(sender.page, 'camera');
  await sender.confirmDialog('Take photo');
  expect(await chat.sendTray()).toMatchObject([{ kind: 'photo', mimeType: 'image/jpeg' }]);
});

test('a refused camera is explained', async ({ chat: { sender } }) => {
  await sender.page.context().grantPermissions([]);
  await sender.getButton('Attach').click();
  await sender.chooseMenuItem('Camera');
  await expect(sender.page.getByRole('dialog', { name: 'Camera access is off' })).toContainText(
    'site settings',
  );
  await auditScreen(sender.page, 'camera-refused');
});

test('an avatar chosen in profile setup reaches others as an upright square', async ({
  openBrowser,
  createDevice,
}) => {
  const [alice, bob] = await Promise.all([openBrowser('Alice'), createDevice('Bob')]);
  await alice.page.goto('/');
  await alice.submitTestLogin();
  await alice.getButton('Add photo').click();
  await chooseFiles(alice, 'Choose photo', getFixturePath('orientation/7-large.jpg'));
  await expect(alice.getButton('Change photo')).toBeVisible();
  await auditScreen(alice.page, 'profile-avatar');
  await alice.submitProfile();
  const chatId = await alice.startChatWith(bob);
  await alice.sendText('hi');

  await expect.poll(() => bob.listTexts(chatId)).toEqual(['hi']);
  const { avatar } = (await bob.getChat(chatId)).conversation.peer;
  const image = await decodeImage(alice.page, await buffer(bob.client.blobs.readBlob(avatar)));
  expect(image).toMatchObject({ width: 512, height: 512, quadrantColors: UPRIGHT_QUADRANT_COLORS });
});
