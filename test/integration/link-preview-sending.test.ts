import { buffer as readToBuffer } from 'node:stream/consumers';
import { expect } from 'vitest';
import { LinkPreviewDraft, TYPING_DEBOUNCE_MS } from '@/lib/links/link-preview-draft';
import { attachLinkPreview, editMessageText } from '@/lib/links/link-preview-edits';
import { changeMessage, sendMessage } from '@/lib/messages/message-actions';
import type { TestDevice } from '../support/test-device';
import { createLoader, test as baseTest } from './link-fixtures';

const TITLE = 'Lake Loop';
const IMAGE_BYTES = Buffer.from('image bytes');

interface Fixtures {
  /** A page with a title and an image. */
  url: string;
  draft: LinkPreviewDraft;
  sendDraft(text: string): Promise<string>;
}

const test = baseTest.extend<Fixtures>({
  url: ({ site }, provide) =>
    provide(
      site.addPage('/lake', { title: TITLE, image: site.addResource('/lake.png', 'image/png', IMAGE_BYTES) }),
    ),
  draft: ({ alice }, provide) => provide(new LinkPreviewDraft(alice.client, createLoader(alice))),
  sendDraft: ({ alice, chatId, draft }, provide) =>
    provide((text) =>
      draft.sendMessage(text, (linkPreview) => sendMessage(alice.client, chatId, { text, linkPreview })),
    ),
});

async function typeAndWaitForCard(draft: LinkPreviewDraft, text: string) {
  draft.setText(text);
  await expect.poll(() => draft.card?.status).toBe('ready');
}

async function receiveContent(sender: TestDevice, recipient: TestDevice, messageId: string) {
  await sender.waitForEmptyOutbox();
  await recipient.synchronize();
  return (await recipient.getMessage(messageId)).body.content;
}

test('a ready card travels inside its message', async ({ alice, bob, draft, sendDraft, url }) => {
  await typeAndWaitForCard(draft, url);
  const { linkPreview } = await receiveContent(alice, bob, await sendDraft(url));
  expect(linkPreview).toMatchObject({ url, title: TITLE });
});

test('the recipient gets the image without contacting the site', async ({
  alice,
  bob,
  draft,
  sendDraft,
  site,
  url,
}) => {
  await typeAndWaitForCard(draft, url);
  const senderRequestCount = site.requests.length;
  const { linkPreview } = await receiveContent(alice, bob, await sendDraft(url));
  expect(await readToBuffer(bob.client.blobs.readBlob(linkPreview.image.blob))).toEqual(IMAGE_BYTES);
  expect(site.requests).toHaveLength(senderRequestCount);
});

test('the server stores neither the URL nor the title', async ({ alice, draft, sendDraft, server, url }) => {
  await typeAndWaitForCard(draft, url);
  await sendDraft(url);
  await alice.waitForEmptyOutbox();
  const databaseDump = await server.dumpDatabase();
  expect(databaseDump).not.toContain(TITLE);
  expect(databaseDump).not.toContain(url);
});

test('the text is delivered while the page is still loading', async ({
  alice,
  bob,
  sendDraft,
  site,
  url,
}) => {
  site.holdResponses();
  expect(await receiveContent(alice, bob, await sendDraft(url))).toEqual({ text: url });
});

test('a late card joins its message without marking it as edited', async ({
  alice,
  bob,
  sendDraft,
  site,
  url,
}) => {
  const releaseResponses = site.holdResponses();
  const messageId = await sendDraft(url);
  await receiveContent(alice, bob, messageId);
  releaseResponses();
  await expect
    .poll(async () => (await bob.getMessage(messageId)).body.content.linkPreview?.title)
    .toBe(TITLE);
  expect((await bob.getMessage(messageId)).textEdit).toBeUndefined();
});

