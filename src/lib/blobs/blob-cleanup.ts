import { BLOB_ERRORS, BLOB_LIMITS } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { MIB } from '@protocol/limits';
import { coalesceCalls } from '../async/coalesce-calls';
import type { Unsubscribe } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';
import type { StoreChanges } from '../storage/store-changes';
import type { DownloadQueue } from './download-queue';
import { localBlobs, type LocalBlob } from './local-blobs';
import type { TransferRunner } from './transfer-runner';

const STORED_BYTES_PER_SWEEP = 32 * MIB;

/** Lists blobs, outside messages, that must stay on this device. */
export type BlobHolder = () => string[] | Promise<string[]>;

/** Of blobs that nothing holds: abandoned unsent ones, and the oldest cached ones beyond the cache limit. */
export function selectEvictedBlobIds(unheldBlobs: Map<string, LocalBlob>, now: number): string[] {
  const newestFirst = [...unheldBlobs].sort(([, first], [, second]) => second.storedAt - first.storedAt);
  const evictedIds: string[] = [];
  let cachedBytes = 0;
  for (const [blobId, { size, needsUpload, storedAt }] of newestFirst) {
    if (!needsUpload) cachedBytes += size;
    const isEvicted = needsUpload
      ? now - storedAt > BLOB_LIMITS.abandonedBlobLifetimeMs
      : cachedBytes > BLOB_LIMITS.cacheBytes;
    if (isEvicted) evictedIds.push(blobId);
  }
  return evictedIds;
}

function canReleaseBlobs({ messages, removedMessages, clearedBeforeSortKey }: StoreChanges): boolean {
  return (
    removedMessages.size + clearedBeforeSortKey.size > 0 ||
    [...messages.values()].some(({ body, linkPreviewSeq }) => body.type === 'deleted' || linkPreviewSeq)
  );
}

/** Deletes local ciphertext that nothing needs. SQLite triggers keep `message_blobs` and `released_blobs`. */
export class BlobCleanup {
  /** Deletes what interrupted work left behind, and trims the cache. */
  readonly sweepFiles = coalesceCalls(() => this.runSweep());
  private readonly deleteReleasedBlobs = coalesceCalls(() => this.drainReleasedBlobs());
  private readonly holders = new Set<BlobHolder>();
  private storedBytesSinceSweep = 0;

  constructor(
    private readonly core: ClientCore,
    private readonly transfers: TransferRunner,
    private readonly downloads: DownloadQueue,
  ) {
    core.events.storeChanged.addListener((changes) => this.handleStoreChanges(changes));
    // Every holder has been added by the time the client goes online.
    const unsubscribe = core.events.synced.addListener(() => {
      unsubscribe();
      core.runInBackground(this.sweepFiles());
    });
  }

  addHolder(holder: BlobHolder): Unsubscribe {
    this.holders.add(holder);
    return () => void this.holders.delete(holder);
  }

  async releaseBlobs(blobIds: string[]): Promise<void> {
    if (blobIds.length === 0) return;
    const { store, files } = this.core;
    const candidateIds = await this.excludeHolderBlobs(blobIds);
    // In a transaction, so that no message can gain one of them between the check and the deletion.
    const unheldIds = await store.runTransaction(async (transaction) => {
      const ids = await this.excludeMessageBlobs(candidateIds);
      for (const blobId of ids) transaction.deleteRecord(localBlobs, blobId);
      return ids;
    });
    for (const blobId of unheldIds) {
      this.downloads.cancelDownload(blobId);
      this.transfers.abortTransfers(blobId, new ApiError(BLOB_ERRORS.blobUnavailable));
    }
    for (const blobId of unheldIds)
      await this.transfers.runExclusively(blobId, () => files.deleteFile(blobId));
  }

  private handleStoreChanges(changes: StoreChanges): void {
    if (canReleaseBlobs(changes)) this.core.runInBackground(this.deleteReleasedBlobs());
    for (const blob of changes.getRecordChanges(localBlobs).values())
      this.storedBytesSinceSweep += blob?.size ?? 0;
    if (this.storedBytesSinceSweep < STORED_BYTES_PER_SWEEP) return;
    this.storedBytesSinceSweep = 0;
    this.core.runInBackground(this.sweepFiles());
  }

  private async drainReleasedBlobs(): Promise<void> {
    const { tables } = this.core.store;
    const rows = await tables.queryRows<{ position: number; blobId: string }>(
      'select position, blob_id as blobId from released_blobs order by position',
      [],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    await this.releaseBlobs(rows.map(({ blobId }) => blobId));
    await tables.queryRows('delete from released_blobs where position <= ?', [lastRow.position]);
  }

  private async runSweep(): Promise<void> {
    const { files, store, serverTime } = this.core;
    await this.deleteReleasedBlobs();
    // Checked before the records are read: a file that is still being written has no record yet.
    const idleIds = (await files.listFileNames()).filter(
      (blobId) => !this.transfers.isBusy(blobId) && !this.downloads.isQueued(blobId),
    );
    const unheldIds = await this.excludeMessageBlobs(await this.excludeHolderBlobs(idleIds));
    const unheldBlobs = await store.getRecords(localBlobs, unheldIds);
    const incompleteIds = unheldIds.filter((blobId) => !unheldBlobs.has(blobId));
    await this.releaseBlobs([...incompleteIds, ...selectEvictedBlobIds(unheldBlobs, serverTime.now())]);
  }

  private async excludeHolderBlobs(blobIds: string[]): Promise<string[]> {
    const heldIds = new Set((await Promise.all([...this.holders].map((listIds) => listIds()))).flat());
    return blobIds.filter((blobId) => !heldIds.has(blobId));
  }

  private async excludeMessageBlobs(blobIds: string[]): Promise<string[]> {
    const rows = await this.core.store.tables.queryRows<{ value: string }>(
      'select distinct value from json_each(?) where not exists (select 1 from message_blobs where blob_id = value)',
      [JSON.stringify(blobIds)],
    );
    return rows.map(({ value }) => value);
  }
}
