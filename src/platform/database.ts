import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDatabase, SqlValue } from '@/lib/storage/sql-database';

const DATABASE_NAME = 'fernline.db';

export async function openLocalDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // By SQL text. Preparing and finalizing would each cost a query one more round trip to SQLite's thread.
  const statements = new Map<string, SQLiteStatement>();

  async function executeQuery<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      // A failed statement repeats its error when it is next reset or finalized.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  async function close(): Promise<void> {
    for (const statement of statements.values()) await statement.finalizeAsync();
    await database.closeAsync();
  }

  return { executeScript: (sql) => database.execAsync(sql), executeQuery, close };
}

export async function deleteLocalDatabase(): Promise<void> {
  // On phones, deleting a database that does not exist throws.
  await (await openLocalDatabase()).close();
  await deleteDatabaseAsync(DATABASE_NAME);
}
