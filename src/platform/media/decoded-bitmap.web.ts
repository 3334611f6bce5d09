import { toBase64 } from '@exodus/bytes/base64.js';
import { rgbaToThumbHash } from 'thumbhash';
import { getThumbhashInputSize, type ImageRegion, type ImageSize } from '@/lib/media/image-size';
import type { DecodedImage } from '@/lib/media/media-codec';
import { createBlobByteSource } from '@/lib/storage/byte-source';
import type { ResizeRequest, ResizeResponse } from './resize-worker.web';

// Resizing a photo on the main thread, as expo-image-manipulator does in a browser, freezes the page.
// The worker loads with this module, so that it is also available offline.
const resizeWorker = new Worker(new URL('./resize-worker.web', window.location.href));
const workerFailure = new Promise<null>((resolve) =>
  resizeWorker.addEventListener('error', () => resolve(null)),
);

async function requestResize(request: ResizeRequest): Promise<ResizeResponse> {
  const { port1: localPort, port2: workerPort } = new MessageChannel();
  const responseEvent = new Promise<MessageEvent<ResizeResponse>>((resolve) => {
    localPort.onmessage = resolve;
  });
  resizeWorker.postMessage(request, [workerPort, request.bitmap]);
  const event = await Promise.race([responseEvent, workerFailure]);
  localPort.close();
  if (!event) throw new Error('the resize worker failed');
  return event.data;
}

/** Takes ownership of `initialBitmap`. Await each call before the next, since the pixels move to the worker and back. */
export function wrapBitmap(initialBitmap: ImageBitmap): DecodedImage {
  let bitmap = initialBitmap;
  const { width, height } = bitmap;

  async function drawResized(
    size: ImageSize,
    region: ImageRegion = { originX: 0, originY: 0, width, height },
  ): Promise<OffscreenCanvasRenderingContext2D> {
    const response = await requestResize({
      bitmap,
      region,
      size: { width: size.width, height: size.height },
    });
    bitmap = response.bitmap;
    const context = new OffscreenCanvas(size.width, size.height).getContext('2d');
    if (!context || !response.resizedBitmap)
      throw new Error(`cannot create a canvas of ${size.width}x${size.height} pixels`);
    context.drawImage(response.resizedBitmap, 0, 0);
    response.resizedBitmap.close();
    return context;
  }

  return {
    width,
    height,
    async encodePixels({ region, size, mimeType, jpegQuality }) {
      const { canvas } = await drawResized(size, region);
      return createBlobByteSource(await canvas.convertToBlob({ type: mimeType, quality: jpegQuality }));
    },
    async computeThumbhash() {
      const size = getThumbhashInputSize({ width, height });
      const { data } = (await drawResized(size)).getImageData(0, 0, size.width, size.height);
      return toBase64(rgbaToThumbHash(size.width, size.height, data));
    },
    release: () => bitmap.close(),
  };
}
