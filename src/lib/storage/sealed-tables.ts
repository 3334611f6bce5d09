import { listContentBlobIds, listPayloadBlobIds } from '@protocol/message-content';
import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import type { Sealer } from './sealer';
import type { SqlDatabase, SqlValue } from './sql-database';
import type { StoreChanges } from './store-changes';
import type { Message } from './stored-message';

const RECORD_CACHE_SIZE = 4000;
// Sorts after every character of a record key.
const KEY_RANGE_END = '\u007f';

/** The database failed. Whatever was being stored must not be acknowledged. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export interface MessageRow {
  id: string;
  sortKey: number;
  sealed: string;
}

type Statement = [sql: string, parameters: SqlValue[]];

function listMessageBlobIds({ body, pendingChanges = [] }: Message): string[] {
  const contentBlobIds = body.type === 'content' ? listContentBlobIds(body.content) : [];
  return [...contentBlobIds, ...pendingChanges.flatMap(({ payload }) => listPayloadBlobIds(payload))];
}

/** One statement per kind of write, whatever the row count: each statement costs a round trip to SQLite's thread. */
function buildBulkStatement(sql: string, rows: unknown[]): Statement[] {
  return rows.length > 0 ? [[sql, [JSON.stringify(rows)]]] : [];
}

/** Maps records and messages to sealed SQLite rows. */
export class SealedTables {
  private readonly recordCache = new QuickLRU<string, unknown>({ maxSize: RECORD_CACHE_SIZE });
  // There is one connection, so a read must not run between BEGIN and COMMIT.
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: SqlDatabase,
    private readonly sealer: Sealer,
  ) {}

  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.accessDatabase(() => this.database.executeQuery<Row>(sql, parameters));
  }

  /** `condition` is the SQL after `where`, including any `order by` and `limit`. */
  queryMessageRows(condition: string, parameters: SqlValue[]): Promise<MessageRow[]> {
    return this.queryRows(
      `select id, sort_key as sortKey, sealed from messages where ${condition}`,
      parameters,
    );
  }

  unsealMessage({ id, sealed }: MessageRow): Message {
    return this.sealer.unsealValue<Message>(id, sealed);
  }

  async queryMessages(condition: string, parameters: SqlValue[]): Promise<Message[]> {
    return (await this.queryMessageRows(condition, parameters)).map((row) => this.unsealMessage(row));
  }

  /** A missing record maps to `undefined`. */
  async readRecords(keys: string[]): Promise<Map<string, unknown>> {
    const values = new Map(keys.map((key) => [key, this.recordCache.get(key)]));
    const uncachedKeys = keys.filter((key) => values.get(key) === undefined && !this.recordCache.has(key));
    if (uncachedKeys.length === 0) return values;
    // The cache is filled under the lock, so a concurrent commit cannot be overwritten with older values.
    return this.accessDatabase(async () => {
      const stored = await this.selectRecords('key in (select value from json_each(?))', [
        JSON.stringify(uncachedKeys),
      ]);
      for (const key of uncachedKeys) {
        values.set(key, stored.get(key));
        this.recordCache.set(key, stored.get(key));
      }
      return values;
    });
  }

  readRecordRange(keyPrefix: string): Promise<Map<string, unknown>> {
    return this.accessDatabase(() =>
      this.selectRecords('key >= ? and key < ? order by key', [keyPrefix, keyPrefix + KEY_RANGE_END]),
    );
  }

  writeChanges(changes: StoreChanges): Promise<void> {
    const statements = [...this.buildRecordStatements(changes), ...this.buildMessageStatements(changes)];
    return this.accessDatabase(async () => {
      await this.executeAtomically(statements);
      for (const [key, value] of changes.records) this.recordCache.set(key, value);
    });
  }

  close(): Promise<void> {
    return this.accessDatabase(() => this.database.close());
  }

  private accessDatabase<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.runExclusively(operation).catch((cause: unknown) => {
      throw new StorageError(`local database operation failed: ${String(cause)}`, { cause });
    });
  }

  private async selectRecords(condition: string, parameters: SqlValue[]): Promise<Map<string, unknown>> {
    const rows = await this.database.executeQuery<{ key: string; sealed: string }>(
      `select key, sealed from records where ${condition}`,
      parameters,
    );
    return new Map(rows.map(({ key, sealed }) => [key, this.sealer.unsealValue(key, sealed)]));
  }

  private async executeAtomically(statements: Statement[]): Promise<void> {
    await this.database.executeScript('begin');
    try {
      for (const [sql, parameters] of statements) await this.database.executeQuery(sql, parameters);
      await this.database.executeScript('commit');
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await this.database.executeScript('rollback').catch(() => undefined);
      throw error;
    }
  }

  private buildRecordStatements({ records }: StoreChanges): Statement[] {
    const rows: [string, string][] = [];
    const deletedKeys: string[] = [];
    for (const [key, value] of records) {
      if (value === undefined) deletedKeys.push(key);
      else rows.push([key, this.sealer.sealValue(key, value)]);
    }
    return [
      ...buildBulkStatement(
        'insert or replace into records select value ->> 0, value ->> 1 from json_each(?)',
        rows,
      ),
      ...buildBulkStatement('delete from records where key in (select value from json_each(?))', deletedKeys),
    ];
  }

  private buildMessageStatements({
    messages,
    removedMessages,
    clearedBeforeSortKey,
  }: StoreChanges): Statement[] {
    const rows = [...messages.values()].map((message) => {
      const { id, conversationId, sortKey, senderId, body } = message;
      const category = body.type === 'notice' || body.type === 'deleted' ? body.type : 'message';
      const blobIds = listMessageBlobIds(message);
      return [
        id,
        conversationId,
        sortKey,
        senderId,
        category,
        blobIds.length > 0 ? blobIds : null,
        this.sealer.sealValue(id, message),
      ];
    });
    return [
      ...buildBulkStatement(
        `insert or replace into messages (id, conversation_id, sort_key, sender_id, category, blob_ids, sealed)
         select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6 from json_each(?)`,
        rows,
      ),
      ...buildBulkStatement('delete from messages where id in (select value from json_each(?))', [
        ...removedMessages.keys(),
      ]),
      ...[...clearedBeforeSortKey].map((parameters): Statement => [
        'delete from messages where conversation_id = ? and sort_key < ?',
        parameters,
      ]),
    ];
  }
}
