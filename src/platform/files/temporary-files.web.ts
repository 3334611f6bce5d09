import type { TemporaryFile, TemporaryFileOptions } from './temporary-file-types';

// An object URL has the app's origin, so a type that can run scripts, such as HTML or SVG, must never be kept.
const PASSIVE_MIME_TYPE = /^(image\/(jpeg|png|apng|gif|webp|avif)|(video|audio)\/[\w-]+)$/;

const objectUrls = new Set<string>();

async function revokeObjectUrl(url: string): Promise<void> {
  URL.revokeObjectURL(url);
  objectUrls.delete(url);
}

/** Wrapping each chunk moves its bytes out of the page's memory, into the browser's blob storage. */
export async function collectBlobParts(chunks: AsyncIterable<Uint8Array>): Promise<Blob[]> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  return parts;
}

export async function writeTemporaryFile(
  chunks: AsyncIterable<Uint8Array>,
  { mimeType }: TemporaryFileOptions,
): Promise<TemporaryFile> {
  const parts = await collectBlobParts(chunks);
  const uri = URL.createObjectURL(
    new Blob(parts, { type: PASSIVE_MIME_TYPE.test(mimeType) ? mimeType : 'application/octet-stream' }),
  );
  objectUrls.add(uri);
  return { uri, deleteFile: () => revokeObjectUrl(uri) };
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  await Promise.all([...objectUrls].map(revokeObjectUrl));
}
