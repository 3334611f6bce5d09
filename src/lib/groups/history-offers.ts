import { splitIntoChunks } from '@protocol/collections';
import { pollHistoryRequest, type HistoryOffer } from '@protocol/group-history';
import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import { logCursors } from '../inbox/log-cursors';
import { enqueueControl } from '../outbox/outbox-items';
import { defineCollection, SINGLETON_ID } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { historyKeysControl, MAX_KEYS_PER_CONTROL } from './history-control';
import { isSharingHistory, listHeldRanges, listHistoryKeys } from './history-keys';

/** The ids of the groups in which no member has answered this device's history request yet. */
export const awaitedHistories = defineCollection<string[]>('awaitedHistories');

async function answerOffer(
  transaction: StoreTransaction,
  { groupId, deviceId, afterSeq, throughSeq }: HistoryOffer,
): Promise<void> {
  const requestedKeys = (await listHistoryKeys(transaction, groupId))
    .filter(({ seq }) => seq > afterSeq && seq <= throughSeq)
    .map(({ seq, messageKey }) => ({ seq, messageKey }));
  for (const keys of splitIntoChunks(requestedKeys, MAX_KEYS_PER_CONTROL))
    await enqueueControl(
      transaction,
      historyKeysControl,
      { keys },
      { conversationId: groupId, deviceIds: [deviceId] },
    );
}

async function hasGroupSharingHistory({ store }: ClientCore): Promise<boolean> {
  const groupIds = [...(await store.listRecords(logCursors)).keys()];
  return [...(await store.getRecords(conversations, groupIds)).values()].some(isSharingHistory);
}

/** Sends keys to the newcomers that the server assigns to this device, and records which history it still awaits. */
export async function pollHistoryOffers(core: ClientCore): Promise<void> {
  const { store, socket } = core;
  if (!(await hasGroupSharingHistory(core))) return;
  const heldRanges = await store.runTransaction(listHeldRanges);
  const { offers, awaitedGroupIds } = await socket.sendRequest(pollHistoryRequest, { heldRanges });

  await store.runTransaction(async (transaction) => {
    for (const offer of offers) await answerOffer(transaction, offer);
    const storedIds = (await transaction.getRecord(awaitedHistories, SINGLETON_ID)) ?? [];
    if (storedIds.join() !== awaitedGroupIds.join())
      transaction.putRecord(awaitedHistories, SINGLETON_ID, awaitedGroupIds);
  });
}
