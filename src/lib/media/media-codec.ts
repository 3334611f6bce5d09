import type { ByteSource } from '../storage/file-store';
import type { ImageRegion, ImageSize } from './image-size';
import type { MediaFormat } from './media-format';
import type { PickedFile } from './picked-file';

export interface EncodeOptions {
  /** The whole image by default. */
  region?: ImageRegion;
  size: ImageSize;
  mimeType: 'image/jpeg' | 'image/png';
  /** From 0 to 1. */
  jpegQuality: number;
}

/** Upright pixels, held outside the JavaScript heap. */
export interface DecodedImage extends ImageSize {
  /** The output has none of the original file's metadata. */
  encodePixels(options: EncodeOptions): Promise<ByteSource>;
  /** Base64. */
  computeThumbhash(): Promise<string>;
  release(): void;
}

export interface OpenVideo {
  /** Not finite, or zero, when unknown. */
  durationMs: number;
  /** Rejects when the platform lacks the video's codec. */
  captureFrame(positionMs: number): Promise<DecodedImage>;
  release(): void;
}

/** The platform's decoders. Each rejects content that it cannot decode. */
export interface MediaCodec {
  decodeImage(file: Pick<PickedFile, 'uri' | 'source'>, format: MediaFormat): Promise<DecodedImage>;
  openVideo(uri: string): Promise<OpenVideo>;
}
