-- A rider's picture counts its uses, and goes at `discard_at` if it has none. An operator's is kept.
alter table media
  add column width integer,
  add column height integer,
  add column personal boolean not null default false,
  add column uses integer not null default 0 check (uses >= 0),
  add column discard_at timestamptz;
create index on media (owner_id);
create index media_unused on media (discard_at) where personal and uses = 0;

alter table users drop column avatar_url, add column avatar text collate "C" references media;
create index users_avatars on users (avatar) where avatar is not null;
create index users_by_name on users using gin (to_tsvector('simple', regexp_replace(display_name, '[[:punct:]]', ' ', 'g')));

create index on follows (followee_id, id);

create table blocks (
  id uuid not null,
  blocker_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table posts (
  id uuid primary key,
  -- No index starts with this: a feed could be planned along it, through everyone's posts.
  position bigint not null generated always as identity,
  author_id uuid not null references users,
  draft_id text collate "C",
  type text not null check (type in ('journey', 'diary', 'run')),
  text text not null,
  photos jsonb not null,
  -- Whether the run still exists, and who may see it, is asked at every read.
  run_id uuid,
  trip_id uuid references trips on delete set null,
  like_count integer not null default 0 check (like_count >= 0),
  comment_count integer not null default 0 check (comment_count >= 0),
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index posts_by_author on posts (author_id, position) include (hidden);
create unique index posts_by_draft on posts (draft_id, author_id) where draft_id is not null;
create index posts_hidden on posts (id) where hidden;
create index posts_by_trip on posts (trip_id) where trip_id is not null;

create table likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  created_at timestamptz not null,
  primary key (post_id, user_id)
);
create index on likes (user_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users,
  draft_id text collate "C",
  text text not null,
  created_at timestamptz not null,
  unique (author_id, draft_id)
);
create index on comments (post_id, id);

-- A cleared report stays, so that the same account cannot count against the same post again.
create table reports (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  reporter_id uuid not null references users,
  reason text not null,
  cleared boolean not null default false,
  created_at timestamptz not null,
  unique (post_id, reporter_id)
);
create index on reports (reporter_id);
create index reports_open on reports (post_id) where not cleared;
