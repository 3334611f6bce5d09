import { BLOB_ERRORS } from '@protocol/blobs';
import { ApiError, ERRORS, matchesError } from '@protocol/errors';
import { toApiError } from '../api/rest-client';
import { AbortError, throwIfAborted } from '../async/abort';
import { EventChannel } from '../async/event-channel';
import type { ClientCore } from '../client/client-core';
import type { TransferOptions } from './encrypted-files';

// HEAD responses have no body, and download errors arrive as bytes, so these are told by their status.
const STATUS_ONLY_ERRORS = [
  BLOB_ERRORS.blobUnavailable,
  ERRORS.unauthorized,
  ERRORS.forbidden,
  ERRORS.rateLimited,
];

export interface TransferProgress {
  blobId: string;
  /** Null when the transfer has ended, for whatever reason. */
  fraction: number | null;
}

interface PendingTransfer {
  blobId: string;
  controller: AbortController;
  /** React Native's AbortSignal has no `reason`. */
  abortReason?: Error;
}

function abortWithReason(pending: PendingTransfer, reason: Error): void {
  pending.abortReason = reason;
  pending.controller.abort();
}

function toTransferError(cause: unknown): unknown {
  const error = toApiError(cause);
  if (!matchesError(error, ERRORS.internal)) return error;
  const body = STATUS_ONLY_ERRORS.find(({ status }) => status === error.status);
  return body ? new ApiError(body) : error;
}

/** Runs the operations on one blob one after another, since they share a file and a server-side offset. */
export class TransferRunner {
  readonly progressChanged = new EventChannel<TransferProgress>();
  private readonly lastOperations = new Map<string, Promise<unknown>>();
  private readonly pendingTransfers = new Set<PendingTransfer>();

  constructor({ socket, closeSignal }: ClientCore) {
    // A request on a dead link would hang until its timeout; the socket notices much sooner.
    socket.onlineChanged.addListener((isOnline) => {
      if (!isOnline) this.interruptTransfers();
    });
    closeSignal.addEventListener('abort', () => this.interruptTransfers());
  }

  isBusy(blobId: string): boolean {
    return this.lastOperations.has(blobId);
  }

  async runExclusively<Result>(blobId: string, operation: () => Promise<Result>): Promise<Result> {
    const run = this.lastOperations.get(blobId)?.then(operation, operation) ?? operation();
    this.lastOperations.set(blobId, run);
    try {
      return await run;
    } finally {
      if (this.lastOperations.get(blobId) === run) this.lastOperations.delete(blobId);
    }
  }

  /** Rejects with an `AbortError` when aborted, and with `ERRORS.offline` when the connection drops. */
  async runTransfer(
    blobId: string,
    signal: AbortSignal | undefined,
    transfer: (options: TransferOptions) => Promise<void>,
  ): Promise<void> {
    throwIfAborted(signal);
    const pending: PendingTransfer = { blobId, controller: new AbortController() };
    const handleAbort = (): void => abortWithReason(pending, new AbortError('signal was aborted'));
    // axios throttles its progress events, so one can arrive after the request has settled.
    const onProgress = (fraction: number): void => {
      if (this.pendingTransfers.has(pending)) this.progressChanged.emitEvent({ blobId, fraction });
    };

    this.pendingTransfers.add(pending);
    signal?.addEventListener('abort', handleAbort);
    try {
      await this.runExclusively(blobId, () => transfer({ signal: pending.controller.signal, onProgress }));
    } catch (error) {
      throw pending.abortReason ?? toTransferError(error);
    } finally {
      this.pendingTransfers.delete(pending);
      signal?.removeEventListener('abort', handleAbort);
      this.progressChanged.emitEvent({ blobId, fraction: null });
    }
  }

  /** Makes the running and the waiting transfers of the blob reject with `reason`. */
  abortTransfers(blobId: string, reason: Error): void {
    for (const pending of this.pendingTransfers)
      if (pending.blobId === blobId) abortWithReason(pending, reason);
  }

  private interruptTransfers(): void {
    for (const pending of this.pendingTransfers) abortWithReason(pending, new ApiError(ERRORS.offline));
  }
}
