import { MINUTE_MS } from '@protocol/limits';
import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { getMediaExtension } from '@/lib/attachments/attachment-kind';
import { findAvailableFileName } from '@/lib/attachments/file-names';
import type { SaveResult } from './export-file-types';
import type { TemporaryFileOptions } from './temporary-file-types';
import { writeTemporaryFile } from './temporary-files';

// The iOS photo library refuses other formats, such as WebM.
const LIBRARY_EXTENSIONS = ['jpg', 'png', 'gif', 'webp', 'mp4', 'm4v', 'mov'];
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
// Android's share sheet returns before the receiving app has read the file.
const SHARED_FILE_LIFETIME_MS = 5 * MINUTE_MS;

function ignoreCancellation(error: { code?: string }): null {
  if (PICKER_CANCELLED_CODES.includes(error.code ?? '')) return null;
  throw error;
}

/** Asks for a directory before it reads `chunks`, so that no picker appears after a long download. */
export async function saveFile(
  chunks: AsyncIterable<Uint8Array>,
  { fileName, mimeType }: TemporaryFileOptions,
): Promise<SaveResult> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  if (!directory) return 'cancelled';
  const takenNames = directory.list().map(({ name }) => name);
  const file = await writeTemporaryFile(chunks, {
    fileName: findAvailableFileName(fileName, takenNames),
    mimeType,
  });
  await new File(file.uri).copy(directory).finally(file.deleteFile);
  return 'savedToDirectory';
}

/** Saves a photo or video to the photo library, or as a file if the library cannot hold its format. */
export async function saveMediaFile(
  chunks: AsyncIterable<Uint8Array>,
  options: TemporaryFileOptions,
): Promise<SaveResult> {
  if (!LIBRARY_EXTENSIONS.includes(getMediaExtension(options.mimeType) ?? ''))
    return saveFile(chunks, options);
  const isWriteOnly = true;
  if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) return 'permissionDenied';
  const file = await writeTemporaryFile(chunks, options);
  await Asset.create(file.uri).finally(file.deleteFile);
  return 'savedToLibrary';
}

export function canShareFile(_options: TemporaryFileOptions): boolean {
  return true;
}

export async function shareFile(
  chunks: AsyncIterable<Uint8Array>,
  options: TemporaryFileOptions,
): Promise<void> {
  const file = await writeTemporaryFile(chunks, options);
  await shareAsync(file.uri, { mimeType: options.mimeType }).finally(() =>
    setTimeout(file.deleteFile, SHARED_FILE_LIFETIME_MS),
  );
}
