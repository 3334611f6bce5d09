import { BACKUP_ERRORS, BACKUP_LIMITS, deleteArchiveEndpoint } from '@protocol/backups';
import { ApiError } from '@protocol/errors';
import type { Client } from '../client/client';
import { generateId } from '../e2ee/sodium';
import { enqueueControl } from '../outbox/outbox-items';
import { SINGLETON_ID } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import type { ProgressListener } from './archive-format';
import {
  historyCancellationControl,
  historyRequestControl,
  historyResponseControl,
  loadDeviceSafetyNumber,
  outgoingHistoryRequests,
} from './history-requests';
import { importArchive, isDamagedArchiveError } from './import-archive';

// The side of the device that asks for history.

async function deleteOutgoingRequest(transaction: StoreTransaction): Promise<void> {
  const request = await transaction.getRecord(outgoingHistoryRequests, SINGLETON_ID);
  if (!request) return;
  transaction.deleteRecord(outgoingHistoryRequests, SINGLETON_ID);
  if (request.response) return;
  const { requestId, remoteDeviceId } = request;
  await enqueueControl(
    transaction,
    historyCancellationControl,
    { requestId },
    { deviceIds: [remoteDeviceId] },
  );
}

/** Replaces this device's earlier request, if it has one. */
export async function requestHistory(client: Client, remoteDeviceId: string): Promise<void> {
  await client.pairwise.establishSessions(null, [remoteDeviceId]);
  await client.store.runTransaction(async (transaction) => {
    await deleteOutgoingRequest(transaction);
    const request = {
      requestId: generateId(),
      expiresAt: client.serverTime.now() + BACKUP_LIMITS.historyRequestLifetimeMs,
    };
    const safetyNumber = await loadDeviceSafetyNumber(client, transaction, remoteDeviceId);
    transaction.putRecord(outgoingHistoryRequests, SINGLETON_ID, {
      ...request,
      remoteDeviceId,
      safetyNumber,
    });
    await enqueueControl(transaction, historyRequestControl, request, { deviceIds: [remoteDeviceId] });
  });
}

/** Deletes this device's request, and cancels it on the remote device if it is unanswered. */
export function closeHistoryRequest({ store }: Client): Promise<void> {
  return store.runTransaction(deleteOutgoingRequest);
}

/** Does nothing without an approval. One stays stored until its import succeeds, so an interrupted import can run again. */
export async function importApprovedHistory(client: Client, onProgress?: ProgressListener): Promise<void> {
  const response = (await client.store.getRecord(outgoingHistoryRequests, SINGLETON_ID))?.response;
  if (response?.outcome !== 'approved') return;
  try {
    await importArchive(client, response.manifest, onProgress);
  } catch (error) {
    if (!isDamagedArchiveError(error)) throw error;
    await closeHistoryRequest(client);
    throw new ApiError(BACKUP_ERRORS.historyUnavailable);
  }
  await closeHistoryRequest(client);
  // If this request fails, the archive expires on the server.
  client.runInBackground(
    client.rest.callEndpoint(deleteArchiveEndpoint, { archiveId: response.manifest.archiveId }),
  );
}

export function registerHistoryResponseHandler({ controls }: Client): void {
  controls.addHandler(historyResponseControl, async (transaction, { requestId, response }, control) => {
    const request = await transaction.getRecord(outgoingHistoryRequests, SINGLETON_ID);
    if (request?.requestId === requestId && request.remoteDeviceId === control.senderDeviceId)
      transaction.putRecord(outgoingHistoryRequests, SINGLETON_ID, { ...request, response });
  });
}
