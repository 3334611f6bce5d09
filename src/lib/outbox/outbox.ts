import { ApiError } from '@protocol/errors';
import { waitForDelay } from '../async/wait-for-delay';
import type { ClientCore } from '../client/client-core';
import type { Controls } from '../delivery/controls';
import { applyEntry, prefetchEntryState } from '../messages/apply-entry';
import type { StoreChanges } from '../storage/store-changes';
import type { EntrySender } from './entry-sender';
import { outboxItems, type OutboxItem } from './outbox-items';
import { OutboxQueues } from './outbox-queues';
import { decideRetry } from './retry-policy';
import { recordSendFailure } from './send-failure';

/** Sends queued items: strictly in order within a queue, and queues independently of each other. */
export class Outbox {
  private readonly queues: OutboxQueues;
  private readonly drainingQueueIds = new Set<string>();
  private readonly abortControllers = new Map<string, AbortController>();
  private readonly failedAttemptCounts = new Map<string, number>();

  constructor(
    private readonly core: ClientCore,
    private readonly entrySender: EntrySender,
    private readonly controls: Controls,
    storedItems: OutboxItem[],
  ) {
    this.queues = new OutboxQueues(core.keyValues, storedItems);
  }

  startSending(): void {
    const { events, socket, closeSignal } = this.core;
    events.storeChanged.addListener((changes) => this.applyStoreChanges(changes));
    events.synced.addListener(() => this.drainQueues());
    socket.onlineChanged.addListener(() => this.drainQueues());
    closeSignal.addEventListener('abort', () =>
      this.abortControllers.forEach((controller) => controller.abort()),
    );
  }

  private applyStoreChanges(changes: StoreChanges): void {
    const addedItems: OutboxItem[] = [];
    for (const [itemId, item] of changes.getRecordChanges(outboxItems)) {
      this.queues.removeItem(itemId);
      this.failedAttemptCounts.delete(itemId);
      this.abortControllers.get(itemId)?.abort();
      if (item) addedItems.push(item);
    }
    this.queues.addItems(addedItems);
    if (addedItems.length > 0) this.drainQueues();
  }

  private drainQueues(): void {
    for (const queueId of this.queues.listQueueIds()) {
      if (!this.drainingQueueIds.has(queueId)) this.core.runInBackground(this.drainQueue(queueId));
    }
  }

  private async drainQueue(queueId: string): Promise<void> {
    this.drainingQueueIds.add(queueId);
    try {
      while (this.core.socket.isOnline) {
        const itemId = this.queues.getFirstItemId(queueId);
        if (itemId === undefined) return;
        await this.attemptItem(itemId);
      }
    } finally {
      this.drainingQueueIds.delete(queueId);
    }
  }

  private async attemptItem(itemId: string): Promise<void> {
    const controller = new AbortController();
    this.abortControllers.set(itemId, controller);
    const item = await this.core.store.getRecord(outboxItems, itemId);
    try {
      if (item) await this.sendItem(item, controller.signal);
      else this.queues.removeItem(itemId);
    } catch (error) {
      if (item && !controller.signal.aborted) await this.handleSendError(item, error, controller.signal);
    } finally {
      this.abortControllers.delete(itemId);
    }
  }

  private async sendItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
    const { core } = this;
    if (item.type === 'control') {
      await this.controls.sendControl(item);
      await core.store.runTransaction((transaction) => transaction.deleteRecord(outboxItems, item.header.id));
      return;
    }
    const receipt = await this.entrySender.sendEntry(item, signal);
    await core.store.runTransaction(async (transaction) => {
      transaction.deleteRecord(outboxItems, item.header.id);
      await prefetchEntryState(transaction, [item.header]);
      await applyEntry(core, transaction, { ...item.header, ...core.sender, ...receipt }, item.payload);
    });
  }

  private async handleSendError(item: OutboxItem, error: unknown, signal: AbortSignal): Promise<void> {
    const { core } = this;
    if (!(error instanceof ApiError)) core.reportError(error);
    const decision = decideRetry(error, item.type, this.failedAttemptCounts.get(item.header.id) ?? 0);
    if (decision.action === 'fail') {
      await core.store.runTransaction((transaction) =>
        recordSendFailure(core, transaction, item, decision.error),
      );
      return;
    }
    this.failedAttemptCounts.set(item.header.id, decision.failedAttemptCount);
    if (core.socket.isOnline) await waitForDelay(core.clock, decision.delayMs, signal);
  }
}
