import { defineSqlMigration } from './sql-migration';

export const albumsAndBackupsMigration = defineSqlMigration(`
  create table albums (
    id uuid primary key,
    owner_id uuid not null references users,
    wrapped_keys jsonb not null,
    sealed_name text not null,
    created_at timestamptz not null
  );
  create index on albums (owner_id);

  create table album_items (
    id uuid primary key,
    album_id uuid not null references albums,
    position bigint generated always as identity,
    blob_id uuid not null,
    sealed_attachment text not null,
    added_at timestamptz not null,
    unique (album_id, blob_id)
  );
  create index on album_items (album_id, position);

  create table history_archives (
    id uuid primary key,
    user_id uuid not null references users,
    created_at timestamptz not null
  );
  create index on history_archives (user_id);

  create table backups (
    user_id uuid primary key references users,
    archive_id uuid not null unique references history_archives,
    envelope text not null,
    byte_count bigint not null,
    created_at timestamptz not null
  );

  create table pending_revocations (
    id bigint generated always as identity primary key,
    user_id uuid not null references users,
    revocation_token text not null,
    created_at timestamptz not null
  );
`);
