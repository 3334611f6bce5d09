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

  create table message_blobs (
    message_id text not null,
    blob_id text not null,
    primary key (message_id, blob_id)
  ) without rowid;
  create index message_blobs_by_blob on message_blobs (blob_id);
  -- Blobs that lost a reference, until the clean-up has examined them.
  create table released_blobs (position integer primary key autoincrement, blob_id text not null);

  create trigger index_message_blobs after insert on messages begin
    delete from message_blobs
      where message_id = new.id and blob_id not in (select value from json_each(new.blob_ids));
    insert or ignore into message_blobs select new.id, value from json_each(new.blob_ids);
  end;
  create trigger unindex_message_blobs after delete on messages begin
    delete from message_blobs where message_id = old.id;
  end;
  create trigger release_message_blob after delete on message_blobs begin
    insert into released_blobs (blob_id) values (old.blob_id);
  end;
  `,
];

const CONNECTION_SETTINGS = `
  -- Deleted text and used keys must survive neither in free pages nor in a journal.
  pragma secure_delete = on;
  pragma journal_mode = truncate;
  -- This is the only connection. Otherwise every statement reopens the journal, which costs a browser an fsync.
  pragma locking_mode = exclusive;
  -- In KiB. Ids are random, so a batch of messages touches pages all over the indexes.
  pragma cache_size = -16384`;

export async function migrateLocalDatabase(database: SqlDatabase): Promise<void> {
  await database.executeScript(CONNECTION_SETTINGS);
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
