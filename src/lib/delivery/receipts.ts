import type { CancelTimer } from '@protocol/clock';
import { splitIntoChunks } from '@protocol/collections';
import {
  deliveredEvent,
  MAX_RECEIPTS_PER_REQUEST,
  ownReadEvent,
  readEvent,
  reportDeliveredRequest,
  reportReadRequest,
  type LowestWatermarks,
  type Watermark,
} from '@protocol/receipts';
import { coalesceCalls } from '../async/coalesce-calls';
import type { ClientCore } from '../client/client-core';
import { raiseWatermark } from '../conversations/stored-conversations';
import { defineCollection } from '../storage/collection';

const DEBOUNCE_MS = 50;

/** By conversation id: read watermarks that the server has not confirmed. */
const unreportedReads = defineCollection<number>('unreportedReads');

function toWatermarks(seqByConversation: Map<string, number>): Watermark[] {
  return [...seqByConversation].map(([conversationId, seq]) => ({ conversationId, seq }));
}

/** Reports this device's watermarks, and stores those that the server announces. */
export class Receipts {
  private readonly storedRowIds = new Set<number>();
  private readonly deliveredSeqs = new Map<string, number>();
  private readonly flushDelivered = coalesceCalls(() => this.sendDelivered());
  private readonly flushRead = coalesceCalls(() => this.sendRead());
  private cancelDebounce: CancelTimer | null = null;

  constructor(private readonly core: ClientCore) {
    const { socket, store } = core;
    socket.addListener(deliveredEvent, (event) => this.storeOthersWatermark('othersDeliveredSeq', event));
    socket.addListener(readEvent, (event) => this.storeOthersWatermark('othersReadSeq', event));
    socket.addListener(ownReadEvent, ({ conversationId, seq }) =>
      core.runInBackground(
        store.runTransaction((transaction) => raiseWatermark(transaction, conversationId, 'readSeq', seq)),
      ),
    );
    core.events.synced.addListener(() => this.scheduleFlush());
    core.closeSignal.addEventListener('abort', () => this.cancelDebounce?.());
  }

  /** Call only for rows and entries that are committed to the store. */
  reportDelivered(rowIds: number[], watermarks: Watermark[]): void {
    for (const rowId of rowIds) this.storedRowIds.add(rowId);
    for (const { conversationId, seq } of watermarks) {
      this.deliveredSeqs.set(conversationId, Math.max(seq, this.deliveredSeqs.get(conversationId) ?? 0));
    }
    this.scheduleFlush();
  }

  /** `seq` is that of the latest incoming message that the user has seen. */
  markRead(conversationId: string, seq: number): Promise<void> {
    return this.core.store.runTransaction(async (transaction) => {
      if (!(await raiseWatermark(transaction, conversationId, 'readSeq', seq))) return;
      transaction.putRecord(unreportedReads, conversationId, seq);
      transaction.afterCommit(() => this.scheduleFlush());
    });
  }

  private storeOthersWatermark(
    field: 'othersDeliveredSeq' | 'othersReadSeq',
    { conversationId, lowest }: LowestWatermarks,
  ): void {
    const { core } = this;
    const seq = lowest.find(({ userId }) => userId !== core.userId)?.seq ?? 0;
    core.runInBackground(
      core.store.runTransaction((transaction) => raiseWatermark(transaction, conversationId, field, seq)),
    );
  }

  private scheduleFlush(): void {
    this.cancelDebounce ??= this.core.clock.setTimer(DEBOUNCE_MS, () => {
      this.cancelDebounce = null;
      this.core.runInBackground(this.flushDelivered());
      this.core.runInBackground(this.flushRead());
    });
  }

  private async sendDelivered(): Promise<void> {
    while (this.storedRowIds.size > 0 || this.deliveredSeqs.size > 0) {
      const rowIds = [...this.storedRowIds].slice(0, MAX_RECEIPTS_PER_REQUEST);
      const watermarks = toWatermarks(this.deliveredSeqs).slice(0, MAX_RECEIPTS_PER_REQUEST);
      await this.core.socket.sendRequest(reportDeliveredRequest, { rowIds, watermarks });
      for (const rowId of rowIds) this.storedRowIds.delete(rowId);
      for (const { conversationId, seq } of watermarks) {
        if (this.deliveredSeqs.get(conversationId) === seq) this.deliveredSeqs.delete(conversationId);
      }
    }
  }

  private async sendRead(): Promise<void> {
    const { store, socket } = this.core;
    for (const watermarks of splitIntoChunks(
      toWatermarks(await store.listRecords(unreportedReads)),
      MAX_RECEIPTS_PER_REQUEST,
    )) {
      await socket.sendRequest(reportReadRequest, { watermarks });
      await store.runTransaction(async (transaction) => {
        for (const { conversationId, seq } of watermarks) {
          if ((await transaction.getRecord(unreportedReads, conversationId)) === seq)
            transaction.deleteRecord(unreportedReads, conversationId);
        }
      });
    }
  }
}
