import { defineSqlMigration } from './sql-migration';

export const accountsMigration = defineSqlMigration(`
  -- Incremental sync finds changed rows by the id of the transaction that last wrote them.
  create function set_changed_xid() returns trigger language plpgsql as $$
  begin
    new.changed_xid := pg_current_xact_id();
    return new;
  end $$;

  create table users (
    id uuid primary key,
    handle text collate "C" unique,
    display_name text,
    avatar jsonb,
    profile_visibility text not null default 'everyone',
    message_policy text not null default 'everyone',
    call_policy text not null default 'everyone',
    is_last_seen_visible boolean not null default false,
    is_discoverable_by_email boolean not null default false,
    created_at timestamptz not null,
    last_seen_at timestamptz not null,
    suspended_at timestamptz,
    deleted_at timestamptz,
    changed_xid xid8 not null default pg_current_xact_id()
  );
  create trigger users_changed before update of handle, display_name, avatar, profile_visibility, deleted_at
    on users for each row execute function set_changed_xid();

  create table identities (
    provider text not null,
    subject text not null,
    user_id uuid not null references users,
    verified_email text,
    revocation_token text,
    primary key (provider, subject)
  );
  create index on identities (user_id);
  create index on identities (verified_email);

  create table sign_in_nonces (
    nonce_hash text primary key,
    expires_at timestamptz not null
  );

  create table devices (
    id uuid primary key,
    user_id uuid not null references users,
    name text not null,
    platform text not null,
    identity jsonb not null,
    signed_prekey jsonb not null,
    push_token text,
    voip_token text,
    added_at timestamptz not null,
    last_active_at timestamptz not null,
    revoked_at timestamptz
  );
  create index on devices (user_id);

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    device_id uuid references devices,
    created_at timestamptz not null,
    revoked_at timestamptz
  );
  create index on sessions (user_id);
  create index on sessions (created_at) where device_id is null and revoked_at is null;

  create table one_time_prekeys (
    device_id uuid not null references devices,
    public_key text not null,
    primary key (device_id, public_key)
  );

  create table blocks (
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (blocked_id);

  create table follows (
    follower_id uuid not null references users,
    followee_id uuid not null references users,
    created_at timestamptz not null,
    primary key (follower_id, followee_id)
  );
  create index on follows (followee_id);

  create table contacts (
    owner_id uuid not null references users,
    contact_id uuid not null references users,
    primary key (owner_id, contact_id)
  );

  create table blobs (
    id uuid primary key,
    owner_id uuid not null references users,
    byte_count bigint not null,
    created_at timestamptz not null,
    completed_at timestamptz,
    was_referenced boolean not null default false,
    is_post_media boolean not null default false
  );

  create table blob_references (
    holder_kind text not null,
    holder_id uuid not null,
    blob_id uuid not null references blobs,
    primary key (holder_id, holder_kind, blob_id)
  );
  create index on blob_references (blob_id);
`);
