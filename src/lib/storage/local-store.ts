import pLimit from 'p-limit';
import { filterRecordIds, getRecordKey, pickRecords, type Collection, type RecordReader } from './collection';
import type { SealedTables } from './sealed-tables';
import type { StoreChanges } from './store-changes';
import { StoreTransaction } from './store-transaction';

/** The device's durable state. Transactions run one at a time, which makes this the single writer of all key state. */
export class LocalStore implements RecordReader {
  private readonly runSerially = pLimit(1);

  constructor(
    readonly tables: SealedTables,
    private readonly onCommit: (changes: StoreChanges) => void,
  ) {}

  /** `body` must not wait for the network or start another transaction. If it throws, nothing is written. */
  runTransaction<Result>(body: (transaction: StoreTransaction) => Result | Promise<Result>): Promise<Result> {
    return this.runSerially(async () => {
      const transaction = new StoreTransaction(this.tables);
      const result = await body(transaction);
      if (!transaction.changes.isEmpty) {
        await this.tables.writeChanges(transaction.changes);
        this.onCommit(transaction.changes);
      }
      for (const callback of transaction.commitCallbacks) callback();
      return result;
    });
  }

  async getRecord<Value>(collection: Collection<Value>, id: string): Promise<Value | undefined> {
    return (await this.getRecords(collection, [id])).get(id);
  }

  async getRecords<Value>(collection: Collection<Value>, ids: string[]): Promise<Map<string, Value>> {
    return pickRecords(
      collection,
      ids,
      await this.tables.readRecords(ids.map((id) => getRecordKey(collection, id))),
    );
  }

  async listRecords<Value>(collection: Collection<Value>, idPrefix = ''): Promise<Map<string, Value>> {
    const values = await this.tables.readRecordRange(getRecordKey(collection, idPrefix));
    return pickRecords(collection, filterRecordIds(collection, values.keys()), values);
  }

  close(): Promise<void> {
    return this.runSerially(() => this.tables.close());
  }
}
