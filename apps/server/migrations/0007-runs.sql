create table runs (
  id uuid primary key,
  user_id uuid not null references users,
  title text not null,
  visibility text not null check (visibility in ('public', 'followers', 'private')),
  source text not null check (source in ('recorded', 'import')),
  city text not null check (city in ('bali', 'jogja', 'other')),
  started_at timestamptz not null,
  ended_at timestamptz not null check (ended_at > started_at),
  distance_m integer not null check (distance_m > 0),
  moving_sec integer not null check (moving_sec > 0),
  elev_gain_m integer not null,
  avg_pace_sec_per_km integer not null,
  avg_hr integer,
  max_hr integer,
  fix_count integer not null,
  -- Seconds by the name of a best distance, for those that it covers.
  best_efforts jsonb not null,
  -- Its fastest kilometre, if that is fast enough for an event to hold it for review.
  doubtful_km_sec integer,
  points_earned integer not null,
  why_fewer_points text,
  created_at timestamptz not null
);
create index on runs (user_id, started_at, id);

-- All that says where a run was. Each drawing is kept whole and with its ends cut, so a list reads no fixes.
create table run_tracks (
  run_id uuid primary key references runs on delete cascade,
  packed_fixes text not null,
  hidden_zones jsonb not null,
  outline jsonb not null,
  cut_outline jsonb not null,
  analysis jsonb not null
);

-- Outlives its run, so that deleting and sending a run again earns nothing.
create table run_earnings (
  run_id uuid primary key,
  user_id uuid not null references users,
  day date not null,
  points integer not null check (points > 0),
  started_at timestamptz not null,
  ended_at timestamptz not null
);
create index on run_earnings (user_id, day);

create table fitness_links (
  user_id uuid not null references users,
  platform text not null,
  status text not null check (status in ('linked', 'revoked')),
  last_sync_at timestamptz,
  primary key (user_id, platform)
);

-- Also the outbox: a push is written with its run, and sent to the platform afterwards.
create table run_syncs (
  run_id uuid not null references runs on delete cascade,
  platform text not null,
  user_id uuid not null,
  status text not null check (status in ('pending', 'synced', 'failed')),
  tries integer not null,
  next_try_at timestamptz not null,
  primary key (run_id, platform),
  foreign key (user_id, platform) references fitness_links
);
create index on run_syncs (user_id, platform);
create index run_syncs_due on run_syncs (next_try_at) where status = 'pending';

-- Each run that lies in the window of an event that its owner has entered, counted or not.
create table event_runs (
  id uuid primary key,
  run_id uuid not null references runs on delete cascade,
  registration_id uuid not null references registrations,
  standing text not null,
  is_entered boolean not null,
  review text check (review in ('held', 'approved', 'rejected')),
  race_distance_m integer,
  race_sec integer,
  unique (run_id, registration_id)
);
create index on event_runs (registration_id);
create index event_runs_reviewed on event_runs (review, id) where review is not null;

alter table events add column officially_timed boolean not null default false;

alter table registrations
  add column result_source text check (result_source in ('official', 'phone')),
  -- What its counted runs come to: a race's best seconds, or a challenge's metres.
  add column phone_result integer,
  -- Its runs have yet to be counted, or to be counted by the event's new terms.
  add column are_runs_stale boolean not null default false;
update registrations set result_source = 'official' where status in ('finished', 'dnf', 'dns', 'disqualified');
create index registrations_to_recount on registrations (id) where are_runs_stale;

-- A challenge is finished with no time.
alter table registrations
  drop constraint registrations_check2,
  add constraint registrations_result check (
    (result_source is not null) = (status in ('finished', 'dnf', 'dns', 'disqualified'))
    and (result_sec is null or status = 'finished')
    and (result_sec is not null or status <> 'finished' or result_source = 'phone'));

alter table leaderboard_entries
  add column source text not null default 'official' check (source in ('official', 'phone'));
