import type { SqlDatabase } from './sql-database';

/** Migration N takes `user_version` from N to N + 1. A released migration never changes. */
const MIGRATIONS = [
  `
  create table records (key text primary key, sealed text not null);

  create table messages (
    id text primary key,
    conversation_id text not null,
    sort_key integer not null,
    sender_id text not null,
    category text not null,
    blob_ids text,
    sealed text not null
  );
  create index messages_in_order on messages (conversation_id, sort_key, category, sender_id);
  create index messages_with_blobs on messages (conversation_id, sort_key) where blob_ids is not null;
  `,
];

export async function migrateLocalDatabase(database: SqlDatabase): Promise<void> {
  // Deleted text and used keys must not survive in free pages.
  await database.executeScript('pragma secure_delete = on');
  const [row] = await database.executeQuery<{ user_version: number }>('pragma user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `local database version ${version} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) return;
  await database.executeScript(
    `begin; ${MIGRATIONS.slice(version).join('')} pragma user_version = ${MIGRATIONS.length}; commit`,
  );
}
