import { SECOND_MS } from '@protocol/limits';
import type { MediaCodec, OpenVideo } from '@/lib/media/media-codec';
import { wrapBitmap } from './decoded-bitmap.web';

const VIDEO_EVENT_TIMEOUT_MS = 10 * SECOND_MS;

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
