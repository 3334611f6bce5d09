import { defineCollection, type RecordReader } from '../storage/collection';
import type { StoreTransaction } from '../storage/store-transaction';

export interface LogCursor {
  /** Everything readable up to here is stored. */
  storedSeq: number;
  /** The end of the log at the last sync. */
  serverSeq: number;
}

/** By group id. */
export const logCursors = defineCollection<LogCursor>('logCursors');

export async function getStoredSeq(reader: RecordReader, groupId: string): Promise<number> {
  return (await reader.getRecord(logCursors, groupId))?.storedSeq ?? 0;
}

export async function raiseLogCursor(
  transaction: StoreTransaction,
  groupId: string,
  field: keyof LogCursor,
  seq: number,
): Promise<void> {
  const cursor = (await transaction.getRecord(logCursors, groupId)) ?? { storedSeq: 0, serverSeq: 0 };
  if (seq > cursor[field]) transaction.putRecord(logCursors, groupId, { ...cursor, [field]: seq });
}
