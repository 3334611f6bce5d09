import { splitIntoChunks } from '@protocol/collections';
import type { Entry } from '@protocol/entries';
import { LIMITS } from '@protocol/limits';
import { fetchLogRequest } from '@protocol/streams';
import type { z } from 'zod';
import { runInSlices } from '../async/run-in-slices';
import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import type { Receipts } from '../delivery/receipts';
import { applyNoticeEntry, prefetchEntryState } from '../messages/apply-entry';
import { drainPages } from '../async/drain-pages';
import type { GroupEntryReceiver } from './group-entry-receiver';
import { isolateItemFailure } from './isolate-item-failure';
import { getStoredSeq, logCursors, raiseLogCursor } from './log-cursors';
import { ITEMS_PER_SLICE, ITEMS_PER_TRANSACTION, type MailboxReader } from './mailbox-reader';

/** Stores group logs in sequence order, committing each cursor together with its entries. */
export class LogReader {
  constructor(
    private readonly core: ClientCore,
    private readonly receiver: GroupEntryReceiver,
    private readonly mailbox: MailboxReader,
    private readonly receipts: Receipts,
  ) {}

  async drainLogs(): Promise<void> {
    for (const [groupId, { storedSeq, serverSeq }] of await this.core.store.listRecords(logCursors)) {
      if (storedSeq < serverSeq) await this.drainLog(groupId);
    }
  }

  /** A report can be lost with the process, and unlike a mailbox row nothing would repeat it. */
  async reportAllCursors(): Promise<void> {
    const cursors = [...(await this.core.store.listRecords(logCursors))];
    this.receipts.reportDelivered(
      [],
      cursors.map(([conversationId, { storedSeq }]) => ({ conversationId, seq: storedSeq })),
    );
  }

  /** Stores announced entries that continue the log, and fetches the log instead when there is a gap. */
  async storeAnnouncedEntries(groupId: string, announcedEntries: Entry[]): Promise<void> {
    if ((await this.core.store.getRecord(conversations, groupId))?.kind !== 'group') return;
    const storedSeq = await getStoredSeq(this.core.store, groupId);
    const entries = announcedEntries.filter(({ seq }) => seq > storedSeq);
    if (entries.every(({ seq }, index) => seq === storedSeq + index + 1))
      await this.storeEntries(groupId, entries);
    else await this.drainLog(groupId);
  }

  private drainLog(groupId: string): Promise<void> {
    const { socket, store } = this.core;
    return drainPages<z.output<typeof fetchLogRequest.output>>({
      fetchPage: async (previousPage) => {
        const afterSeq = previousPage?.throughSeq ?? (await getStoredSeq(store, groupId));
        return socket.sendRequest(
          fetchLogRequest,
          { conversationId: groupId, afterSeq },
          LIMITS.streamPageBytes,
        );
      },
      processPage: async ({ entries, throughSeq }) => {
        await this.storeEntries(
          groupId,
          entries.filter(({ conversationId }) => conversationId === groupId),
        );
        // Passes over the ranges that this device may not read.
        await store.runTransaction((transaction) =>
          raiseLogCursor(transaction, groupId, 'storedSeq', throughSeq),
        );
      },
    });
  }

  private async storeEntries(groupId: string, entries: Entry[]): Promise<void> {
    // A hand-out is committed before the first entry that needs it, but may not have been fetched yet.
    if (!(await this.receiver.hasKeysForEntries(entries))) await this.mailbox.drainMailbox();

    for (const chunk of splitIntoChunks(entries, ITEMS_PER_TRANSACTION)) {
      await this.core.store.runTransaction(async (transaction) => {
        await prefetchEntryState(
          transaction,
          chunk.filter((entry) => entry.kind !== 'notice'),
        );
        await runInSlices(chunk, ITEMS_PER_SLICE, async (entry) => {
          const handling =
            entry.kind === 'notice'
              ? applyNoticeEntry(transaction, entry)
              : this.receiver.receiveEntry(transaction, entry);
          await isolateItemFailure(this.core, handling);
          await raiseLogCursor(transaction, groupId, 'storedSeq', entry.seq);
        });
      });
      this.receipts.reportDelivered([], chunk);
    }
  }
}
