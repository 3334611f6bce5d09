import { filterRecordIds, getRecordKey, type Collection } from './collection';
import type { Message } from './stored-message';

/** The writes of one transaction. */
export class StoreChanges {
  /** By record key. `undefined` is a deletion. */
  readonly records = new Map<string, unknown>();
  readonly messages = new Map<string, Message>();
  readonly removedMessages = new Map<string, Message>();
  /** By conversation id: messages with a lower sort key are removed. */
  readonly clearedBeforeSortKey = new Map<string, number>();

  get isEmpty(): boolean {
    return (
      this.records.size + this.messages.size + this.removedMessages.size + this.clearedBeforeSortKey.size ===
      0
    );
  }

  /** By record id. `undefined` is a deletion. */
  getRecordChanges<Value>(collection: Collection<Value>): Map<string, Value | undefined> {
    const ids = filterRecordIds(collection, this.records.keys());
    return new Map(
      ids.map((id) => [id, this.records.get(getRecordKey(collection, id)) as Value | undefined]),
    );
  }

  /** Covers both "Delete for me" and a deletion for everyone. */
  isMessageDeleted(messageId: string): boolean {
    return this.removedMessages.has(messageId) || this.messages.get(messageId)?.body.type === 'deleted';
  }

  listMessageConversationIds(): string[] {
    const messages = [...this.messages.values(), ...this.removedMessages.values()];
    return [
      ...new Set([
        ...messages.map(({ conversationId }) => conversationId),
        ...this.clearedBeforeSortKey.keys(),
      ]),
    ];
  }
}
