import { splitIntoChunks } from '@protocol/collections';
import type { ConversationSnapshot } from '@protocol/conversations';
import { LIMITS } from '@protocol/limits';
import { syncRequest, type SyncResult } from '@protocol/sync';
import type { ClientCore } from '../client/client-core';
import { deviceFirstSeenSeqs, rosters, saveRoster } from '../conversations/rosters';
import { accountStates, conversations, saveConversation } from '../conversations/stored-conversations';
import { pinnedDevices } from '../keys/pinned-devices';
import { defineCollection, getRecordKey, SINGLETON_ID } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { logCursors, raiseLogCursor } from './log-cursors';

const INITIAL_CURSOR = '0';
const SNAPSHOTS_PER_TRANSACTION = 200;

const syncCursors = defineCollection<string>('syncCursor');

async function saveSnapshots(
  transaction: StoreTransaction,
  snapshots: ConversationSnapshot[],
  now: number,
): Promise<void> {
  const recordKeys = snapshots.flatMap(({ conversation, roster }) => [
    ...[conversations, rosters, deviceFirstSeenSeqs, logCursors].map((collection) =>
      getRecordKey(collection, conversation.id),
    ),
    ...(roster?.devices ?? []).map(({ id }) => getRecordKey(pinnedDevices, id)),
  ]);
  await transaction.prefetchRows(recordKeys, []);
  for (const { conversation, roster } of snapshots) {
    await saveConversation(transaction, conversation);
    if (roster) await saveRoster(transaction, conversation.id, roster, now);
    if (conversation.kind === 'group')
      await raiseLogCursor(transaction, conversation.id, 'serverSeq', conversation.lastSeq);
  }
}

/** Fetches and stores what changed in the account and its conversations. Calls must not overlap. */
export async function syncState(core: ClientCore): Promise<SyncResult> {
  const { store } = core;
  const cursor = (await store.getRecord(syncCursors, SINGLETON_ID)) ?? INITIAL_CURSOR;
  const result = await core.socket.sendRequest(
    syncRequest,
    { cursor },
    cursor === INITIAL_CURSOR ? LIMITS.streamPageBytes : 0,
  );
  core.serverTime.setTime(result.serverTime);

  for (const snapshots of splitIntoChunks(result.conversations, SNAPSHOTS_PER_TRANSACTION)) {
    await store.runTransaction((transaction) => saveSnapshots(transaction, snapshots, result.serverTime));
  }
  await store.runTransaction(async (transaction) => {
    const account = { profile: result.profile, blockedUserIds: result.blockedUserIds };
    if (
      JSON.stringify(account) !== JSON.stringify(await transaction.getRecord(accountStates, SINGLETON_ID))
    ) {
      transaction.putRecord(accountStates, SINGLETON_ID, account);
    }
    // With no changes the old cursor is still exact, which spares the periodic check a write.
    if (result.conversations.length > 0 || cursor === INITIAL_CURSOR)
      transaction.putRecord(syncCursors, SINGLETON_ID, result.cursor);
  });
  return result;
}
