import type { BlobPointer } from '@protocol/blob-pointer';
import { SECOND_MS } from '@protocol/limits';
import { QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { MountedBlobStore } from '@/lib/blobs/blob-client';
import { localBlobs } from '@/lib/blobs/local-blobs';
import type { Client } from '@/lib/client/client';
import type { TemporaryFile, TemporaryFileOptions } from '@/platform/files/temporary-file-types';
import { writeTemporaryFile } from '@/platform/files/temporary-files';
import { getClient } from '../session/session-state';
import { combineCleanups } from '../session/store-binding';

// Long enough for a row that scrolls out of view and back.
const UNUSED_FILE_LIFETIME_MS = 5 * SECOND_MS;

/** Counts the viewers of each decrypted file. Apart from the REST cache, which is persisted. */
const decryptedFiles = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, gcTime: UNUSED_FILE_LIFETIME_MS, networkMode: 'always', retry: false },
  },
});

decryptedFiles.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed') void (query.state.data as TemporaryFile | undefined)?.deleteFile();
});

function retryFailedFiles(queryKey: unknown[]): void {
  void decryptedFiles.refetchQueries({
    queryKey,
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
}

export function bindDecryptedFiles({ socket, events }: Client): Unsubscribe {
  return combineCleanups(
    socket.onlineChanged.addListener((isOnline) => isOnline && retryFailedFiles([])),
    events.storeChanged.addListener((changes) => {
      for (const [blobId, localBlob] of changes.getRecordChanges(localBlobs))
        if (localBlob) retryFailedFiles([{ blobId }]);
    }),
    () => decryptedFiles.clear(),
  );
}

/** Lets tiles, the viewer and saving read from `store`. Unmounting deletes its decrypted files and cached keys. */
export function mountBlobStore(store: MountedBlobStore): Unsubscribe {
  return combineCleanups(getClient().blobs.mountStore(store), () =>
    decryptedFiles.removeQueries({ predicate: ({ meta }) => meta?.mountedStore === store }),
  );
}

async function decryptToFile(
  pointer: BlobPointer,
  options: TemporaryFileOptions,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  const file = await writeTemporaryFile(getClient().blobs.readBlob(pointer, signal), options);
  // The cache discards the result of a cancelled query, so nothing else would delete it.
  if (signal.aborted) await file.deleteFile();
  return file;
}

/** Downloads and decrypts a blob for display. The decrypted file is deleted once nothing shows it. */
export function useBlobUri(
  pointer: BlobPointer | null | undefined,
  options: TemporaryFileOptions,
): UseQueryResult<string> {
  const blobId = pointer?.blobId;
  // Remembered, since a store may forget its blobs before it is unmounted.
  const mountedStore = useMemo(() => blobId && getClient().blobs.findMountedStore(blobId), [blobId]);
  return useQuery(
    {
      queryKey: [pointer, options],
      meta: { mountedStore },
      queryFn: pointer ? ({ signal }) => decryptToFile(pointer, options, signal) : skipToken,
      select: (file: TemporaryFile) => file.uri,
    },
    decryptedFiles,
  );
}
