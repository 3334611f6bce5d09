import { groupBy, splitIntoChunks } from '@protocol/collections';
import type { MemberEntry } from '@protocol/entries';
import { fetchHistoryRequest, reportHistoryRequest } from '@protocol/group-history';
import { LIMITS } from '@protocol/limits';
import { yieldToEventLoop } from '../async/yield-to-event-loop';
import type { DeliveryEngine } from '../delivery/delivery-engine';
import { pinNewDevices } from '../keys/pinned-devices';
import { prefetchEntryState } from '../messages/apply-entry';
import { defineCollection, getRecordKey } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';
import type { EntryKey } from './history-control';
import { getHistoryKeyId, historyKeys } from './history-keys';

// Each entry costs a signature verification.
const ENTRIES_PER_TRANSACTION = 100;

/** By `${senderDeviceId}/${controlId}`: keys that a member sent and that have not been tried yet. */
export const untriedHistoryKeys = defineCollection<{ groupId: string; keys: EntryKey[] }>(
  'untriedHistoryKeys',
);

type KeysBySeq = Map<number, EntryKey[]>;

/** Several members may answer, and any of them may send a wrong key. */
async function tryCandidateKeys(
  { groupReceiver }: DeliveryEngine,
  transaction: StoreTransaction,
  entry: MemberEntry,
  candidates: EntryKey[],
): Promise<boolean> {
  if (await transaction.getRecord(historyKeys, getHistoryKeyId(entry.conversationId, entry.seq))) return true;
  for (const { messageKey } of candidates) {
    if (await groupReceiver.receiveHistoryEntry(transaction, entry, messageKey)) return true;
  }
  return false;
}

/** Returns the sequence numbers of the entries that no key decrypts. */
async function storeEntries(
  engine: DeliveryEngine,
  entries: MemberEntry[],
  keysBySeq: KeysBySeq,
): Promise<number[]> {
  const missingSeqs: number[] = [];
  for (const chunk of splitIntoChunks(entries, ENTRIES_PER_TRANSACTION)) {
    await engine.store.runTransaction(async (transaction) => {
      const recordKeys = chunk.map(({ conversationId, seq }) =>
        getRecordKey(historyKeys, getHistoryKeyId(conversationId, seq)),
      );
      await prefetchEntryState(transaction, chunk, recordKeys);
      for (const entry of chunk) {
        if (!(await tryCandidateKeys(engine, transaction, entry, keysBySeq.get(entry.seq) ?? [])))
          missingSeqs.push(entry.seq);
      }
    });
    await yieldToEventLoop();
  }
  return missingSeqs;
}

async function readHistory(engine: DeliveryEngine, groupId: string, keysBySeq: KeysBySeq): Promise<void> {
  const { socket, store } = engine;
  let lastMissingSeq: number | null = null;
  let afterSeq = 0;
  for (;;) {
    const page = await socket.sendRequest(fetchHistoryRequest, { groupId, afterSeq }, LIMITS.streamPageBytes);
    await store.runTransaction((transaction) => pinNewDevices(transaction, page.authors));
    const entries = page.entries
      .filter((entry) => entry.kind !== 'notice')
      .filter(({ conversationId }) => conversationId === groupId);
    lastMissingSeq = (await storeEntries(engine, entries, keysBySeq)).at(-1) ?? lastMissingSeq;
    afterSeq = page.entries.at(-1)?.seq ?? afterSeq;
    if (!page.hasMore) break;
  }
  await socket.sendRequest(reportHistoryRequest, { groupId, lastMissingSeq });
}

/** Reads from the server the history for which keys have arrived. The keys stay stored until that succeeds. */
export async function receiveHistories(engine: DeliveryEngine): Promise<void> {
  const records = await engine.store.listRecords(untriedHistoryKeys);
  for (const [groupId, groupRecords] of groupBy(records, ([, record]) => record.groupId)) {
    const keys = groupRecords.flatMap(([, record]) => record.keys);
    await readHistory(
      engine,
      groupId,
      groupBy(keys, ({ seq }) => seq),
    );
    await engine.store.runTransaction((transaction) => {
      for (const [recordId] of groupRecords) transaction.deleteRecord(untriedHistoryKeys, recordId);
    });
  }
}
