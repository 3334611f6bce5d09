import { toBase64 } from '@exodus/bytes/base64.js';
import { SECOND_MS } from '@protocol/limits';
import { rgbaToThumbHash } from 'thumbhash';
import { getThumbhashInputSize, type ImageRegion, type ImageSize } from '@/lib/media/image-size';
import type { DecodedImage, MediaCodec, OpenVideo } from '@/lib/media/media-codec';
import { createBlobByteSource } from '@/lib/storage/byte-source';

// expo-image-manipulator resizes in JavaScript in a browser, which blocks the page; a canvas does it natively.

const VIDEO_EVENT_TIMEOUT_MS = 10 * SECOND_MS;

function drawBitmap(
  bitmap: ImageBitmap,
  size: ImageSize,
  region: ImageRegion = { originX: 0, originY: 0, width: bitmap.width, height: bitmap.height },
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d');
  if (!context) throw new Error(`cannot create a canvas of ${size.width}x${size.height} pixels`);
  context.imageSmoothingQuality = 'high';
  const { originX, originY, width, height } = region;
  context.drawImage(bitmap, originX, originY, width, height, 0, 0, size.width, size.height);
  return context;
}

function wrapBitmap(bitmap: ImageBitmap): DecodedImage {
  return {
    width: bitmap.width,
    height: bitmap.height,
    async encodePixels({ region, size, mimeType, jpegQuality }) {
      const { canvas } = drawBitmap(bitmap, size, region);
      return createBlobByteSource(await canvas.convertToBlob({ type: mimeType, quality: jpegQuality }));
    },
    async computeThumbhash() {
      const size = getThumbhashInputSize(bitmap);
      const { data } = drawBitmap(bitmap, size).getImageData(0, 0, size.width, size.height);
      return toBase64(rgbaToThumbHash(size.width, size.height, data));
    },
    release: () => bitmap.close(),
  };
}

async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob, type: 'bitmap' });
}

function waitForVideoEvent(video: HTMLVideoElement, eventName: 'loadedmetadata' | 'seeked'): Promise<void> {
  const signal = AbortSignal.timeout(VIDEO_EVENT_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { signal });
    video.addEventListener('error', () => reject(new Error(video.error?.message)), { signal });
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

function seekVideo(video: HTMLVideoElement, positionSeconds: number): Promise<void> {
  video.currentTime = positionSeconds;
  return waitForVideoEvent(video, 'seeked');
}

async function openVideo(uri: string): Promise<OpenVideo> {
  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: uri });
  await waitForVideoEvent(video, 'loadedmetadata');
  // A live recording declares no duration. Seeking past its end makes the browser measure it.
  if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
  return {
    durationMs: video.duration * SECOND_MS,
    async captureFrame(positionMs) {
      await seekVideo(video, positionMs / SECOND_MS);
      // drawImage applies the track's rotation in every browser; createImageBitmap does not.
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      return wrapBitmap(await createImageBitmap(canvas));
    },
    release() {
      video.removeAttribute('src');
      video.load();
    },
  };
}

export const mediaCodec: MediaCodec = {
  async decodeImage({ source }, { mimeType }) {
    const bytes = (await source.readBytes(0, source.size)) as Uint8Array<ArrayBuffer>;
    const blob = new Blob([bytes], { type: mimeType });
    return wrapBitmap(await (mimeType === 'image/heic' ? decodeHeic(blob) : createImageBitmap(blob)));
  },
  openVideo,
};
