import { randomUUID } from 'node:crypto';
import type { NoticeEntry } from '@protocol/entries';
import type { Notice } from '@protocol/notices';
import { loadRoster } from '../conversations/rosters';
import type { Transaction } from '../database/transaction';
import { writeEntries } from './write-entries';

/** Appends a server-written line to a direct or group conversation. */
export async function appendNotice(
  transaction: Transaction,
  conversationId: string,
  notice: Notice,
): Promise<void> {
  const { database, now } = transaction;
  const { kind, lastSeq, rosterVersion } = await database
    .selectFrom('conversations')
    .select(['kind', 'lastSeq', 'rosterVersion'])
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const entry: NoticeEntry = {
    id: randomUUID(),
    conversationId,
    kind: 'notice',
    seq: lastSeq + 1,
    sentAt: now.getTime(),
    notice,
  };
  const roster = kind === 'direct' ? await loadRoster(database, conversationId) : null;
  const mailboxWrites = roster && roster.devices.map((device) => ({ deviceId: device.id, item: entry }));
  await writeEntries(transaction, [{ entry, rosterVersion, mailboxWrites }]);
}
