import type { BlobPointer } from '@protocol/blob-pointer';
import { ApiError } from '@protocol/errors';
import { AbortError, throwIfAborted } from '../async/abort';
import { EventChannel } from '../async/event-channel';
import { waitForDelay } from '../async/wait-for-delay';
import type { ClientCore } from '../client/client-core';
import { decideRetry } from '../outbox/retry-policy';
import { defineCollection } from '../storage/collection';
import type { WriteBatcher } from './write-batcher';

/** By blob id: downloads that continue after a restart. */
const queuedDownloads = defineCollection<BlobPointer>('queuedDownloads');

export type DownloadState = { status: 'queued' } | { status: 'failed'; reason: string };

interface BlobDownloader {
  hasBlob(pointer: BlobPointer): Promise<boolean>;
  downloadBlob(pointer: BlobPointer, signal: AbortSignal): Promise<void>;
}

/** Downloads that outlive their screen. They wait while offline, and retry by the same rules as messages. */
export class DownloadQueue {
  /** `state` is null once the download has completed or was cancelled. */
  readonly stateChanged = new EventChannel<{ blobId: string; state: DownloadState | null }>();
  private readonly downloads = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  constructor(
    private readonly core: ClientCore,
    private readonly downloader: BlobDownloader,
    private readonly writes: WriteBatcher,
  ) {
    core.closeSignal.addEventListener('abort', () =>
      this.downloads.forEach(({ controller }) => controller.abort()),
    );
  }

  isQueued(blobId: string): boolean {
    return this.downloads.has(blobId);
  }

  /** Resolves once the blob is on this device. Rejects with an `AbortError` when it is cancelled. */
  async requestDownload(pointer: BlobPointer): Promise<void> {
    if (await this.downloader.hasBlob(pointer)) return;
    const queued = this.downloads.get(pointer.blobId);
    if (queued) return queued.completion;
    const controller = new AbortController();
    const completion = this.runDownload(pointer, controller.signal);
    this.downloads.set(pointer.blobId, { controller, completion });
    return completion;
  }

  /** Like `requestDownload`, for callers that learn the outcome from `stateChanged`. */
  startDownload(pointer: BlobPointer): void {
    this.requestDownload(pointer).catch((error: unknown) => {
      if (!(error instanceof ApiError || error instanceof AbortError)) this.core.reportError(error);
    });
  }

  cancelDownload(blobId: string): void {
    this.downloads.get(blobId)?.controller.abort();
  }

  async resumeDownloads(): Promise<void> {
    for (const pointer of (await this.core.store.listRecords(queuedDownloads)).values()) {
      if (await this.downloader.hasBlob(pointer)) await this.deleteQueueRecord(pointer.blobId);
      else this.startDownload(pointer);
    }
  }

  private async runDownload(pointer: BlobPointer, signal: AbortSignal): Promise<void> {
    const { blobId } = pointer;
    let finalState: DownloadState | null = null;
    this.stateChanged.emitEvent({ blobId, state: { status: 'queued' } });
    try {
      await this.writes.commitWrite((transaction) => transaction.putRecord(queuedDownloads, blobId, pointer));
      await this.downloadWithRetries(pointer, signal);
    } catch (error) {
      if (error instanceof ApiError) finalState = { status: 'failed', reason: error.message };
      throw error;
    } finally {
      if (!this.core.closeSignal.aborted) await this.deleteQueueRecord(blobId).catch(this.core.reportError);
      this.downloads.delete(blobId);
      this.stateChanged.emitEvent({ blobId, state: finalState });
    }
  }

  private async downloadWithRetries(pointer: BlobPointer, signal: AbortSignal): Promise<void> {
    const { clock, socket } = this.core;
    let failedAttemptCount = 0;
    while (true) {
      try {
        return await this.downloader.downloadBlob(pointer, signal);
      } catch (error) {
        throwIfAborted(signal);
        const decision = decideRetry(error, 'entry', failedAttemptCount);
        if (!(error instanceof ApiError) || decision.action === 'fail') throw error;
        failedAttemptCount = decision.failedAttemptCount;
        do {
          await waitForDelay(clock, decision.delayMs, signal);
          throwIfAborted(signal);
        } while (!socket.isOnline);
      }
    }
  }

  private deleteQueueRecord(blobId: string): Promise<void> {
    return this.writes.commitWrite((transaction) => transaction.deleteRecord(queuedDownloads, blobId));
  }
}
