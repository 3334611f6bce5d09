import type { Conversation } from '@protocol/conversations';
import type { MemberEntry } from '@protocol/entries';
import type { LogRange } from '@protocol/group-history';
import { GROUP_LIMITS } from '@protocol/groups';
import { conversations } from '../conversations/stored-conversations';
import type { MessageKey } from '../e2ee/key-types';
import { getStoredSeq } from '../inbox/log-cursors';
import { defineCollection } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';

// Pruning reads all of a group's keys, so it runs once per this many entries.
const PRUNING_INTERVAL_ENTRIES = 100;

interface HistoryKey {
  seq: number;
  messageKey: MessageKey;
  isMessage: boolean;
}

/** By `getHistoryKeyId`: the message keys that this device can hand to a newcomer. */
export const historyKeys = defineCollection<HistoryKey>('historyKeys');
/** By group id: the first entry in `historyKeys`, and the log cursor at the last pruning. */
const historyKeyRanges = defineCollection<{ firstSeq: number; prunedAtSeq: number }>('historyKeyRanges');

export function getHistoryKeyId(groupId: string, seq: number): string {
  return `${groupId}/${seq}`;
}

export function isSharingHistory(conversation: Conversation | undefined): boolean {
  return (
    conversation?.kind === 'group' &&
    conversation.isMember &&
    conversation.group.type === 'public' &&
    conversation.group.sharesHistory
  );
}

export async function saveHistoryKey(
  transaction: StoreTransaction,
  { conversationId: groupId, seq, kind }: MemberEntry,
  messageKey: MessageKey,
): Promise<void> {
  if (!isSharingHistory(await transaction.getRecord(conversations, groupId))) return;
  transaction.putRecord(historyKeys, getHistoryKeyId(groupId, seq), {
    seq,
    messageKey,
    isMessage: kind === 'message',
  });
  const range = await transaction.getRecord(historyKeyRanges, groupId);
  if (!range || seq < range.firstSeq)
    transaction.putRecord(historyKeyRanges, groupId, { firstSeq: seq, prunedAtSeq: seq });
}

/** In sequence order. */
export async function listHistoryKeys(transaction: StoreTransaction, groupId: string): Promise<HistoryKey[]> {
  const keys = await transaction.listRecords(historyKeys, groupId);
  return [...keys.values()].sort((first, second) => first.seq - second.seq);
}

async function deleteAllKeys(transaction: StoreTransaction, groupId: string): Promise<void> {
  for (const { seq } of await listHistoryKeys(transaction, groupId))
    transaction.deleteRecord(historyKeys, getHistoryKeyId(groupId, seq));
  transaction.deleteRecord(historyKeyRanges, groupId);
}

async function deleteExpiredKeys(
  transaction: StoreTransaction,
  groupId: string,
  storedSeq: number,
): Promise<void> {
  const keys = await listHistoryKeys(transaction, groupId);
  const [firstKeptKey] = keys.filter(({ isMessage }) => isMessage).slice(-GROUP_LIMITS.historyMessages);
  const firstSeq = firstKeptKey?.seq ?? storedSeq + 1;
  for (const { seq } of keys)
    if (seq < firstSeq) transaction.deleteRecord(historyKeys, getHistoryKeyId(groupId, seq));
  transaction.putRecord(historyKeyRanges, groupId, { firstSeq, prunedAtSeq: storedSeq });
}

/** Deletes the keys that no newcomer may be given any more. */
export async function pruneHistoryKeys(transaction: StoreTransaction): Promise<void> {
  for (const [groupId, { prunedAtSeq }] of await transaction.listRecords(historyKeyRanges)) {
    const storedSeq = await getStoredSeq(transaction, groupId);
    if (!isSharingHistory(await transaction.getRecord(conversations, groupId)))
      await deleteAllKeys(transaction, groupId);
    else if (storedSeq - prunedAtSeq >= PRUNING_INTERVAL_ENTRIES)
      await deleteExpiredKeys(transaction, groupId, storedSeq);
  }
}

export async function listHeldRanges(transaction: StoreTransaction): Promise<LogRange[]> {
  const ranges: LogRange[] = [];
  for (const [groupId, { firstSeq }] of await transaction.listRecords(historyKeyRanges))
    ranges.push({ groupId, afterSeq: firstSeq - 1, throughSeq: await getStoredSeq(transaction, groupId) });
  return ranges;
}
