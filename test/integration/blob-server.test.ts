import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { BLOB_ERRORS, MAX_BLOB_BYTES } from '@protocol/blobs';
import { MIB, DAY_MS, HOUR_MS, MINUTE_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { changeMessage, deleteMessagesForMe, retryMessage } from '@/lib/messages/message-actions';
import { getBlobPath, createFileAttachment, sendAttachments } from '../support/test-attachments';
import type { TestDevice } from '../support/test-device';
import type { TestServer } from '../support/test-server';
import { test } from './fixtures';

function sendRequest(
  { client }: TestDevice,
  method: string,
  url: string,
  headers = {},
  data?: Buffer | PassThrough,
) {
  return client.rest.http.request({
    method,
    url,
    data,
    headers: { 'tus-resumable': '1.0.0', 'content-type': false, ...headers },
    responseType: 'text',
    validateStatus: () => true,
  });
}

function createUpload(device: TestDevice, blobId: string, byteCount: number) {
  return sendRequest(device, 'POST', '/blobs', {
    'upload-length': byteCount,
    'upload-metadata': `blobId ${btoa(blobId)}`,
  });
}

function patchUpload(device: TestDevice, blobId: string, offset: number, content: string) {
  const headers = { 'upload-offset': offset, 'content-type': 'application/offset+octet-stream' };
  return sendRequest(device, 'PATCH', `/blobs/${blobId}`, headers, Buffer.from(content));
}

function getBlob(device: TestDevice, blobId: string, headers = {}) {
  return sendRequest(device, 'GET', `/blobs/${blobId}`, headers);
}

/** Declares 10 bytes and uploads `content`, so that a shorter one leaves the upload unfinished. */
async function uploadText(device: TestDevice, content = 'abcdefghij') {
  const blobId = randomUUID();
  await createUpload(device, blobId, 10);
  await patchUpload(device, blobId, 0, content);
  return blobId;
}

async function listStoredFiles(server: TestServer, blobId: string) {
  return (await readdir(server.context.services.blobDirectory)).filter((name) => name.startsWith(blobId));
}

test.for(['GET', 'HEAD', 'PATCH', 'POST'])('%s needs a token', async (method, { server, alice }) => {
  const path = method === 'POST' ? '/blobs' : `/blobs/${await uploadText(alice)}`;
  expect((await fetch(server.url + path, { method })).status).toBe(401);
});

test.for([
  { range: undefined, status: 200, data: 'abcdefghij' },
  { range: 'bytes=2-4', status: 206, data: 'cde' },
  { range: 'bytes=7-', status: 206, data: 'hij' },
  { range: 'bytes=8-99', status: 206, data: 'ij' },
  { range: 'bytes=10-', status: 416 },
])('a download with range $range answers $status', async ({ range, ...expected }, { alice }) => {
  expect(await getBlob(alice, await uploadText(alice), { range })).toMatchObject(expected);
});

test('a download is served as opaque bytes that no cache keeps', async ({ alice }) => {
  const { headers } = await getBlob(alice, await uploadText(alice, '<b>abc</b>'));
  expect({ ...headers }).toMatchObject({
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('the server stops after a client has aborted a download', async ({ server, alice, chatId }) => {
  const attachment = await createFileAttachment(alice, new Uint8Array(20 * MIB));
  await sendAttachments(alice, chatId, [attachment]);
  const { data } = await alice.client.rest.http.get(`/blobs/${attachment.blob.blobId}`, {
    responseType: 'stream',
  });
  data.destroy();
  await expect(server.stop()).resolves.toBeUndefined();
  await server.start();
});

test('the server stops during an unfinished upload request', async ({ server, alice }) => {
  const blobId = await uploadText(alice, '');
  const body = new PassThrough();
  body.write('abc');
  const headers = { 'upload-offset': 0, 'content-type': 'application/offset+octet-stream' };
  const upload = sendRequest(alice, 'PATCH', `/blobs/${blobId}`, headers, body).catch((error) => error);
  await expect.poll(() => readFile(getBlobPath(server, { blobId }), 'utf8')).toBe('abc');
  await expect(server.stop()).resolves.toBeUndefined();
  await Promise.all([server.start(), upload]);
});

test('a path that is not a blob id is refused', async ({ alice }) => {
  expect((await getBlob(alice, `${await uploadText(alice)}.json`)).status).toBe(400);
});

test('an unfinished upload cannot be downloaded', async ({ alice }) => {
  expect((await getBlob(alice, await uploadText(alice, 'abc'))).status).toBe(404);
});

test('only its owner can inspect, continue or restart an unfinished upload', async ({ alice, bob }) => {
  const blobId = await uploadText(alice, 'abc');
  expect((await sendRequest(bob, 'HEAD', `/blobs/${blobId}`)).status).toBe(404);
  expect((await patchUpload(bob, blobId, 3, 'XXXXXXX')).status).toBe(404);
  expect((await createUpload(bob, blobId, 10)).status).toBe(403);

  await patchUpload(alice, blobId, 3, 'defghij');
  expect((await getBlob(bob, blobId)).data).toBe('abcdefghij');
});

test('a finished blob cannot be overwritten, even by its owner', async ({ alice }) => {
  const blobId = await uploadText(alice);
  expect((await createUpload(alice, blobId, 10)).status).toBe(403);
  expect((await patchUpload(alice, blobId, 0, 'XXXXXXXXXX')).status).toBe(404);
  expect((await getBlob(alice, blobId)).data).toBe('abcdefghij');
});

test('an upload may declare the maximum size, and not one byte more', async ({ alice }) => {
  expect((await createUpload(alice, randomUUID(), MAX_BLOB_BYTES)).status).toBe(201);
  expect((await createUpload(alice, randomUUID(), MAX_BLOB_BYTES + 1)).status).toBe(413);
});

test('an upload cannot exceed its declared size', async ({ alice }) => {
  const blobId = await uploadText(alice, 'abc');
  expect((await patchUpload(alice, blobId, 3, 'more than seven bytes')).status).toBe(413);
});

test('a message over the upload quota fails with the reason, and can be retried 30 days later', async ({
  server,
  alice,
  chatId,
}) => {
  const { database, services } = server.context;
  const usage = {
    userId: alice.userId,
    byteCount: services.uploadQuotaBytes - 10,
    createdAt: new Date(server.clock.now()),
  };
  await database.insertInto('uploadUsage').values(usage).execute();
  const messageId = await sendAttachments(alice, chatId, [await createFileAttachment(alice, 'content')]);
  expect(await alice.getMessage(messageId)).toMatchObject({ failure: BLOB_ERRORS.uploadQuotaExceeded });

  await server.clock.advanceBy(30 * DAY_MS);
  await retryMessage(alice.client, messageId);
  await alice.waitForEmptyOutbox();
  expect(await alice.getMessage(messageId)).toMatchObject({ sendState: 'sent' });
});

test.for(['abcdefghij', 'abc'])(
  'an upload of "%s" that nothing references is deleted after a day',
  async (content, { server, alice }) => {
    const blobId = await uploadText(alice, content);
    await server.clock.advanceBy(23 * HOUR_MS);
    expect(await listStoredFiles(server, blobId)).toContain(blobId);
    await server.clock.advanceBy(2 * HOUR_MS);
    expect(await listStoredFiles(server, blobId)).toEqual([]);
  },
);

test('a blob is deleted with its last reference', async ({ server, alice, chatId }) => {
  const attachment = await createFileAttachment(alice, 'content');
  const { blobId } = attachment.blob;
  async function deleteForEveryone(messageId: string) {
    await changeMessage(alice.client, messageId, { kind: 'delete' });
    await alice.waitForEmptyOutbox();
    await server.clock.advanceBy(MINUTE_MS);
  }
  const firstId = await sendAttachments(alice, chatId, [attachment]);
  const secondId = await sendAttachments(alice, chatId, [attachment]);

  await deleteForEveryone(firstId);
  expect((await getBlob(alice, blobId)).status).toBe(200);
  await deleteForEveryone(secondId);
  expect((await getBlob(alice, blobId)).status).toBe(404);
  expect(await listStoredFiles(server, blobId)).toEqual([]);
});

test("delete for me leaves the recipient's blob on the server", async ({ server, alice, bob, chatId }) => {
  const attachment = await createFileAttachment(alice, 'content');
  await deleteMessagesForMe(alice.client, [await sendAttachments(alice, chatId, [attachment])]);
  await alice.waitForEmptyOutbox();
  await server.clock.advanceBy(2 * DAY_MS);
  expect((await getBlob(bob, attachment.blob.blobId)).status).toBe(200);
});
