import { DAY_MS } from '@protocol/limits';
import { sendMessage } from '@/lib/messages/message-actions';
import { createFileAttachment, createMediaAttachment } from '../support/test-attachments';
import { auditScreen } from './audit-screen';
import { expect, getButton, test } from './media-chat';

test('Chat info leads to Chat media, whose sections start empty', async ({ alice, chatId }) => {
  await alice.getButton('Chat info').click();
  await alice.getButton('Chat media').click();
  await expect(alice.page).toHaveURL(`/chat/${chatId}/media`);
  await expect(alice.getText('No photos or videos yet')).toBeVisible();
  await auditScreen(alice.page, 'chat-media-empty');

  await alice.openTab('Files');
  await expect(alice.getText('No files yet')).toBeVisible();
  await alice.openTab('Links');
  await expect(alice.page).toHaveURL(/section=links/);
  await alice.page.reload();
  await expect(alice.getText('No links yet')).toBeVisible();
});

test(
  'photos, files and links are listed by month',
  { tag: '@large-text' },
  async ({ server, alice, noor, chatId, sendToAlice }) => {
    const photos = await Promise.all(
      [1, 2, 3].map((number) => createMediaAttachment(noor, `photos/order-${number}.jpg`)),
    );
    await sendToAlice(photos, 'see example.org/ridge');
    await server.clock.advanceBy(32 * DAY_MS);
    await sendToAlice([
      await createMediaAttachment(noor, 'video/vp9.webm', { durationMs: 3000, thumbnail: photos[1] }),
      await createMediaAttachment(noor, 'photos/black-on-transparent.png'),
      await createFileAttachment(noor, 'map', { fileName: 'trail-map.pdf', mimeType: 'application/pdf' }),
    ]);
    const url = 'https://trails.example.org/lake';
    const linkPreview = { url, title: 'Lake Loop: 11 km, easy', description: '', image: photos[2] };
    await sendMessage(noor.client, chatId, { text: url, linkPreview });
    await alice.page.goto(`/chat/${chatId}/media`);

    await expect(alice.getButton('Open photo')).toHaveCount(4);
    await expect(alice.page.getByRole('heading', { name: /^\w+ \d{4}$/ })).toHaveCount(2);
    await auditScreen(alice.page, 'chat-media');
    await alice.openTab('Files');
    await expect(alice.page.getByRole('group', { name: 'trail-map.pdf' })).toBeVisible();
    await auditScreen(alice.page, 'chat-media-files');
    await alice.openTab('Links');
    await expect(alice.page.getByRole('link', { name: 'Lake Loop' })).toHaveAttribute('href', url);
    await expect(alice.page.getByRole('link', { name: 'example.org/ridge' })).toBeVisible();
    await auditScreen(alice.page, 'chat-media-links');
  },
);

test('a photo, a file and a link each lead back to their message', async ({
  alice,
  noor,
  chatId,
  sendToAlice,
  viewer,
}) => {
  const attachments = [
    await createMediaAttachment(noor, 'photos/order-2.jpg'),
    await createFileAttachment(noor, 'content'),
  ];
  await sendToAlice(attachments, 'https://example.org/');
  for (let index = 0; index < 40; index++) await noor.queueText(chatId, `message ${index}`);
  await expect(alice.getMessage('message 39')).toBeInViewport();

  for (const section of ['Media', 'Files', 'Links']) {
    await alice.page.goto(`/chat/${chatId}/media`);
    await alice.openTab(section);
    if (section === 'Media') await alice.getButton('Open photo').click();
    await alice.getButton('Show in chat').click();
    await expect(viewer).toBeHidden();
    await expect(getButton(alice.page.getByRole('article'), 'Open photo')).toBeInViewport();
  }
});
