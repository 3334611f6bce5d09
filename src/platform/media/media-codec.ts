import { SECOND_MS } from '@protocol/limits';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { getThumbhashInputSize } from '@/lib/media/image-size';
import type { DecodedImage, EncodeOptions, MediaCodec, OpenVideo } from '@/lib/media/media-codec';
import { createMemoryByteSource } from '@/lib/storage/byte-source';

const VIDEO_LOAD_TIMEOUT_MS = 10 * SECOND_MS;

function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** The manipulator can only encode into a file, which exists for the duration of `readFile`. */
async function withEncodedFile<Result>(
  image: ImageRef,
  { region, size, mimeType, jpegQuality }: EncodeOptions,
  readFile: (file: File) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(image);
  if (region) context.crop(region);
  const rendition = await renderAndRelease(context.resize({ width: size.width, height: size.height }));
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await rendition
    .saveAsync({ format, compress: jpegQuality })
    .finally(() => rendition.release());
  const file = new File(uri);
  return readFile(file).finally(() => file.delete());
}

function computeThumbhash(image: ImageRef): Promise<string> {
  return withEncodedFile(
    image,
    { size: getThumbhashInputSize(image), mimeType: 'image/png', jpegQuality: 1 },
    // Android loads the file through Glide, which keeps a plaintext copy in its disk cache.
    (file) => Image.generateThumbhashAsync(file.uri).finally(() => Image.clearDiskCache()),
  );
}

async function decodeImage(source: string | VideoThumbnail): Promise<DecodedImage> {
  const image = await renderAndRelease(ImageManipulator.manipulate(source));
  return {
    width: image.width,
    height: image.height,
    encodePixels: (options) =>
      withEncodedFile(image, options, async (file) => createMemoryByteSource(await file.bytes())),
    computeThumbhash: () => computeThumbhash(image),
    release: () => image.release(),
  };
}

/** Resolves to the duration in seconds. */
function waitForVideoLoad(player: VideoPlayer): Promise<number> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
  }).finally(() => clearTimeout(timer));
}

async function captureFrame(player: VideoPlayer, positionMs: number): Promise<DecodedImage> {
  const [frame] = await player.generateThumbnailsAsync([positionMs / SECOND_MS]);
  if (!frame) throw new Error(`video has no frame at ${positionMs} ms`);
  return decodeImage(frame).finally(() => frame.release());
}

async function openVideo(uri: string): Promise<OpenVideo> {
  const player = createVideoPlayer(uri);
  try {
    return {
      durationMs: (await waitForVideoLoad(player)) * SECOND_MS,
      captureFrame: (positionMs) => captureFrame(player, positionMs),
      release: () => player.release(),
    };
  } catch (error) {
    player.release();
    throw error;
  }
}

export const mediaCodec: MediaCodec = { decodeImage: ({ uri }) => decodeImage(uri), openVideo };
