import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '@/lib/storage/sql-database';

const DATABASE_NAME = 'fernline.db';

export async function openLocalDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export async function deleteLocalDatabase(): Promise<void> {
  // On phones, deleting a database that does not exist throws.
  await (await openLocalDatabase()).close();
  await deleteDatabaseAsync(DATABASE_NAME);
}
