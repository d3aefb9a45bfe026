create table attractions (
  id uuid primary key,
  name text not null,
  city text not null check (city in ('bali', 'jogja', 'other')),
  category text not null check (category in ('cultural', 'adventure_park', 'activity')),
  description text not null,
  lat double precision not null,
  lng double precision not null,
  hours text not null,
  -- Names of media; the first is the cover.
  photos text[] not null,
  scene text not null,
  closed_weekdays integer[] not null,
  last_entry text,
  has_sample_prices boolean not null,
  published boolean not null,
  created_at timestamptz not null
);
create index on attractions (name, id);

create table attraction_closures (
  attraction_id uuid not null references attractions on delete cascade,
  date date not null,
  -- False until that date's bookings have been cancelled.
  is_cleared boolean not null default false,
  primary key (attraction_id, date)
);
create index closures_to_clear on attraction_closures (date) where not is_cleared;

create table attraction_offers (
  id uuid primary key,
  attraction_id uuid not null references attractions on delete cascade,
  name text not null,
  price_idr integer check (price_idr > 0),
  price_points integer check (price_points > 0),
  daily_quota integer not null check (daily_quota >= 0),
  on_sale boolean not null,
  check (price_idr is not null or price_points is not null)
);
create index on attraction_offers (attraction_id);

-- An offer's places on one date, opened by its first booking.
create table offer_days (
  id uuid primary key references quotas,
  offer_id uuid not null references attraction_offers,
  visit_date date not null,
  unique (offer_id, visit_date)
);

create table bookings (
  id uuid primary key,
  user_id uuid not null references users,
  attraction_id uuid not null references attractions,
  offer_id uuid not null references attraction_offers,
  offer_name text not null,
  day_id uuid not null references offer_days,
  visit_date date not null,
  qty integer not null check (qty between 1 and 10),
  paid_with text not null check (paid_with in ('money', 'points')),
  -- In rupiah or in points, as paid_with says.
  total integer not null check (total > 0),
  payment_id uuid references payments check ((payment_id is not null) = (paid_with = 'money')),
  status text not null check (status in ('pending', 'confirmed', 'used', 'cancelled')),
  hold_until timestamptz check ((hold_until is not null) = (status = 'pending')),
  token text not null,
  refund_until timestamptz not null,
  is_refunded boolean not null check (not is_refunded or (status = 'cancelled' and confirmed_at is not null)),
  cancel_reason text check (cancel_reason in ('visitor', 'unpaid', 'operator', 'closed')),
  created_at timestamptz not null,
  confirmed_at timestamptz,
  used_at timestamptz check ((used_at is not null) = (status = 'used')),
  cancelled_at timestamptz check ((cancelled_at is not null) = (status = 'cancelled'))
);
create index on bookings (user_id, id);
create index on bookings (attraction_id, visit_date);
create index on bookings (visit_date);
