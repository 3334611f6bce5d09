import { defineSqlMigration } from './sql-migration';

export const groupsMigration = defineSqlMigration(`
  create extension if not exists pg_trgm;

  create table group_logs (
    group_id uuid primary key references groups,
    history_after_seq integer not null default 0,
    pruned_seq integer not null default 0
  );

  create table group_directory (
    group_id uuid primary key references groups,
    liveliness integer not null,
    search_name text not null,
    search_text text not null
  );
  create index on group_directory (liveliness, group_id);
  create index on group_directory using hash (search_name);
  -- Every search scans the pending lists, so they are kept short.
  create index on group_directory using gin (search_name gin_trgm_ops) with (gin_pending_list_limit = 512);
  create index on group_directory using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 512);
  -- The planner tries each LIKE pattern on the histogram, to choose between the trigram and liveliness indexes.
  alter table group_directory alter search_name set statistics 1000, alter search_text set statistics 1000;

  create table group_search_words (
    word text primary key,
    variants text[] not null
  );
  create index on group_search_words using gin (variants) with (gin_pending_list_limit = 512);

  create table group_invitations (
    id uuid primary key,
    group_id uuid not null references groups,
    inviter_id uuid not null references users,
    invitee_id uuid not null references users,
    status text not null,
    created_at timestamptz not null
  );
  create unique index on group_invitations (group_id, invitee_id) where status = 'pending';
  create index on group_invitations (invitee_id);
  create index on group_invitations (inviter_id);

  create table group_invite_links (
    group_id uuid primary key references groups,
    code text not null unique
  );

  create table group_join_requests (
    group_id uuid not null references groups,
    user_id uuid not null references users,
    created_at timestamptz not null,
    primary key (group_id, user_id)
  );
  create index on group_join_requests (user_id);

  create table group_bans (
    group_id uuid not null references groups,
    user_id uuid not null references users,
    created_at timestamptz not null,
    primary key (group_id, user_id)
  );
  create index on group_bans (user_id);

  create table group_history_requests (
    group_id uuid not null references groups,
    device_id uuid not null references devices on delete cascade,
    user_id uuid not null references users,
    through_seq integer not null,
    is_answered boolean not null default false,
    offered_device_ids uuid[] not null default '{}',
    next_offer_at timestamptz not null,
    primary key (group_id, device_id)
  );
  create index on group_history_requests (device_id);

  create table reports (
    reporter_id uuid not null references users,
    subject_kind text not null,
    subject_id uuid not null,
    reported_user_id uuid not null references users,
    group_id uuid references groups,
    reason text not null,
    content text not null,
    created_at timestamptz not null,
    primary key (reporter_id, subject_kind, subject_id)
  );
  create index on reports (created_at);
  create index on reports (reported_user_id);
  create index on users (suspended_at) where suspended_at is not null;
`);
