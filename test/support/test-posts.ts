import { randomBytes, randomUUID } from 'node:crypto';
import { BLOBS_PATH } from '@protocol/blobs';
import { addCommentEndpoint, listFeedEndpoint, type PostInput } from '@protocol/feed';
import type { Attachment } from '@protocol/message-content';
import { updatePrivacySettingsEndpoint, type PrivacySettings } from '@protocol/privacy';
import { followUserEndpoint } from '@protocol/social';
import type { Client } from '@/lib/client/client';
import { publishPost } from '@/lib/feed/publish-post';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { readFixture } from './media-fixtures';

interface Actor {
  client: Client;
}

/** Stores a photo on the device. Without `fixturePath` its bytes are random. */
export async function createTestPhoto({ client }: Actor, fixturePath?: string): Promise<Attachment> {
  const bytes = fixturePath ? readFixture(fixturePath) : randomBytes(64);
  const blob = await client.blobs.createBlob(createMemoryByteSource(new Uint8Array(bytes)));
  return { kind: 'photo', blob, mimeType: 'image/jpeg', fileName: 'photo.jpg', width: 800, height: 600 };
}

/** Publishes a public post by default. Resolves to its id. */
export async function publishTestPost({ client }: Actor, fields: Partial<PostInput> = {}) {
  const input: PostInput = {
    postId: randomUUID(),
    kind: 'post',
    audience: { type: 'public' },
    text: 'hello',
    media: [],
    ...fields,
  };
  await publishPost(client, input);
  return input.postId;
}

export async function addTestComment({ client }: Actor, postId: string, text = 'nice') {
  const commentId = randomUUID();
  await client.rest.callEndpoint(addCommentEndpoint, { postId, commentId, text });
  return commentId;
}

export async function followUser({ client }: Actor, { userId }: { userId: string }) {
  return (await client.rest.callEndpoint(followUserEndpoint, { userId })).state;
}

export function setPrivacySettings({ client }: Actor, changes: Partial<PrivacySettings>) {
  return client.rest.callEndpoint(updatePrivacySettingsEndpoint, changes);
}

export async function listFeedTexts({ client }: Actor) {
  return (await client.rest.callEndpoint(listFeedEndpoint, {})).items.map(({ text }) => text);
}

/** The HTTP status of the attachment's address, bypassing the device's own copy. */
export async function getMediaStatus({ client }: Actor, { blob }: Attachment) {
  return (await client.rest.http.get(`${BLOBS_PATH}/${blob.blobId}`, { validateStatus: null })).status;
}
