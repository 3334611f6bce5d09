import { coalesceCalls } from '../async/coalesce-calls';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { historyKeysControl } from './history-control';
import { pruneHistoryKeys, saveHistoryKey } from './history-keys';
import { pollHistoryOffers } from './history-offers';
import { receiveHistories, untriedHistoryKeys } from './history-receiver';
import { applyMissedDeletions } from './missed-deletions';

/** Makes the device hand recent history to newcomers of public groups, and receive it as a newcomer. */
export function startGroupServices(engine: DeliveryEngine): void {
  const synchronizeHistory = coalesceCalls(async () => {
    await engine.store.runTransaction(pruneHistoryKeys);
    await receiveHistories(engine);
    await pollHistoryOffers(engine);
    await applyMissedDeletions(engine);
  });

  engine.groupReceiver.addDecryptionListener(saveHistoryKey);
  engine.events.synced.addListener(() => engine.runInBackground(synchronizeHistory()));
  engine.controls.addHandler(
    historyKeysControl,
    (transaction, { keys }, { id, conversationId, senderDeviceId }) => {
      if (!conversationId) return;
      transaction.putRecord(untriedHistoryKeys, `${senderDeviceId}/${id}`, { groupId: conversationId, keys });
      transaction.afterCommit(() => engine.runInBackground(synchronizeHistory()));
    },
  );
}
