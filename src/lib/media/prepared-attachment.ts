import type { Attachment, ImagePointer } from '@protocol/message-content';
import type { BlobClient } from '../blobs/blob-client';
import type { TransferOptions } from '../blobs/encrypted-files';
import type { ByteSource } from '../storage/file-store';

export interface PreparedImage extends Omit<ImagePointer, 'blob'> {
  source: ByteSource;
}

/** An attachment whose plaintext is final but not yet encrypted. */
export interface PreparedAttachment extends Omit<Attachment, 'blob' | 'thumbnail'> {
  source: ByteSource;
  thumbnail?: PreparedImage;
}

export async function storeImage(
  blobs: Pick<BlobClient, 'createBlob'>,
  { source, ...fields }: PreparedImage,
): Promise<ImagePointer> {
  return { ...fields, blob: await blobs.createBlob(source) };
}

/** Encrypts the attachment and its thumbnail into local blobs. */
export async function storeAttachment(
  blobs: Pick<BlobClient, 'createBlob'>,
  { source, thumbnail, ...fields }: PreparedAttachment,
  options?: TransferOptions,
): Promise<Attachment> {
  return {
    ...fields,
    blob: await blobs.createBlob(source, options),
    thumbnail: thumbnail && (await storeImage(blobs, thumbnail)),
  };
}
