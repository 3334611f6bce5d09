import type { BlobPointer } from '@protocol/blob-pointer';
import { ApiError } from '@protocol/errors';
import { MEDIA_ERRORS } from '@protocol/media';
import type { Attachment, ImagePointer } from '@protocol/message-content';
import pLimit from 'p-limit';
import { inspectFile } from '@/lib/media/inspect-file';
import type { PickedFile } from '@/lib/media/picked-file';
import { prepareAttachment, type SendMode } from '@/lib/media/prepare-attachment';
import type { PhotoQuality } from '@/lib/media/prepare-photo';
import { prepareAvatar, preparePreviewImage } from '@/lib/media/prepare-small-images';
import { storeAttachment, storeImage, type PreparedAttachment } from '@/lib/media/prepared-attachment';
import { createMemoryByteSource } from '@/lib/storage/byte-source';
import { mediaCodec } from '@/platform/media/media-codec';
import { getClient } from '../session/session-state';
import { writeTemporaryImage } from './temporary-copy';

// A decoded 48-megapixel photo takes about 200 MB.
const limitDecoding = pLimit(2);

/** The result may read from `file`, so release `file` only after storing the result. */
export function prepareFile(
  file: PickedFile,
  options: { mode: SendMode; quality: PhotoQuality } = { mode: 'media', quality: 'standard' },
): Promise<PreparedAttachment> {
  return limitDecoding(async () =>
    prepareAttachment(mediaCodec, file, await inspectFile(file.source), options),
  );
}

/** Prepares `file`, encrypts it into local blobs and releases it. */
export async function createAttachment(file: PickedFile): Promise<Attachment> {
  try {
    return await storeAttachment(getClient().blobs, await prepareFile(file));
  } finally {
    file.release();
  }
}

/** Crops and shrinks `file`, encrypts it into a local blob and releases it. */
export async function createAvatar(file: PickedFile): Promise<BlobPointer> {
  const avatar = await prepareAvatar(mediaCodec, file).finally(() => file.release());
  if (!avatar) throw new ApiError(MEDIA_ERRORS.notAnImage);
  return getClient().blobs.createBlob(avatar.source);
}

/** Shrinks the image of a link card into a local blob. Null when `bytes` is not a usable image. */
export async function createPreviewImage(bytes: Uint8Array): Promise<ImagePointer | null> {
  const source = createMemoryByteSource(bytes);
  const { uri, deleteFile } = await writeTemporaryImage(source);
  const image = await preparePreviewImage(mediaCodec, { uri, source }).finally(deleteFile);
  return image && storeImage(getClient().blobs, image);
}
