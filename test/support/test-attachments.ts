import { createHash } from 'node:crypto';
import { basename, extname, join } from 'node:path';
import type { BlobPointer } from '@protocol/blob-pointer';
import type { Attachment } from '@protocol/message-content';
import type { Client } from '@/lib/client/client';
import { sendMessage } from '@/lib/messages/message-actions';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { readFixture } from './media-fixtures';
import type { TestDevice } from './test-device';

const MIME_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.mov': 'video/quicktime',
  '.webm': 'video/webm',
};
const THUMBHASH = '3OcRJYB4d3h/iIeHeEh3eIhw+j2w';

export async function computeSha256(chunks: AsyncIterable<Uint8Array> | Uint8Array[]) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

/** Encrypts `content` on the device, without uploading it. */
export async function createFileAttachment(
  { client }: { client: Client },
  content: Uint8Array | string,
  fields: Partial<Attachment> = {},
): Promise<Attachment> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const blob = await client.blobs.createBlob(createMemoryByteSource(new Uint8Array(bytes)));
  return { kind: 'file', blob, mimeType: 'application/octet-stream', fileName: 'data.bin', ...fields };
}

/** A photo or video with the unchanged bytes of `path` in test/fixtures. */
export async function createMediaAttachment(
  device: TestDevice,
  path: string,
  fields: Partial<Attachment> = {},
) {
  const mimeType = MIME_TYPES[extname(path)] ?? '';
  return createFileAttachment(device, readFixture(path), {
    kind: mimeType.startsWith('video/') ? 'video' : 'photo',
    mimeType,
    fileName: basename(path),
    width: 800,
    height: 600,
    thumbhash: THUMBHASH,
    ...fields,
  });
}

/** Resolves to the message id once the server has accepted or refused the message. */
export async function sendAttachments(
  device: TestDevice,
  conversationId: string,
  attachments: Attachment[],
  text = '',
) {
  const messageId = await sendMessage(device.client, conversationId, { text, attachments });
  await device.waitForEmptyOutbox();
  return messageId;
}

/** Runs `action` as soon as a transfer of the device reports at least `minFraction`, then resolves. */
export function runAtProgress({ client }: TestDevice, minFraction: number, action: () => unknown) {
  return new Promise((resolve) => {
    const unsubscribe = client.blobs.progressChanged.addListener(({ fraction }) => {
      if (fraction === null || fraction < minFraction) return;
      unsubscribe();
      resolve(action());
    });
  });
}

export function getBlobPath({ directory }: { directory: string }, { blobId }: BlobPointer) {
  return join(directory, 'blobs', blobId);
}
