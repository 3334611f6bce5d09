import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { MINUTE_MS } from '@protocol/limits';
import type { SaveResult } from './export-file-types';
import type { TemporaryFileOptions } from './temporary-file-types';
import { collectBlobParts, writeTemporaryFile } from './temporary-files.web';

// Browsers report no end of a download, and may read the URL only after asking the user.
const OBJECT_URL_LIFETIME_MS = MINUTE_MS;

export async function saveFile(
  chunks: AsyncIterable<Uint8Array>,
  { fileName }: TemporaryFileOptions,
): Promise<SaveResult> {
  // Given a specific type, browsers append its usual extension to names such as "Makefile".
  const file = await writeTemporaryFile(chunks, { fileName, mimeType: 'application/octet-stream' });
  Object.assign(document.createElement('a'), { href: file.uri, download: fileName }).click();
  setTimeout(file.deleteFile, OBJECT_URL_LIFETIME_MS);
  return 'downloaded';
}

/** Browsers have no photo library. */
export { saveFile as saveMediaFile };

export function canShareFile({ fileName, mimeType }: TemporaryFileOptions): boolean {
  return (
    'canShare' in navigator && navigator.canShare({ files: [new File([], fileName, { type: mimeType })] })
  );
}

export async function shareFile(
  chunks: AsyncIterable<Uint8Array>,
  { fileName, mimeType }: TemporaryFileOptions,
): Promise<void> {
  const file = new File(await collectBlobParts(chunks), fileName, { type: mimeType });
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw new ApiError(BLOB_ERRORS.shareRefused);
  });
}
