export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageRegion extends ImageSize {
  originX: number;
  originY: number;
}

const STANDARD_PIXEL_COUNT = 5_000_000;
/** Wider than a phone's screen, so that long screenshots and panoramas stay legible. */
const STANDARD_MIN_SHORT_EDGE = 1536;
const THUMBNAIL_PIXEL_COUNT = 400_000;
const THUMBNAIL_MIN_SHORT_EDGE = 320;
/** The largest input that ThumbHash accepts. */
const THUMBHASH_MAX_EDGE = 100;

export function countPixels({ width, height }: ImageSize): number {
  return width * height;
}

/** Never enlarges. */
function scaleSize({ width, height }: ImageSize, scale: number): ImageSize {
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * Math.min(1, scale)));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function shrinkToPixelCount(size: ImageSize, pixelCount: number, minShortEdge: number): ImageSize {
  const shortEdge = Math.min(size.width, size.height);
  return scaleSize(size, Math.max(Math.sqrt(pixelCount / countPixels(size)), minShortEdge / shortEdge));
}

export function getStandardSize(size: ImageSize): ImageSize {
  return shrinkToPixelCount(size, STANDARD_PIXEL_COUNT, STANDARD_MIN_SHORT_EDGE);
}

export function getThumbnailSize(size: ImageSize): ImageSize {
  return shrinkToPixelCount(size, THUMBNAIL_PIXEL_COUNT, THUMBNAIL_MIN_SHORT_EDGE);
}

export function getThumbhashInputSize(size: ImageSize): ImageSize {
  return scaleSize(size, THUMBHASH_MAX_EDGE / Math.max(size.width, size.height));
}

export function getCenterSquare({ width, height }: ImageSize): ImageRegion {
  const edge = Math.min(width, height);
  return {
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  };
}
