import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';

export function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export function throwWriteError(error: unknown): never {
  const isStorageFull = error instanceof DOMException && error.name === 'QuotaExceededError';
  throw isStorageFull ? new ApiError(BLOB_ERRORS.storageFull) : error;
}

export async function openOpfsDirectory(...path: string[]): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path) directory = await directory.getDirectoryHandle(name, { create: true });
  return directory;
}

export async function removeOpfsEntry(directory: FileSystemDirectoryHandle, name: string): Promise<void> {
  await directory.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
}

/** The content appears atomically when the stream closes. */
export async function writeOpfsFile(
  directory: FileSystemDirectoryHandle,
  name: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<FileSystemFileHandle> {
  let stream: FileSystemWritableFileStream | undefined;
  try {
    const handle = await directory.getFileHandle(name, { create: true });
    stream = await handle.createWritable();
    for await (const chunk of chunks) await stream.write(chunk as Uint8Array<ArrayBuffer>);
    await stream.close();
    return handle;
  } catch (error) {
    await stream?.abort();
    await removeOpfsEntry(directory, name);
    return throwWriteError(error);
  }
}
