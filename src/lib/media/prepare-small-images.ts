import { MEDIA_LIMITS } from '@protocol/media';
import { getCenterSquare, getThumbnailSize } from './image-size';
import { inspectFile } from './inspect-file';
import type { MediaCodec } from './media-codec';
import type { PickedFile } from './picked-file';
import type { PreparedImage } from './prepared-attachment';
import { encodeRendition, withDecodedPhoto } from './renditions';

/** Even uncompressed, a square of this edge is half of `MEDIA_LIMITS.avatarBytes`. */
const AVATAR_MAX_EDGE = 512;

/** The centre square of a photo. Null when `file` is not a decodable photo. */
export async function prepareAvatar(codec: MediaCodec, file: PickedFile): Promise<PreparedImage | null> {
  const inspection = await inspectFile(file.source);
  if (inspection.type !== 'media') return null;
  return withDecodedPhoto(codec, file, inspection, (photo) => {
    const region = getCenterSquare(photo);
    const edge = Math.min(region.width, AVATAR_MAX_EDGE);
    return encodeRendition(photo, { region, size: { width: edge, height: edge } });
  });
}

/** Null when `file` is not a decodable photo whose header declares an acceptable size. */
export async function preparePreviewImage(
  codec: MediaCodec,
  file: Pick<PickedFile, 'uri' | 'source'>,
): Promise<PreparedImage | null> {
  const inspection = await inspectFile(file.source);
  if (inspection.type !== 'media') return null;
  if ((inspection.pixelCount ?? Infinity) > MEDIA_LIMITS.linkPreviewPixelCount) return null;
  return withDecodedPhoto(codec, file, inspection, (photo) =>
    encodeRendition(photo, { size: getThumbnailSize(photo) }),
  );
}
