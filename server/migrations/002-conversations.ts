import { defineSqlMigration } from './sql-migration';

export const conversationsMigration = defineSqlMigration(`
  create table conversations (
    id uuid primary key,
    kind text not null,
    low_user_id uuid references users,
    high_user_id uuid references users,
    last_seq integer not null default 0,
    roster_version integer not null default 1,
    created_at timestamptz not null,
    last_message_at timestamptz,
    changed_xid xid8 not null default pg_current_xact_id(),
    unique (low_user_id, high_user_id),
    check (low_user_id < high_user_id)
  ) with (fillfactor = 70);
  create trigger conversations_changed before update on conversations
    for each row execute function set_changed_xid();

  create table groups (
    id uuid primary key references conversations,
    name text not null,
    description text not null,
    type text not null,
    avatar jsonb,
    owner_id uuid not null references users,
    member_count integer not null default 0,
    shares_history boolean not null,
    created_at timestamptz not null,
    deleted_at timestamptz,
    changed_xid xid8 not null default pg_current_xact_id()
  );
  create trigger groups_changed before update on groups for each row execute function set_changed_xid();

  create table conversation_members (
    conversation_id uuid not null references conversations,
    user_id uuid not null references users,
    role text not null default 'member',
    joined_at timestamptz not null,
    joined_seq integer not null default 0,
    left_seq integer,
    former_group jsonb,
    has_opened boolean not null default true,
    pinned_at timestamptz,
    is_archived boolean not null default false,
    muted_until timestamptz,
    cleared_seq integer not null default 0,
    delivered_seq integer not null default 0,
    read_seq integer not null default 0,
    last_read_at timestamptz,
    changed_xid xid8 not null default pg_current_xact_id(),
    primary key (conversation_id, user_id)
  ) with (fillfactor = 80);
  create index on conversation_members (user_id);
  create trigger conversation_members_changed before update on conversation_members
    for each row execute function set_changed_xid();

  create table log_grants (
    conversation_id uuid not null references conversations,
    device_id uuid not null references devices,
    after_seq integer not null,
    through_seq integer,
    cursor_seq integer not null,
    primary key (conversation_id, device_id, after_seq)
  ) with (fillfactor = 80);
  create index on log_grants (device_id);

  -- entries and mailbox have no foreign keys: the write path has already checked every id that it inserts.
  create table entries (
    id uuid not null unique,
    conversation_id uuid not null,
    seq integer not null,
    kind text not null,
    sender_id uuid,
    sender_device_id uuid,
    target_id uuid,
    blob_ids uuid[] not null default '{}',
    sent_at timestamptz not null,
    envelope text,
    notice jsonb,
    is_deleted boolean not null default false,
    primary key (conversation_id, seq)
  );
  create index on entries (target_id) where target_id is not null;

  create table mailbox (
    device_id uuid not null,
    id bigint generated always as identity,
    item_id uuid not null,
    byte_count integer not null,
    item json not null,
    primary key (device_id, id)
  );
`);
