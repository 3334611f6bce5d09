import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { BlobPointer } from '@protocol/blob-pointer';
import type { Attachment } from '@protocol/message-content';
import { useEffect } from 'react';
import type { Unsubscribe } from '@/lib/async/event-channel';
import { cancelMessageUpload } from '@/lib/blobs/cancel-upload';
import type { DownloadState } from '@/lib/blobs/download-queue';
import { localBlobs, type LocalBlob } from '@/lib/blobs/local-blobs';
import type { Client } from '@/lib/client/client';
import type { Message } from '@/lib/storage/stored-message';
import { getClient } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';
import { showErrorToast } from '../toast';

interface BlobState {
  /** Null when the blob is not on this device; absent until the store has been read. */
  localBlob?: LocalBlob | null;
  download?: DownloadState | null;
  /** The last reported progress, which stays while a transfer waits to resume. */
  fraction?: number;
}

/** By blob id. */
const blobStates$ = observable<Record<string, BlobState>>({});

function updateBlobState(blobId: string, changes: BlobState): void {
  blobStates$.assign({ [blobId]: { ...blobStates$.peek()[blobId], ...changes } });
}

export function bindTransfers({ blobs, events }: Client): Unsubscribe {
  return combineCleanups(
    blobs.progressChanged.addListener(({ blobId, fraction }) => {
      if (fraction !== null) updateBlobState(blobId, { fraction });
    }),
    blobs.downloads.stateChanged.addListener(({ blobId, state }) =>
      updateBlobState(blobId, { download: state }),
    ),
    events.storeChanged.addListener((changes) => {
      for (const [blobId, localBlob = null] of changes.getRecordChanges(localBlobs))
        updateBlobState(blobId, { localBlob, fraction: 0 });
    }),
    () => blobStates$.set({}),
  );
}

async function loadLocalBlobs(client: Client, blobIds: string[]): Promise<void> {
  const records = await client.store.getRecords(localBlobs, blobIds);
  for (const blobId of blobIds) {
    // A commit may have reported a newer value meanwhile.
    if (blobStates$.peek()[blobId]?.localBlob === undefined)
      updateBlobState(blobId, { localBlob: records.get(blobId) ?? null });
  }
}

export interface Transfer {
  direction: 'upload' | 'download';
  fraction: number;
  cancelTransfer(): void;
}

export type DownloadStatus =
  | { phase: 'unknown' | 'remote' | 'local' }
  | { phase: 'downloading'; transfer: Transfer }
  | { phase: 'failed'; reason: string };

export function useDownloadStatus({ blobId, digest }: BlobPointer): DownloadStatus {
  useEffect(() => {
    const client = getClient();
    client.runInBackground(loadLocalBlobs(client, [blobId]));
  }, [blobId]);
  const { localBlob, download, fraction = 0 } = useValue(() => blobStates$[blobId]?.get()) ?? {};

  if (localBlob?.digest === digest || getClient().blobs.findMountedStore(blobId)) return { phase: 'local' };
  if (download?.status === 'queued') {
    const cancelTransfer = (): void => getClient().blobs.cancelDownload(blobId);
    return { phase: 'downloading', transfer: { direction: 'download', fraction, cancelTransfer } };
  }
  if (download?.status === 'failed') return { phase: 'failed', reason: download.reason };
  return { phase: localBlob === undefined ? 'unknown' : 'remote' };
}

/** The uploaded share of all of `pointers`, or null when none of them awaits an upload. */
function useUploadFraction(pointers: BlobPointer[]): number | null {
  useEffect(() => {
    const client = getClient();
    client.runInBackground(
      loadLocalBlobs(
        client,
        pointers.map(({ blobId }) => blobId),
      ),
    );
  }, [pointers]);

  return useValue(() => {
    const unsent = pointers.filter(({ blobId }) => blobStates$[blobId]?.get()?.localBlob?.needsUpload);
    if (unsent.length === 0) return null;
    const totalBytes = pointers.reduce((sum, { size }) => sum + size, 0);
    const remainingBytes = unsent.reduce(
      (sum, { blobId, size }) => sum + size * (1 - (blobStates$[blobId]?.get()?.fraction ?? 0)),
      0,
    );
    return totalBytes === 0 ? 0 : 1 - remainingBytes / totalBytes;
  });
}

/** The upload of some of a pending message's attachments. Cancelling it stops the whole message. */
export function useMessageUpload({ id, sendState }: Message, attachments: Attachment[]): Transfer | null {
  const fraction = useUploadFraction(sendState === 'pending' ? attachments.map(({ blob }) => blob) : []);
  if (fraction === null) return null;
  const cancelTransfer = (): void => void cancelMessageUpload(getClient(), id).catch(showErrorToast);
  return { direction: 'upload', fraction, cancelTransfer };
}
