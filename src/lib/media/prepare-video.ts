import { fromBase64 } from '@exodus/bytes/base64.js';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { getThumbnailSize } from './image-size';
import type { MediaInspection } from './inspect-file';
import type { MediaCodec, OpenVideo } from './media-codec';
import type { PickedFile } from './picked-file';
import type { PreparedAttachment } from './prepared-attachment';
import { encodeRendition } from './renditions';

/** Fractions of the duration, tried in order until a frame is bright enough. */
const POSTER_POSITIONS = [0, 0.1, 0.3, 0.5, 0.8];
/** From 0 to 1. High enough to pass over a fade-in. */
const POSTER_MIN_BRIGHTNESS = 0.25;

type PosterFields = Pick<PreparedAttachment, 'width' | 'height' | 'thumbhash' | 'thumbnail'>;

/** Uses the brightest candidate if all are dark. Empty when no frame can be decoded. */
async function createPoster(video: OpenVideo, durationMs: number): Promise<PosterFields> {
  let poster: PosterFields = {};
  let posterBrightness = -1;
  for (const position of POSTER_POSITIONS) {
    const frame = await video.captureFrame(position * durationMs).catch(() => null);
    if (!frame) break;
    try {
      const thumbhash = await frame.computeThumbhash();
      const { r, g, b } = thumbHashToAverageRGBA(fromBase64(thumbhash));
      const brightness = Math.max(r, g, b);
      if (brightness > posterBrightness) {
        const thumbnail = await encodeRendition(frame, { size: getThumbnailSize(frame) });
        poster = { width: frame.width, height: frame.height, thumbhash, thumbnail };
        posterBrightness = brightness;
      }
    } finally {
      frame.release();
    }
    if (posterBrightness >= POSTER_MIN_BRIGHTNESS) break;
  }
  return poster;
}

/** The streams are never transcoded. A video that this device cannot decode is sent without a poster. */
export async function prepareVideo(
  codec: MediaCodec,
  file: PickedFile,
  { format, strippedSource }: MediaInspection,
): Promise<PreparedAttachment> {
  const attachment: PreparedAttachment = {
    kind: 'video',
    source: strippedSource,
    mimeType: format.mimeType,
    fileName: file.name,
  };
  const video = await codec.openVideo(file.uri).catch(() => null);
  if (!video) return attachment;
  try {
    const isDurationKnown = Number.isFinite(video.durationMs) && video.durationMs > 0;
    const durationMs = isDurationKnown ? Math.round(video.durationMs) : undefined;
    return { ...attachment, durationMs, ...(await createPoster(video, durationMs ?? 0)) };
  } finally {
    video.release();
  }
}
