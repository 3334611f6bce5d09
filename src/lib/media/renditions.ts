import { fromBase64 } from '@exodus/bytes/base64.js';
import { MEDIA_LIMITS } from '@protocol/media';
import type { MediaInspection } from './inspect-file';
import type { DecodedImage, EncodeOptions, MediaCodec } from './media-codec';
import type { PickedFile } from './picked-file';
import type { PreparedImage } from './prepared-attachment';

const DEFAULT_JPEG_QUALITY = 0.82;
const THUMBHASH_ALPHA_BYTE_INDEX = 2;
const THUMBHASH_ALPHA_FLAG = 0x80;

export interface DecodedPhoto extends DecodedImage {
  thumbhash: string;
  hasAlpha: boolean;
}

/** Decodes a photo for the duration of `readPhoto`. Null when it is too large or the platform cannot decode it. */
export async function withDecodedPhoto<Result>(
  codec: MediaCodec,
  file: Pick<PickedFile, 'uri' | 'source'>,
  { format, pixelCount = 0 }: MediaInspection,
  readPhoto: (photo: DecodedPhoto) => Promise<Result>,
): Promise<Result | null> {
  if (format.kind !== 'photo' || pixelCount > MEDIA_LIMITS.photoPixelCount) return null;
  const image = await codec.decodeImage(file, format).catch(() => null);
  if (!image) return null;
  try {
    const thumbhash = await image.computeThumbhash();
    // Phones give JavaScript no pixels, but the hash records whether any of them is transparent.
    const hasAlpha = ((fromBase64(thumbhash)[THUMBHASH_ALPHA_BYTE_INDEX] ?? 0) & THUMBHASH_ALPHA_FLAG) !== 0;
    return await readPhoto({ ...image, thumbhash, hasAlpha: hasAlpha && format.container !== 'jpeg' });
  } finally {
    image.release();
  }
}

/** Encodes as PNG where there is transparency to keep, and as JPEG otherwise. */
export async function encodeRendition(
  image: DecodedImage & { hasAlpha?: boolean },
  options: Pick<EncodeOptions, 'region' | 'size'> & { jpegQuality?: number },
): Promise<PreparedImage> {
  const { region, size, jpegQuality = DEFAULT_JPEG_QUALITY } = options;
  const mimeType = image.hasAlpha ? 'image/png' : 'image/jpeg';
  const source = await image.encodePixels({ region, size, mimeType, jpegQuality });
  return { source, mimeType, width: size.width, height: size.height };
}
