import { ENTRY_ERRORS, missingBlobsDetailsSchema } from '@protocol/entries';
import { matchesError } from '@protocol/errors';
import { publishPostEndpoint, type PostInput } from '@protocol/feed';
import { listContentBlobIds } from '@protocol/message-content';
import type { Client } from '../client/client';
import { trackStoryMedia } from './story-media';

/** Uploads the media, then publishes. Safe to repeat with the same `postId`. */
export async function publishPost(client: Client, input: PostInput): Promise<void> {
  const { blobs, rest } = client;
  await blobs.uploadBlobs(listContentBlobIds({ attachments: input.media }));
  const { expiresAt } = await rest.callEndpoint(publishPostEndpoint, input).catch(async (error: unknown) => {
    if (!matchesError(error, ENTRY_ERRORS.blobsMissing)) throw error;
    // The server deletes the uploads of a draft that stays unpublished for a day.
    await blobs.uploadBlobsAgain(missingBlobsDetailsSchema.parse(error.details).blobIds);
    return rest.callEndpoint(publishPostEndpoint, input);
  });
  if (expiresAt !== null) await trackStoryMedia(client, { id: input.postId, media: input.media, expiresAt });
}
