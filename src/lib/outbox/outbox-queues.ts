import type { SealedKeyValueStore } from '../storage/sealed-key-value-store';
import type { OutboxItem } from './outbox-items';

const KEY_PREFIX = 'outboxQueue/';

/** Entries are ordered per conversation. Controls have queues of their own, so that no upload delays a repair. */
function getQueueId({ type, header }: OutboxItem): string {
  return `${type}/${header.conversationId ?? 'self'}`;
}

/** The ordered ids of each queue. The store's `outboxItems` are the truth, and rebuild these at start. */
export class OutboxQueues {
  private readonly queueIdByItemId = new Map<string, string>();

  constructor(
    private readonly keyValues: SealedKeyValueStore,
    items: OutboxItem[],
  ) {
    for (const key of keyValues.listKeys(KEY_PREFIX)) keyValues.removeValue(key);
    this.addItems(items);
  }

  listQueueIds(): string[] {
    return [...new Set(this.queueIdByItemId.values())];
  }

  getFirstItemId(queueId: string): string | undefined {
    return this.readQueue(queueId)[0];
  }

  addItems(items: OutboxItem[]): void {
    for (const item of [...items].sort((first, second) => first.position - second.position)) {
      const queueId = getQueueId(item);
      this.queueIdByItemId.set(item.header.id, queueId);
      this.keyValues.setValue(KEY_PREFIX + queueId, [...this.readQueue(queueId), item.header.id]);
    }
  }

  removeItem(itemId: string): void {
    const queueId = this.queueIdByItemId.get(itemId);
    if (queueId === undefined) return;
    this.queueIdByItemId.delete(itemId);
    const remainingIds = this.readQueue(queueId).filter((id) => id !== itemId);
    if (remainingIds.length > 0) this.keyValues.setValue(KEY_PREFIX + queueId, remainingIds);
    else this.keyValues.removeValue(KEY_PREFIX + queueId);
  }

  private readQueue(queueId: string): string[] {
    return this.keyValues.getValue<string[]>(KEY_PREFIX + queueId) ?? [];
  }
}
