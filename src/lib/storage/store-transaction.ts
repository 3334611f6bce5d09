import { filterRecordIds, getRecordKey, pickRecords, type Collection, type RecordReader } from './collection';
import type { SealedTables } from './sealed-tables';
import { StoreChanges } from './store-changes';
import { PENDING_SORT_KEY_BASE, type Message } from './stored-message';

/** Buffers writes in memory, where its own reads see them, until `LocalStore` commits them together. */
export class StoreTransaction implements RecordReader {
  readonly changes = new StoreChanges();
  readonly commitCallbacks: (() => void)[] = [];
  private readonly loadedRecords = new Map<string, unknown>();
  private readonly loadedMessages = new Map<string, Message | undefined>();

  constructor(private readonly tables: SealedTables) {}

  afterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  /** Loads in two queries what a batch would otherwise read row by row. */
  async prefetchRows(recordKeys: string[], messageIds: string[]): Promise<void> {
    await this.loadRecords(recordKeys);
    await this.loadMessages(messageIds);
  }

  async getRecord<Value>(collection: Collection<Value>, id: string): Promise<Value | undefined> {
    const key = getRecordKey(collection, id);
    if (!this.loadedRecords.has(key)) await this.loadRecords([key]);
    return this.loadedRecords.get(key) as Value | undefined;
  }

  async getRecords<Value>(collection: Collection<Value>, ids: string[]): Promise<Map<string, Value>> {
    await this.loadRecords(ids.map((id) => getRecordKey(collection, id)));
    return pickRecords(collection, ids, this.loadedRecords);
  }

  async listRecords<Value>(collection: Collection<Value>, idPrefix = ''): Promise<Map<string, Value>> {
    const stored = await this.tables.readRecordRange(getRecordKey(collection, idPrefix));
    const values = new Map([...stored, ...this.changes.records]);
    return pickRecords(collection, filterRecordIds(collection, values.keys(), idPrefix), values);
  }

  putRecord<Value>(collection: Collection<Value>, id: string, value: NoInfer<Value>): void {
    this.writeRecord(getRecordKey(collection, id), value);
  }

  deleteRecord(collection: Collection<unknown>, id: string): void {
    this.writeRecord(getRecordKey(collection, id), undefined);
  }

  async getMessage(id: string): Promise<Message | undefined> {
    await this.loadMessages([id]);
    return this.loadedMessages.get(id);
  }

  async listMessagesOfSender(conversationId: string, senderId: string): Promise<Message[]> {
    for (const message of await this.tables.queryMessages('conversation_id = ? and sender_id = ?', [
      conversationId,
      senderId,
    ])) {
      if (!this.loadedMessages.has(message.id)) this.loadedMessages.set(message.id, message);
    }
    return this.listLoadedMessages(conversationId).filter((message) => message.senderId === senderId);
  }

  /** The highest sort key in the conversation, ignoring pending messages. */
  async getLastSortKey(conversationId: string): Promise<number | null> {
    const rows = await this.tables.queryRows<{ sortKey: number }>(
      'select sort_key as sortKey from messages where conversation_id = ? and sort_key < ? order by sort_key desc limit 1',
      [conversationId, PENDING_SORT_KEY_BASE],
    );
    const sortKeys = [...rows, ...this.listLoadedMessages(conversationId)]
      .map(({ sortKey }) => sortKey)
      .filter((sortKey) => sortKey < PENDING_SORT_KEY_BASE);
    return sortKeys.length > 0 ? Math.max(...sortKeys) : null;
  }

  putMessage(message: Message): void {
    this.loadedMessages.set(message.id, message);
    this.changes.removedMessages.delete(message.id);
    this.changes.messages.set(message.id, message);
  }

  removeMessage(message: Message): void {
    this.loadedMessages.set(message.id, undefined);
    this.changes.messages.delete(message.id);
    this.changes.removedMessages.set(message.id, message);
  }

  /** Takes effect at commit, after the transaction's other writes. */
  removeMessagesBefore(conversationId: string, sortKey: number): void {
    this.changes.clearedBeforeSortKey.set(conversationId, sortKey);
  }

  private writeRecord(key: string, value: unknown): void {
    this.loadedRecords.set(key, value);
    this.changes.records.set(key, value);
  }

  private async loadRecords(keys: string[]): Promise<void> {
    const values = await this.tables.readRecords(keys.filter((key) => !this.loadedRecords.has(key)));
    // A record that was written during the read keeps its new value.
    for (const [key, value] of values) if (!this.loadedRecords.has(key)) this.loadedRecords.set(key, value);
  }

  private async loadMessages(ids: string[]): Promise<void> {
    const unloadedIds = ids.filter((id) => !this.loadedMessages.has(id));
    if (unloadedIds.length === 0) return;
    const messages = await this.tables.queryMessages('id in (select value from json_each(?))', [
      JSON.stringify(unloadedIds),
    ]);
    for (const id of unloadedIds) this.loadedMessages.set(id, undefined);
    for (const message of messages) this.loadedMessages.set(message.id, message);
  }

  private listLoadedMessages(conversationId: string): Message[] {
    return [...this.loadedMessages.values()].filter(
      (message): message is Message => message?.conversationId === conversationId,
    );
  }
}
