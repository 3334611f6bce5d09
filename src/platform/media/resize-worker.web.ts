import type { ImageRegion, ImageSize } from '@/lib/media/image-size';

export interface ResizeRequest {
  bitmap: ImageBitmap;
  region: ImageRegion;
  size: ImageSize;
}

export interface ResizeResponse {
  /** The request's bitmap, transferred back. */
  bitmap: ImageBitmap;
  /** Null when the browser cannot create a canvas of the requested size. */
  resizedBitmap: ImageBitmap | null;
}

function resizeBitmap({ bitmap, region, size }: ResizeRequest): ImageBitmap | null {
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d');
  if (!context) return null;
  context.imageSmoothingQuality = 'high';
  const { originX, originY, width, height } = region;
  try {
    context.drawImage(bitmap, originX, originY, width, height, 0, 0, size.width, size.height);
    return context.canvas.transferToImageBitmap();
  } catch {
    return null;
  }
}

self.onmessage = ({ data: request, ports: [responsePort] }: MessageEvent<ResizeRequest>) => {
  const { bitmap } = request;
  const resizedBitmap = resizeBitmap(request);
  const response: ResizeResponse = { bitmap, resizedBitmap };
  responsePort?.postMessage(response, resizedBitmap ? [bitmap, resizedBitmap] : [bitmap]);
};
