import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError, ERRORS, isTransientError, matchesError } from '@protocol/errors';
import pLimit from 'p-limit';
import type { EventChannel, Unsubscribe } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';
import { computeBlobDigest } from '../e2ee/blob-cipher';
import { generateId } from '../e2ee/sodium';
import type { BlobUploader } from '../outbox/blob-uploader';
import type { ByteSource, FileStore } from '../storage/file-store';
import { BlobCleanup, type BlobHolder } from './blob-cleanup';
import { downloadFile } from './download-file';
import { DownloadQueue } from './download-queue';
import {
  computeChunkHashes,
  readEncryptedFile,
  writeEncryptedFile,
  type TransferOptions,
} from './encrypted-files';
import { localBlobs, type LocalBlob } from './local-blobs';
import { TransferRunner, type TransferProgress } from './transfer-runner';
import { uploadFile } from './upload-file';
import { WriteBatcher } from './write-batcher';

// tus answers these while an interrupted request for the same upload is still being processed.
const UPLOAD_CONFLICT_STATUSES = [409, 423];
// Bounds the chunks in memory, and leaves some of a browser's six connections for other requests.
const MAX_CONCURRENT_CHUNK_DOWNLOADS = 4;

/** Blobs that exist only on this device, in a file store of their own. */
export interface MountedBlobStore {
  files: FileStore;
  hasBlob(blobId: string): boolean;
}

/** Encrypts, uploads, downloads and decrypts blobs. Network transfers resume where they stopped. */
export class BlobClient implements BlobUploader {
  readonly progressChanged: EventChannel<TransferProgress>;
  readonly downloads: DownloadQueue;
  private readonly transfers: TransferRunner;
  private readonly writes: WriteBatcher;
  private readonly cleanup: BlobCleanup;
  private readonly mountedStores = new Set<MountedBlobStore>();
  /** Blobs of which the server cannot have a part yet. */
  private readonly unattemptedBlobIds = new Set<string>();
  private readonly limitChunkDownloads = pLimit(MAX_CONCURRENT_CHUNK_DOWNLOADS);

  constructor(private readonly core: ClientCore) {
    this.transfers = new TransferRunner(core);
    this.progressChanged = this.transfers.progressChanged;
    this.writes = new WriteBatcher(core.store);
    this.downloads = new DownloadQueue(core, this, this.writes);
    this.cleanup = new BlobCleanup(core, this.transfers, this.downloads);
  }

  /** Stores `source` encrypted on this device. A message uploads its blobs by itself; other holders call `uploadBlobs`. */
  createBlob(source: ByteSource, options?: TransferOptions): Promise<BlobPointer> {
    const blobId = generateId();
    return this.transfers.runExclusively(blobId, async () => {
      const pointer = await writeEncryptedFile(this.core.files, source, options, blobId);
      await this.saveLocalBlob(blobId, { ...pointer, needsUpload: true });
      this.unattemptedBlobIds.add(blobId);
      return pointer;
    });
  }

  async uploadBlobs(blobIds: string[], signal?: AbortSignal): Promise<void> {
    const records = await this.core.store.getRecords(localBlobs, blobIds);
    await this.uploadBlobsAgain(
      blobIds.filter((blobId) => records.get(blobId)?.needsUpload),
      signal,
    );
  }

  async uploadBlobsAgain(blobIds: string[], signal?: AbortSignal): Promise<void> {
    try {
      for (const blobId of blobIds)
        await this.transfers.runTransfer(blobId, signal, (options) => this.uploadBlob(blobId, options));
    } catch (error) {
      const canResume =
        isTransientError(error) ||
        (error instanceof ApiError && UPLOAD_CONFLICT_STATUSES.includes(error.status));
      throw canResume ? new ApiError(ERRORS.offline) : error;
    }
  }

  /** Makes `readBlob` serve the blobs of `store`, until the returned function is called. */
  mountStore(store: MountedBlobStore): Unsubscribe {
    this.mountedStores.add(store);
    return () => void this.mountedStores.delete(store);
  }

  findMountedStore(blobId: string): MountedBlobStore | undefined {
    return [...this.mountedStores].find((store) => store.hasBlob(blobId));
  }

