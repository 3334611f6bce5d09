import { defineSqlMigration } from './sql-migration';

export const recoveryMigration = defineSqlMigration(`
  alter table group_history_requests add last_offered_at timestamptz;

  create table database_origin (fingerprint text, epoch uuid not null default gen_random_uuid());
  insert into database_origin default values;
`);
