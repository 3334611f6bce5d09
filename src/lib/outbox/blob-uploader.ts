import { ENTRY_ERRORS, missingBlobsDetailsSchema } from '@protocol/entries';
import { matchesError } from '@protocol/errors';

/** Both methods reject with `ERRORS.offline` to keep the entry pending, and with a refusal to fail it. */
export interface BlobUploader {
  /** Uploads those of `blobIds` that were made on this device and are not on the server yet. */
  uploadBlobs(blobIds: string[], signal?: AbortSignal): Promise<void>;
  /** Uploads the local copies of blobs that the server reported missing. */
  uploadBlobsAgain(blobIds: string[], signal?: AbortSignal): Promise<void>;
}

/**
 * Uploads `blobIds`, then sends the request that references them. The server deletes unreferenced blobs,
 * so those that it reports missing are uploaded again, and the request is repeated once.
 */
export async function sendWithBlobs<Result>(
  uploader: BlobUploader,
  blobIds: string[],
  sendRequest: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  await uploader.uploadBlobs(blobIds, signal);
  try {
    return await sendRequest();
  } catch (error) {
    if (!matchesError(error, ENTRY_ERRORS.blobsMissing)) throw error;
    await uploader.uploadBlobsAgain(missingBlobsDetailsSchema.parse(error.details).blobIds, signal);
    return sendRequest();
  }
}
