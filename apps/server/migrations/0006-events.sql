create table quotas (
  id uuid primary key,
  capacity integer not null,
  taken integer not null default 0 check (taken between 0 and capacity)
) with (fillfactor = 50);

create table events (
  id uuid primary key,
  organiser_id uuid references users,
  name text not null,
  kind text not null check (kind in ('race', 'challenge')),
  city text not null check (city in ('bali', 'jogja', 'other')),
  published boolean not null,
  description text,
  cover text collate "C" references media,
  venue_name text,
  venue_lat double precision,
  venue_lng double precision,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  registration_opens_at timestamptz,
  registration_closes_at timestamptz not null,
  offer_hours integer not null,
  refund_percent integer not null check (refund_percent between 0 and 100),
  refund_until timestamptz not null,
  pack_details text,
  pack_from timestamptz,
  pack_until timestamptz,
  free_rides boolean not null,
  asks jsonb not null,
  min_age integer,
  waiver_text text,
  postponed_from timestamptz,
  cancelled_at timestamptz,
  cancel_message text,
  created_at timestamptz not null
);
create index on events (starts_at, id);
create index on events (organiser_id, starts_at, id);

-- Its places are the quota with the same id. BIBs have their own counter, which never goes down.
create table event_categories (
  id uuid primary key references quotas on delete cascade,
  event_id uuid not null references events,
  position integer not null,
  code text not null,
  name text,
  distance_m integer not null check (distance_m > 0),
  fee_idr integer not null check (fee_idr >= 0),
  starts_at timestamptz,
  cut_off_minutes integer,
  last_bib_number integer not null default 0,
  finishers integer not null default 0,
  unique (event_id, code)
) with (fillfactor = 50);

create table courses (
  category_id uuid primary key references event_categories on delete cascade,
  course jsonb not null
);

create table registrations (
  id uuid primary key,
  event_id uuid not null references events,
  category_id uuid not null references event_categories,
  user_id uuid not null references users,
  status text not null
    check (status in ('pending_payment', 'confirmed', 'cancelled', 'finished', 'dnf', 'dns', 'disqualified')),
  fee_idr integer not null,
  refunded_idr integer not null check (refunded_idr between 0 and fee_idr),
  payment_id uuid references payments check ((payment_id is null) = (fee_idr = 0)),
  hold_until timestamptz,
  bib_number integer,
  token text collate "C" not null,
  shirt_size text not null,
  emergency_name text not null,
  emergency_phone text not null,
  bib_name text,
  birth_date date,
  gender text,
  blood_type text,
  waiver_accepted_at timestamptz,
  -- The dates for which it holds free day tickets.
  ride_dates jsonb not null,
  pack_collected_at timestamptz,
  pack_collected_by text,
  checked_in_at timestamptz,
  result_sec integer check ((result_sec is not null) = (status = 'finished')),
  -- The result has changed, and the runner's points and inbox have yet to follow.
  is_result_new boolean not null,
  points_earned integer not null,
  created_at timestamptz not null,
  confirmed_at timestamptz check ((confirmed_at is null) = (bib_number is null)),
  cancelled_at timestamptz check ((cancelled_at is not null) = (status = 'cancelled')),
  cancel_reason text
);
create index on registrations (event_id, id);
create index on registrations (user_id, id);
create unique index registrations_live on registrations (user_id, event_id) where status <> 'cancelled';
create unique index registrations_bib on registrations (category_id, bib_number) where bib_number is not null;

-- A row goes when its runner enters, leaves or lets an offer lapse. An offer holds a place.
create table waiting_list (
  id bigint generated always as identity primary key,
  event_id uuid not null references events,
  category_id uuid not null references event_categories,
  user_id uuid not null references users,
  status text not null check (status in ('waiting', 'offered')),
  offer_until timestamptz check ((offer_until is not null) = (status = 'offered')),
  unique (user_id, event_id)
);
create index waiting_in_line on waiting_list (category_id, id) where status = 'waiting';
create index waiting_offers on waiting_list (offer_until) where status = 'offered';
create index on waiting_list (event_id);

-- Ranks are stored, so that a page costs the same however long the board is.
create table leaderboard_entries (
  user_id uuid not null references users,
  category_id uuid not null references event_categories,
  value double precision not null,
  rank integer not null,
  bib_number integer not null,
  primary key (user_id, category_id)
);
create index on leaderboard_entries (category_id, rank, bib_number);

create table announcements (
  id uuid primary key,
  event_id uuid not null references events on delete cascade,
  kind text not null check (kind in ('news', 'postponed', 'cancelled')),
  title text,
  message text not null,
  created_at timestamptz not null
);
create index on announcements (event_id, id);

-- Work on all of an event's entries, done a few hundred at a time in order of id.
create table event_tasks (
  id uuid primary key,
  event_id uuid not null references events on delete cascade,
  kind text not null,
  data jsonb not null,
  done_through_id uuid not null,
  due_at timestamptz not null
);
