import type { BlobPointer } from '@protocol/blob-pointer';
import { SECOND_MS } from '@protocol/limits';
import { QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TemporaryFile, TemporaryFileOptions } from '@/platform/files/temporary-file-types';
import { writeTemporaryFile } from '@/platform/files/temporary-files';
import { isOnline$ } from '../connection';
import { getClient } from '../session/session-state';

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

isOnline$.onChange(({ value: isOnline }) => {
  if (isOnline)
    void decryptedFiles.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
});

/** Downloads and decrypts a blob for display. The decrypted file is deleted once nothing shows it. */
export function useBlobUri(
  pointer: BlobPointer | null | undefined,
  options: TemporaryFileOptions,
): UseQueryResult<string> {
  return useQuery(
    {
      queryKey: [pointer, options],
      queryFn: pointer
        ? ({ signal }) => writeTemporaryFile(getClient().blobs.readBlob(pointer, signal), options)
        : skipToken,
      select: (file: TemporaryFile) => file.uri,
    },
    decryptedFiles,
  );
}