  async hasBlob({ blobId, digest }: BlobPointer): Promise<boolean> {
    if (this.findMountedStore(blobId)) return true;
    const local = await this.core.store.getRecord(localBlobs, blobId);
    return local?.digest === digest && (await this.core.files.openFile(blobId)) !== null;
  }

  /** One attempt, which does nothing when the blob is already on this device. `downloads` retries and persists. */
  async downloadBlob(pointer: BlobPointer, signal?: AbortSignal): Promise<void> {
    // Checked outside the transfer too, so that reading an own blob does not wait for its upload.
    if (await this.hasBlob(pointer)) return;
    const { rest, files, store } = this.core;
    await this.transfers.runTransfer(pointer.blobId, signal, async (options) => {
      if (await this.hasBlob(pointer)) return;
      // A pointer with a wrong digest must not cost another message its verified copy.
      const local = await store.getRecord(localBlobs, pointer.blobId);
      if (local && local.digest !== pointer.digest) throw new ApiError(BLOB_ERRORS.blobCorrupt);
      await downloadFile(
        { http: rest.http, files, limitConcurrency: this.limitChunkDownloads },
        pointer,
        options,
      );
      await this.saveLocalBlob(pointer.blobId, { ...pointer, needsUpload: false });
    });
  }

  /** Stops the queued download, and one that a picture on screen started. The part that has arrived stays. */
  cancelDownload(blobId: string): void {
    this.transfers.abortTransfers(blobId, new ApiError(BLOB_ERRORS.downloadCancelled));
    this.downloads.cancelDownload(blobId);
  }

  /** Yields the plaintext one chunk at a time, downloading it first if needed. */
  async *readBlob(pointer: BlobPointer, signal?: AbortSignal): AsyncGenerator<Uint8Array> {
    const mountedStore = this.findMountedStore(pointer.blobId);
    if (mountedStore) return yield* readEncryptedFile(mountedStore.files, pointer, signal);
    await this.downloadBlob(pointer, signal);
    try {
      yield* readEncryptedFile(this.core.files, pointer, signal);
    } catch (error) {
      if (matchesError(error, BLOB_ERRORS.blobCorrupt)) await this.deleteCopyIfCorrupt(pointer);
      throw error;
    }
  }

  /** Protects the blobs that `holder` lists from clean-up. Add it before the client goes online. */
  addHolder(holder: BlobHolder): Unsubscribe {
    return this.cleanup.addHolder(holder);
  }

  /** Deletes the local copies of those of `blobIds` that no message and no holder needs. */
  releaseBlobs(blobIds: string[]): Promise<void> {
    return this.cleanup.releaseBlobs(blobIds);
  }

  private async uploadBlob(blobId: string, options: TransferOptions): Promise<void> {
    const { rest, files, store } = this.core;
    const local = await store.getRecord(localBlobs, blobId);
    const ciphertext = await files.openFile(blobId);
    if (!local || !ciphertext) throw new ApiError(BLOB_ERRORS.blobUnavailable);
    const isFirstAttempt = this.unattemptedBlobIds.delete(blobId);
    await uploadFile(rest.http, blobId, ciphertext, { ...options, isFirstAttempt });
    await this.saveLocalBlob(blobId, { ...local, needsUpload: false });
  }

  /** Lets the next read download it again. A copy with the right digest stays: the pointer's key is wrong. */
  private async deleteCopyIfCorrupt({ blobId, digest }: BlobPointer): Promise<void> {
    const { files, store } = this.core;
    const ciphertext = await files.openFile(blobId);
    if (ciphertext && computeBlobDigest(await computeChunkHashes(ciphertext)) === digest) return;
    await store.runTransaction((transaction) => transaction.deleteRecord(localBlobs, blobId));
    await files.deleteFile(blobId);
  }

  private saveLocalBlob(
    blobId: string,
    { digest, size, needsUpload }: Omit<LocalBlob, 'storedAt'>,
  ): Promise<void> {
    const record = { digest, size, needsUpload, storedAt: this.core.serverTime.now() };
    return this.writes.commitWrite((transaction) => transaction.putRecord(localBlobs, blobId, record));
  }
}
