import { randomBytes } from 'node:crypto';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { MIB } from '@protocol/limits';
import { expect } from 'vitest';
import { sendMessage } from '@/lib/messages/message-actions';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { test } from './fixtures';

test.for([0, 1, MIB, 2 * MIB + 5])(
  'a file of %i bytes arrives unchanged',
  async (size, { alice, bob, chatId }) => {
    const bytes = randomBytes(size);
    const blob = await alice.client.blobs.createBlob(createMemoryByteSource(new Uint8Array(bytes)));
    const attachments = [
      { kind: 'file' as const, blob, mimeType: 'application/octet-stream', fileName: 'data.bin' },
    ];
    const messageId = await sendMessage(alice.client, chatId, { text: '', attachments });
    await alice.waitForEmptyOutbox();
    await bob.synchronize();

    const [received] = (await bob.getMessage(messageId)).body.content.attachments;
    expect((await readToBuffer(bob.client.blobs.readBlob(received.blob))).equals(bytes)).toBe(true);
  },
);
