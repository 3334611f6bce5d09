import { observablePrimitive } from '@legendapp/state';
import type { Unsubscribe } from '@/lib/async/event-channel';
import {
  incomingHistoryRequests,
  outgoingHistoryRequests,
  type HistoryRequest,
  type OutgoingHistoryRequest,
} from '@/lib/backup/history-requests';
import type { Client } from '@/lib/client/client';
import { bindSingletonRecord } from '../session/bind-singleton-record';
import { combineCleanups } from '../session/store-binding';
import { runHistoryReceiveTask } from './history-tasks';

export const outgoingHistoryRequest$ = observablePrimitive<OutgoingHistoryRequest | null>(null);
export const incomingHistoryRequests$ = observablePrimitive<HistoryRequest[]>([]);

export async function bindIncomingHistoryRequests(client: Client): Promise<Unsubscribe> {
  const requestsByDeviceId = await client.store.listRecords(incomingHistoryRequests);
  incomingHistoryRequests$.set([...requestsByDeviceId.values()]);
  return combineCleanups(
    client.events.storeChanged.addListener((changes) => {
      for (const [deviceId, request] of changes.getRecordChanges(incomingHistoryRequests)) {
        if (request) requestsByDeviceId.set(deviceId, request);
        else requestsByDeviceId.delete(deviceId);
        incomingHistoryRequests$.set([...requestsByDeviceId.values()]);
      }
    }),
    () => incomingHistoryRequests$.set([]),
  );
}

/** Also imports approved history: when the approval arrives, and on each connection until the import succeeds. */
export async function bindOutgoingHistoryRequest(client: Client): Promise<Unsubscribe> {
  function importIfApproved(): void {
    const isApproved = outgoingHistoryRequest$.peek()?.response?.outcome === 'approved';
    if (isApproved && client.socket.isOnline) void runHistoryReceiveTask();
  }

  return combineCleanups(
    await bindSingletonRecord(client, outgoingHistoryRequests, (request) =>
      outgoingHistoryRequest$.set(request ?? null),
    ),
    outgoingHistoryRequest$.onChange(importIfApproved),
    client.socket.onlineChanged.addListener(importIfApproved),
  );
}
