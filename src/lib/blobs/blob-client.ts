import type { BlobPointer } from '@protocol/blob-pointer';
import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError, ERRORS, isTransientError } from '@protocol/errors';
import { toApiError } from '../api/rest-client';
import { throwIfAborted } from '../async/abort';
import { EventChannel } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';
import type { BlobUploader } from '../outbox/entry-sender';
import { defineCollection } from '../storage/collection';
import type { ByteSource } from '../storage/file-store';
import { downloadFile } from './download-file';
import { readEncryptedFile, writeEncryptedFile, type TransferOptions } from './encrypted-files';
import { uploadFile } from './upload-file';

// tus answers these while an interrupted request for the same upload is still being processed.
const UPLOAD_CONFLICT_STATUSES = [409, 423];

export interface LocalBlob {
  digest: string;
  needsUpload: boolean;
  storedAt: number;
}

/** By blob id: the blobs whose whole, verified ciphertext is on this device. */
export const localBlobs = defineCollection<LocalBlob>('localBlobs');

export interface TransferProgress {
  blobId: string;
  /** Null when the transfer has ended, for whatever reason. */
  fraction: number | null;
}

/** Encrypts, uploads, downloads and decrypts blobs. Network transfers resume where they stopped. */
export class BlobClient implements BlobUploader {
  readonly progressChanged = new EventChannel<TransferProgress>();
  private readonly lastTransfers = new Map<string, Promise<unknown>>();

  constructor(private readonly core: ClientCore) {}

  /** Stores `source` encrypted on this device. A message uploads its blobs by itself; other holders call `uploadBlobs`. */
  async createBlob(source: ByteSource, options?: TransferOptions): Promise<BlobPointer> {
    const pointer = await writeEncryptedFile(this.core.files, source, options);
    await this.saveLocalBlob(pointer.blobId, { digest: pointer.digest, needsUpload: true });
    return pointer;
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
        await this.runTransfer(blobId, signal, (options) => this.uploadBlob(blobId, options));
    } catch (error) {
      const canResume =
        isTransientError(error) ||
        (error instanceof ApiError && UPLOAD_CONFLICT_STATUSES.includes(error.status));
      throw canResume ? new ApiError(ERRORS.offline) : error;
    }
  }

  /** Does nothing when the blob is already on this device. */
  downloadBlob(pointer: BlobPointer, signal?: AbortSignal): Promise<void> {
    const { rest, files, store } = this.core;
    return this.runTransfer(pointer.blobId, signal, async (options) => {
      const local = await store.getRecord(localBlobs, pointer.blobId);
      if (local && local.digest !== pointer.digest) throw new ApiError(BLOB_ERRORS.blobCorrupt);
      if (local && (await files.openFile(pointer.blobId))) return;
      await downloadFile(rest.http, files, pointer, options);
      await this.saveLocalBlob(pointer.blobId, { digest: pointer.digest, needsUpload: false });
    });
  }

  /** Yields the plaintext one chunk at a time, downloading it first if needed. */
  async *readBlob(pointer: BlobPointer, signal?: AbortSignal): AsyncGenerator<Uint8Array> {
    await this.downloadBlob(pointer, signal);
    yield* readEncryptedFile(this.core.files, pointer);
  }

  private async uploadBlob(blobId: string, options: TransferOptions): Promise<void> {
    const { rest, files, store } = this.core;
    const local = await store.getRecord(localBlobs, blobId);
    const ciphertext = await files.openFile(blobId);
    if (!local || !ciphertext) throw new ApiError(BLOB_ERRORS.blobUnavailable);
    await uploadFile(rest.http, blobId, ciphertext, options);
    await this.saveLocalBlob(blobId, { digest: local.digest, needsUpload: false });
  }

  private saveLocalBlob(blobId: string, state: Omit<LocalBlob, 'storedAt'>): Promise<void> {
    const record = { ...state, storedAt: this.core.serverTime.now() };
    return this.core.store.runTransaction((transaction) => transaction.putRecord(localBlobs, blobId, record));
  }

  /** Transfers of one blob run one after another, since they share a file and a server-side offset. */
  private async runTransfer(
    blobId: string,
    signal: AbortSignal | undefined,
    transfer: (options: TransferOptions) => Promise<void>,
  ): Promise<void> {
    const onProgress = (fraction: number | null): void =>
      this.progressChanged.emitEvent({ blobId, fraction });
    const startTransfer = (): Promise<void> => transfer({ signal, onProgress });
    const run = this.lastTransfers.get(blobId)?.then(startTransfer, startTransfer) ?? startTransfer();
    this.lastTransfers.set(blobId, run);
    try {
      await run;
    } catch (error) {
      throwIfAborted(signal);
      throw toApiError(error);
    } finally {
      if (this.lastTransfers.get(blobId) === run) this.lastTransfers.delete(blobId);
      onProgress(null);
    }
  }
}
