import { defineSqlMigration } from './sql-migration';

export const feedMigration = defineSqlMigration(`
  create table follow_requests (
    follower_id uuid not null references users,
    followee_id uuid not null references users,
    created_at timestamptz not null,
    primary key (follower_id, followee_id)
  );
  create index on follow_requests (followee_id);
  create index on contacts (contact_id);

  create table posts (
    id uuid primary key,
    seq bigint generated always as identity unique,
    kind text not null,
    author_id uuid not null references users,
    audience text not null,
    group_id uuid references groups,
    text text not null,
    media json not null,
    created_at timestamptz not null,
    expires_at timestamptz,
    check ((audience = 'group') = (group_id is not null)),
    check ((kind = 'story') = (expires_at is not null))
  );
  create index on posts (author_id, kind, seq);
  create index on posts (author_id, seq) where kind = 'post' and group_id is null;
  create index on posts (group_id, kind, seq) where group_id is not null;
  create index on posts (expires_at) where expires_at is not null;

  create table post_reactions (
    post_id uuid not null references posts on delete cascade,
    user_id uuid not null references users,
    emoji text not null,
    created_at timestamptz not null,
    primary key (post_id, user_id)
  );
  create index on post_reactions (user_id);

  create table comments (
    id uuid primary key,
    seq bigint generated always as identity,
    post_id uuid not null references posts on delete cascade,
    author_id uuid not null references users,
    text text not null,
    created_at timestamptz not null
  );
  create index on comments (post_id, seq);
  create index on comments (author_id);

  create table story_views (
    story_id uuid not null references posts on delete cascade,
    viewer_id uuid not null references users,
    primary key (story_id, viewer_id)
  );
  create index on story_views (viewer_id);
`);
