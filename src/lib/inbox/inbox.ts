import type { CancelTimer } from '@protocol/clock';
import { groupBy } from '@protocol/collections';
import { SECOND_MS } from '@protocol/limits';
import { newMessagesEvent, type Delivery } from '@protocol/streams';
import { syncRequiredEvent } from '@protocol/sync';
import pLimit from 'p-limit';
import { coalesceCalls } from '../async/coalesce-calls';
import type { ClientCore } from '../client/client-core';
import { conversations } from '../conversations/stored-conversations';
import type { Controls } from '../delivery/controls';
import type { Receipts } from '../delivery/receipts';
import type { PairwiseCipher } from '../keys/pairwise-cipher';
import { maintainPrekeys } from '../keys/prekeys';
import { DirectRepair } from './direct-repair';
import type { GroupEntryReceiver } from './group-entry-receiver';
import { LogReader } from './log-reader';
import { MailboxReader } from './mailbox-reader';
import { syncState } from './state-sync';

export const SYNC_INTERVAL_MS = 30 * SECOND_MS;
const SYNC_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Decides when the device reads its streams. The stored streams are the truth; socket events only speed them up. */
export class Inbox {
  private readonly mailbox: MailboxReader;
  private readonly logs: LogReader;
  // Announced items queue behind a running catch-up, so that each ratchet sees its envelopes in order.
  private readonly streamQueue = pLimit(1);
  private readonly stateQueue = pLimit(1);
  private readonly announcedDeliveries: Delivery[] = [];
  private hasCaughtUp = false;
  private cancelSyncTimer: CancelTimer | undefined;

  /** Catches up with account state, the mailbox and every log. */
  readonly synchronize = coalesceCalls(() => this.runWithRetry(() => this.catchUp()), this.streamQueue);
  /** Fetches account and conversation state only, without waiting for the streams. */
  readonly refreshState = coalesceCalls(async () => void (await syncState(this.core)), this.stateQueue);
  private readonly storeAnnouncements = coalesceCalls(
    () => this.runWithRetry(() => this.storeDeliveries()),
    this.streamQueue,
  );

  constructor(
    private readonly core: ClientCore,
    pairwise: PairwiseCipher,
    controls: Controls,
    groupReceiver: GroupEntryReceiver,
    receipts: Receipts,
  ) {
    const repair = new DirectRepair(core, pairwise, controls);
    this.mailbox = new MailboxReader(core, pairwise, controls, repair, receipts, (ids) =>
      this.ensureConversations(ids),
    );
    this.logs = new LogReader(core, groupReceiver, this.mailbox, receipts);

    core.socket.onlineChanged.addListener((isOnline) => {
      this.hasCaughtUp = false;
      this.cancelSyncTimer?.();
      if (isOnline) core.runInBackground(this.synchronize());
    });
    core.socket.addListener(syncRequiredEvent, () => core.runInBackground(this.synchronize()));
    core.socket.addListener(newMessagesEvent, (deliveries) => {
      this.announcedDeliveries.push(...deliveries);
      core.runInBackground(this.storeAnnouncements());
    });
  }

  private scheduleSync(delayMs: number): void {
    this.cancelSyncTimer?.();
    if (!this.core.socket.isOnline) return;
    this.cancelSyncTimer = this.core.clock.setTimer(delayMs, () =>
      this.core.runInBackground(this.synchronize()),
    );
  }

  private async runWithRetry(readStreams: () => Promise<void>): Promise<void> {
    try {
      await readStreams();
    } catch (error) {
      this.hasCaughtUp = false;
      this.scheduleSync(SYNC_RETRY_DELAY_MS);
      throw error;
    }
  }

  private async catchUp(): Promise<void> {
    const state = await this.stateQueue(() => syncState(this.core));
    if (state.hasMailboxRows) await this.mailbox.drainMailbox();
    await this.logs.drainLogs();
    if (!this.hasCaughtUp) await this.logs.reportAllCursors();
    this.hasCaughtUp = true;
    this.scheduleSync(SYNC_INTERVAL_MS);
    this.core.events.synced.emitEvent();
    await maintainPrekeys(this.core, state);
  }

  private async storeDeliveries(): Promise<void> {
    const deliveries = this.announcedDeliveries.splice(0);
    // Older items are still waiting on the server; the retry fetches these with them.
    if (!this.hasCaughtUp) return;

    await this.mailbox.storeRows(
      deliveries.flatMap(({ rowId, item }) => (rowId === null ? [] : [{ rowId, item }])),
    );
    const logEntries = deliveries.flatMap(({ rowId, item }) =>
      rowId === null && item.kind !== 'control' ? [item] : [],
    );
    for (const [groupId, entries] of groupBy(logEntries, ({ conversationId }) => conversationId)) {
      await this.ensureConversations([groupId]);
      await this.logs.storeAnnouncedEntries(groupId, entries);
    }
  }

  private async ensureConversations(conversationIds: string[]): Promise<void> {
    const uniqueIds = [...new Set(conversationIds)];
    const known = await this.core.store.getRecords(conversations, uniqueIds);
    if (known.size < uniqueIds.length) await this.refreshState();
  }
}
