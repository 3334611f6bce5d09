import { randomBytes } from 'node:crypto';
import { BLOBS_PATH } from '@protocol/blobs';
import { expect } from 'vitest';
import { createFileAttachment, sendAttachments } from '../support/test-attachments';
import { test } from './fixtures';

test('the first attempt at an upload does not ask for an offset', async ({ alice, chatId }) => {
  const methods: string[] = [];
  alice.client.rest.http.interceptors.request.use((request) => {
    if (request.url.startsWith(BLOBS_PATH)) methods.push(request.method);
    return request;
  });
  await sendAttachments(alice, chatId, [await createFileAttachment(alice, randomBytes(100))]);
  expect(methods).toEqual(['post', 'patch']);
});
