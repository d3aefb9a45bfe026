create table fare_products (
  id uuid primary key,
  network_code network_code not null,
  name text not null,
  type text not null check (type in ('single', 'day', 'multi')),
  rides integer check ((rides is null) = (type = 'day')),
  valid_hours integer not null check (valid_hours > 0),
  on_sale boolean not null default true
);

create table fare_product_prices (
  id uuid primary key,
  fare_product_id uuid not null references fare_products,
  price_idr integer not null check (price_idr > 0),
  starts_at timestamptz not null
);
create index on fare_product_prices (fare_product_id);

-- A ticket copies its terms, so that no later change to its product touches it.
create table tickets (
  id uuid primary key,
  user_id uuid not null references users,
  fare_product_id uuid references fare_products,
  network_code network_code not null,
  name text not null,
  type text not null check (type in ('single', 'day', 'multi')),
  status text not null check (status in ('active', 'refunded', 'withdrawn')),
  rides integer,
  rides_taken integer not null default 0 check (rides_taken >= 0 and rides_taken <= rides),
  rides_left integer generated always as (rides - rides_taken) stored,
  valid_from timestamptz not null,
  valid_until timestamptz not null,
  remind_at timestamptz,
  token text collate "C" not null unique,
  price_idr integer not null,
  paid_with text not null check (paid_with in ('checkout', 'balance', 'grant')),
  payment_id uuid unique references payments check ((payment_id is not null) = (paid_with = 'checkout')),
  grant_ref_id uuid check ((grant_ref_id is not null) = (paid_with = 'grant')),
  device_id uuid references devices on delete set null,
  moved_at timestamptz,
  created_at timestamptz not null
);
create index on tickets (user_id, id);
create index on tickets (user_id, valid_until);
create index tickets_to_remind on tickets (remind_at) where remind_at is not null;
create index tickets_granted on tickets (grant_ref_id) where grant_ref_id is not null;

create table concessions (
  user_id uuid primary key references users,
  kind text not null check (kind in ('student', 'senior')),
  valid_from timestamptz not null,
  valid_until timestamptz not null
);

create table trips (
  id uuid primary key,
  user_id uuid not null references users,
  device_id uuid,
  network_code network_code not null,
  validator_id text collate "C" not null,
  validator_label text not null,
  route_code text not null,
  status text not null check (status in ('paid', 'owed', 'refunded')),
  source text not null,
  basis text not null,
  ticket_id uuid references tickets,
  fare_idr integer not null,
  full_fare_idr integer not null,
  holder_fare_idr integer not null check (holder_fare_idr >= 0),
  companions integer not null,
  paid_companions integer not null check (paid_companions between 0 and companions),
  points_earned integer not null,
  transfer_until timestamptz,
  boarded_at timestamptz not null,
  check (fare_idr = holder_fare_idr + paid_companions * full_fare_idr)
);
create index on trips (user_id, boarded_at, id);
create index on trips using brin ((boarded_at at time zone 'UTC')) with (autosummarize = on);
create index trips_owed on trips (boarded_at, id) where status = 'owed';

create table trip_problems (
  id uuid primary key,
  trip_id uuid not null unique references trips,
  kind text not null,
  text text not null,
  status text not null check (status in ('open', 'answered', 'refunded')),
  reply text,
  answered_at timestamptz,
  created_at timestamptz not null
);
create index on trip_problems (status, id);
