import { publishPostEndpoint, type PostInput } from '@protocol/feed';
import { listContentBlobIds } from '@protocol/message-content';
import type { Client } from '../client/client';
import { sendWithBlobs } from '../outbox/blob-uploader';
import { trackStoryMedia } from './story-media';

/** Uploads the media, then publishes. Safe to repeat with the same `postId`. */
export async function publishPost(client: Client, input: PostInput): Promise<void> {
  const { blobs, rest } = client;
  const { expiresAt } = await sendWithBlobs(blobs, listContentBlobIds({ attachments: input.media }), () =>
    rest.callEndpoint(publishPostEndpoint, input),
  );
  if (expiresAt !== null) await trackStoryMedia(client, { id: input.postId, media: input.media, expiresAt });
}
