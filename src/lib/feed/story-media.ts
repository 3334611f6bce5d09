import type { Story } from '@protocol/feed';
import { listContentBlobIds } from '@protocol/message-content';
import type { Client } from '../client/client';
import { defineCollection } from '../storage/collection';

/** By story id: the blobs that this device may have cached for a story. */
const storyMedia = defineCollection<{ blobIds: string[]; expiresAt: number }>('storyMedia');

/** Call before a story's media is stored on this device, so that `deleteExpiredStoryMedia` finds it. */
export async function trackStoryMedia(
  { store }: Client,
  { id, media, expiresAt }: Pick<Story, 'id' | 'media' | 'expiresAt'>,
): Promise<void> {
  if (media.length === 0) return;
  const blobIds = listContentBlobIds({ attachments: media });
  await store.runTransaction((transaction) => transaction.putRecord(storyMedia, id, { blobIds, expiresAt }));
}

export async function deleteExpiredStoryMedia({ store, blobs, serverTime }: Client): Promise<void> {
  for (const [storyId, { blobIds, expiresAt }] of await store.listRecords(storyMedia)) {
    if (expiresAt > serverTime.now()) continue;
    await blobs.releaseBlobs(blobIds);
    await store.runTransaction((transaction) => transaction.deleteRecord(storyMedia, storyId));
  }
}
