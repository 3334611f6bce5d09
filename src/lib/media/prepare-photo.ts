import { KIB } from '@protocol/limits';
import { countPixels, getStandardSize, getThumbnailSize } from './image-size';
import type { MediaInspection } from './inspect-file';
import type { MediaCodec } from './media-codec';
import type { PickedFile } from './picked-file';
import type { PreparedAttachment, PreparedImage } from './prepared-attachment';
import { encodeRendition, withDecodedPhoto, type DecodedPhoto } from './renditions';

export type PhotoQuality = 'standard' | 'original';

/** The formats that every platform displays, each with its usual extension first. */
const PORTABLE_FORMAT_EXTENSIONS: Record<string, string[]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png', '.apng'],
  'image/gif': ['.gif'],
  'image/webp': ['.webp'],
};
const ORIGINAL_JPEG_QUALITY = 0.92;
// Below either threshold, encoding again would cost quality and save little.
const RECOMPRESSION_MIN_BYTES = 512 * KIB;
const RECOMPRESSION_MIN_BYTES_PER_PIXEL = 0.3;
// A photo within both limits is cheap enough to download and draw as its own thumbnail.
const SELF_THUMBNAIL_MAX_BYTES = 150 * KIB;
const SELF_THUMBNAIL_MAX_PIXEL_COUNT = 1_000_000;

function matchFileExtension(fileName: string, mimeType: string): string {
  const extensions = PORTABLE_FORMAT_EXTENSIONS[mimeType] ?? [];
  if (extensions.some((extension) => fileName.toLowerCase().endsWith(extension))) return fileName;
  return `${fileName.replace(/\.[a-z]{3,4}$/i, '')}${extensions[0]}`;
}

function convertPhoto(photo: DecodedPhoto, quality: PhotoQuality): Promise<PreparedImage> {
  return quality === 'original'
    ? encodeRendition(photo, { size: photo, jpegQuality: ORIGINAL_JPEG_QUALITY })
    : encodeRendition(photo, { size: getStandardSize(photo) });
}

/** Returns `original` unless encoding again makes a smaller file. */
async function shrinkPhoto(photo: DecodedPhoto, original: PreparedImage): Promise<PreparedImage> {
  const size = getStandardSize(photo);
  const hasExcessPixels = countPixels(size) < countPixels(photo);
  const hasExcessBytes =
    original.source.size >
    Math.max(RECOMPRESSION_MIN_BYTES, countPixels(photo) * RECOMPRESSION_MIN_BYTES_PER_PIXEL);
  if (!hasExcessPixels && !hasExcessBytes) return original;
  const rendition = await encodeRendition(photo, { size });
  return rendition.source.size < original.source.size ? rendition : original;
}

/** Null when the file cannot be sent as a photo that every platform displays. */
export async function preparePhoto(
  codec: MediaCodec,
  file: PickedFile,
  inspection: MediaInspection,
  quality: PhotoQuality,
): Promise<PreparedAttachment | null> {
  const { format, strippedSource, isAnimated } = inspection;
  const isPortable = format.mimeType in PORTABLE_FORMAT_EXTENSIONS;
  // Conversion would keep only the first frame.
  if (isAnimated && !isPortable) return null;

  return withDecodedPhoto(codec, file, inspection, async (photo) => {
    const { width, height, thumbhash } = photo;
    let image: PreparedImage = { source: strippedSource, mimeType: format.mimeType, width, height };
    if (!isPortable) image = await convertPhoto(photo, quality);
    else if (quality === 'standard' && !isAnimated) image = await shrinkPhoto(photo, image);

    const isLarge =
      image.source.size > SELF_THUMBNAIL_MAX_BYTES || countPixels(image) > SELF_THUMBNAIL_MAX_PIXEL_COUNT;
    const thumbnail =
      isLarge && !isAnimated ? await encodeRendition(photo, { size: getThumbnailSize(photo) }) : undefined;
    return {
      ...image,
      kind: 'photo',
      fileName: matchFileExtension(file.name, image.mimeType),
      thumbhash,
      thumbnail,
    };
  });
}
