import { BACKUP_LIMITS, lookUpTombstonesEndpoint } from '@protocol/backups';
import { splitIntoChunks } from '@protocol/collections';
import type { ClientCore } from '../client/client-core';
import { toTombstone } from '../messages/message-changes';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import { getSortKeyOfSeq } from '../storage/stored-message';

/** By group id: a join whose earlier messages have not been compared with the server's tombstones yet. */
export const uncheckedJoinSeqs = defineCollection<number>('uncheckedJoinSeqs');

async function listMessageIdsBefore({ store }: ClientCore, groupId: string, seq: number): Promise<string[]> {
  const rows = await store.tables.queryRows<{ id: string }>(
    "select id from messages where conversation_id = ? and sort_key < ? and category = 'message'",
    [groupId, getSortKeyOfSeq(seq)],
  );
  return rows.map(({ id }) => id);
}

async function storeTombstones(transaction: StoreTransaction, messageIds: string[]): Promise<void> {
  await transaction.prefetchRows([], messageIds);
  for (const messageId of messageIds) {
    const message = await transaction.getMessage(messageId);
    if (message) transaction.putMessage(toTombstone(message));
  }
}

/** A user who rejoins a group cannot read the log of their absence, which may delete messages that they hold. */
export async function applyMissedDeletions(core: ClientCore): Promise<void> {
  const { rest, store } = core;
  for (const [groupId, joinSeq] of await store.listRecords(uncheckedJoinSeqs)) {
    const storedIds = await listMessageIdsBefore(core, groupId, joinSeq);
    for (const messageIds of splitIntoChunks(storedIds, BACKUP_LIMITS.idsPerRequest)) {
      const deletedIds = await rest.callEndpoint(lookUpTombstonesEndpoint, { messageIds });
      await store.runTransaction((transaction) => storeTombstones(transaction, deletedIds));
    }
    await store.runTransaction(async (transaction) => {
      if ((await transaction.getRecord(uncheckedJoinSeqs, groupId)) === joinSeq)
        transaction.deleteRecord(uncheckedJoinSeqs, groupId);
    });
  }
}
