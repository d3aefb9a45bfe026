create table media (
  name text collate "C" primary key,
  owner_id uuid references users,
  created_at timestamptz not null
);

create table follows (
  id uuid not null,
  follower_id uuid not null references users,
  followee_id uuid not null references users check (followee_id <> follower_id),
  created_at timestamptz not null,
  primary key (follower_id, followee_id)
);
create index on follows (follower_id, id);
