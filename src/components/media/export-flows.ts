import type { Attachment } from '@protocol/message-content';
import { AbortError } from '@/lib/async/abort';
import { isVisualMedia } from '@/lib/attachments/attachment-kind';
import { sanitizeFileName } from '@/lib/attachments/file-names';
import { saveFile, saveMediaFile, shareFile } from '@/platform/files/export-file';
import type { SaveResult } from '@/platform/files/export-file-types';
import type { TemporaryFileOptions } from '@/platform/files/temporary-file-types';
import { getClient } from '@/state/session/session-state';
import { showErrorToast, showToast } from '@/state/toast';
import { showPermissionRefusal } from '../popups/show-permission-refusal';

// These flows tell the user their outcome, and never reject.

type Chunks = AsyncIterable<Uint8Array>;

async function runExport(
  exportFile: (chunks: Chunks, options: TemporaryFileOptions) => Promise<SaveResult | void>,
  chunks: Chunks,
  { fileName, mimeType }: TemporaryFileOptions,
): Promise<void> {
  try {
    const result = await exportFile(chunks, { fileName: sanitizeFileName(fileName), mimeType });
    if (result === 'savedToLibrary') showToast('Saved to your photos');
    if (result === 'savedToDirectory') showToast('Saved');
    if (result === 'permissionDenied')
      await showPermissionRefusal('photos', "Without it, photos and videos can't be saved to your library.");
  } catch (error) {
    if (!(error instanceof AbortError)) showErrorToast(error);
  }
}

async function* readAttachment({ blob }: Attachment): AsyncGenerator<Uint8Array> {
  const { blobs } = getClient();
  await blobs.downloads.requestDownload(blob);
  yield* blobs.readBlob(blob);
}

export function saveChunks(chunks: Chunks, options: TemporaryFileOptions): Promise<void> {
  return runExport(saveMediaFile, chunks, options);
}

export function saveAttachment(attachment: Attachment): Promise<void> {
  return runExport(
    isVisualMedia(attachment) ? saveMediaFile : saveFile,
    readAttachment(attachment),
    attachment,
  );
}

export function shareAttachment(attachment: Attachment): Promise<void> {
  return runExport(shareFile, readAttachment(attachment), attachment);
}
