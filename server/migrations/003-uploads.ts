import { defineSqlMigration } from './sql-migration';

export const uploadsMigration = defineSqlMigration(`
  create table upload_usage (
    user_id uuid not null references users,
    byte_count bigint not null,
    created_at timestamptz not null
  );
  create index on upload_usage (user_id, created_at);
`);
