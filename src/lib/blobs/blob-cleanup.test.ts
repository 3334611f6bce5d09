import { BLOB_LIMITS } from '@protocol/blobs';
import { expect, test } from 'vitest';
import { selectEvictedBlobIds } from './blob-cleanup';

function createLocalBlob(storedAt: number, needsUpload = false) {
  return { digest: '', size: BLOB_LIMITS.cacheBytes / 2, needsUpload, storedAt };
}

test('the oldest blobs beyond the cache limit are evicted', () => {
  const blobs = { middle: createLocalBlob(2), oldest: createLocalBlob(1), newest: createLocalBlob(3) };
  expect(selectEvictedBlobIds(new Map(Object.entries(blobs)), 4)).toEqual(['oldest']);
});

test('unsent blobs are neither counted against the cache limit nor evicted by it', () => {
  const blobs = {
    oldUnsent: createLocalBlob(1, true),
    first: createLocalBlob(2),
    second: createLocalBlob(3),
    newUnsent: createLocalBlob(4, true),
  };
  expect(selectEvictedBlobIds(new Map(Object.entries(blobs)), 5)).toEqual([]);
});