test('typing the next link does not cancel a late card', async ({ bob, draft, sendDraft, site, url }) => {
  const releaseResponses = site.holdResponses();
  const messageId = await sendDraft(url);
  draft.setText(site.addPage('/other', { title: 'Other' }));
  releaseResponses();
  await expect
    .poll(async () => (await bob.getMessage(messageId))?.body.content.linkPreview?.title)
    .toBe(TITLE);
});

test('a card made while the server is unreachable is sent on reconnecting', async ({
  alice,
  bob,
  draft,
  sendDraft,
  url,
}) => {
  alice.goOffline();
  await typeAndWaitForCard(draft, url);
  const messageId = await sendDraft(url);
  await alice.goOnline();
  const { linkPreview } = await receiveContent(alice, bob, messageId);
  expect(await readToBuffer(bob.client.blobs.readBlob(linkPreview.image.blob))).toEqual(IMAGE_BYTES);
});

test('no card is sent once the link has been deleted from the text', async ({
  alice,
  bob,
  draft,
  sendDraft,
  url,
}) => {
  await typeAndWaitForCard(draft, url);
  expect(await receiveContent(alice, bob, await sendDraft('hi'))).toEqual({ text: 'hi' });
});

test('a dismissed card stays dismissed while the text around its link changes', async ({
  alice,
  bob,
  draft,
  sendDraft,
  url,
}) => {
  await typeAndWaitForCard(draft, url);
  draft.dismissCard();
  expect(await receiveContent(alice, bob, await sendDraft(`${url} look`))).toEqual({ text: `${url} look` });
});

test('the prefixes of a link that is being typed are not fetched', async ({ alice, draft, site, url }) => {
  for (const text of [url.slice(0, -2), url.slice(0, -1), url]) draft.setText(text);
  await alice.clock.advanceBy(TYPING_DEBOUNCE_MS);
  await expect.poll(() => draft.card?.status).toBe('ready');
  expect(site.requests.map((request) => request.url)).toEqual(['/lake', '/lake.png']);
});

test('no link is previewed while previews are turned off', ({ alice, url }) => {
  const loader = createLoader(alice, { getPreferences: () => ({ isEnabled: false, isRelayAllowed: true }) });
  expect(loader.findPreviewUrl(url)).toBeNull();
});

test("a link to the app's own server is skipped", ({ alice, url }) => {
  expect(createLoader(alice).findPreviewUrl(`${alice.client.rest.serverUrl}/invite/abc ${url}`)).toBe(url);
});

test('a late card is dropped when an edit has removed its link', async ({ alice, bob, chatId, url }) => {
  const messageId = await alice.sendText(chatId, url);
  await changeMessage(alice.client, messageId, { kind: 'edit', text: 'never mind' });
  await attachLinkPreview(alice.client, messageId, { url, title: TITLE, description: '' });
  expect(await receiveContent(alice, bob, messageId)).toEqual({ text: 'never mind' });
});

test('editing the link away removes its card', async ({ alice, bob, draft, sendDraft, url }) => {
  await typeAndWaitForCard(draft, url);
  const messageId = await sendDraft(url);
  await editMessageText(alice.client, createLoader(alice), await alice.getMessage(messageId), 'never mind');
  expect(await receiveContent(alice, bob, messageId)).toEqual({ text: 'never mind' });
});

test('editing around the link keeps its card', async ({ alice, bob, draft, sendDraft, url }) => {
  await typeAndWaitForCard(draft, url);
  const messageId = await sendDraft(url);
  await editMessageText(alice.client, createLoader(alice), await alice.getMessage(messageId), `see ${url}.`);
  expect((await receiveContent(alice, bob, messageId)).linkPreview.title).toBe(TITLE);
});

test('a link that an edit adds gets a card', async ({ alice, bob, chatId, url }) => {
  const messageId = await alice.sendText(chatId, 'link follows');
  await editMessageText(alice.client, createLoader(alice), await alice.getMessage(messageId), url);
  await expect
    .poll(async () => (await bob.getMessage(messageId))?.body.content.linkPreview?.title)
    .toBe(TITLE);
});
