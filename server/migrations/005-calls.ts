import { defineSqlMigration } from './sql-migration';

export const callsMigration = defineSqlMigration(`
  create table calls (
    id uuid primary key,
    conversation_id uuid not null references conversations,
    caller_id uuid not null references users,
    media text not null,
    state text not null default 'ringing',
    version integer not null default 0,
    started_at timestamptz not null,
    ring_deadline timestamptz,
    answered_at timestamptz,
    ended_at timestamptz
  );
  create unique index on calls (conversation_id) where ended_at is null;
  create index on calls (conversation_id);

  create table call_members (
    id bigint generated always as identity,
    call_id uuid not null references calls on delete cascade,
    user_id uuid not null references users,
    status text not null,
    device_id uuid,
    join_version integer,
    last_connected_at timestamptz,
    is_seen boolean not null default false,
    primary key (call_id, user_id)
  );
  create unique index on call_members (user_id) where status in ('ringing', 'joined');
  create index on call_members (user_id, id);
  create index on call_members (user_id) where status = 'missed' and not is_seen;
`);
