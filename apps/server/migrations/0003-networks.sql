create table networks (
  code network_code primary key,
  name text not null,
  transfer_minutes integer check (transfer_minutes > 0),
  daily_cap_idr integer check (daily_cap_idr > 0),
  student_fare_idr integer check (student_fare_idr >= 0),
  senior_fare_idr integer check (senior_fare_idr >= 0),
  free_rides_earning_per_day integer not null default 20
);
insert into networks (code, name) values ('bali_bus', 'Trans Metro Dewata'), ('jogja_bus', 'Trans Jogja');

create table routes (
  id uuid primary key,
  network_code network_code not null,
  code text not null,
  name text not null,
  color text,
  in_service boolean not null default true,
  -- Riders expect 2A before 10.
  sort_key text collate "C" generated always as (coalesce(lpad(substring(code from '^\d+'), 20, '0'), '') || code) stored,
  unique (network_code, code)
);

create table stops (
  id uuid primary key,
  network_code network_code not null,
  -- Agency and stop_id: two feeds merged into one network may number their stops alike.
  feed_key text not null,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  unique (network_code, feed_key)
);

create table route_directions (
  route_id uuid not null references routes,
  direction integer not null,
  headsign text not null,
  shape jsonb,
  primary key (route_id, direction)
);

create table route_stops (
  route_id uuid not null,
  direction integer not null,
  position integer not null,
  stop_id uuid not null references stops,
  primary key (route_id, direction, position),
  foreign key (route_id, direction) references route_directions on delete cascade
);
create index on route_stops (stop_id);

create table fares (
  id uuid primary key,
  network_code network_code not null,
  route_code text,
  fare_idr integer check (fare_idr >= 0),
  starts_at timestamptz not null,
  check (route_code is not null or fare_idr is not null),
  foreign key (network_code, route_code) references routes (network_code, code)
);

create table validators (
  id text collate "C" primary key,
  network_code network_code not null,
  route_code text not null,
  label text not null,
  short_code text collate "C" not null unique,
  revoked_at timestamptz,
  foreign key (network_code, route_code) references routes (network_code, code)
);
create index on validators (network_code, route_code);
