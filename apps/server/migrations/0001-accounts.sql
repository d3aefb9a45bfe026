create domain network_code as text check (value in ('bali_bus', 'jogja_bus'));

create table users (
  id uuid primary key,
  phone text unique,
  email text unique,
  password_hash text,
  role text not null default 'rider' check (role in ('rider', 'staff', 'organiser', 'admin')),
  disabled boolean not null default false,
  display_name text,
  avatar_url text,
  city text not null default 'other' check (city in ('bali', 'jogja', 'other')),
  points integer not null default 0 check (points >= 0),
  xp integer not null default 0 check (xp >= 0),
  created_at timestamptz not null
) with (fillfactor = 80);
create index users_operators on users (id) where role <> 'rider';

-- A phone outlives its sign-ins, so that a queued scan and a day ticket still belong to it afterwards.
create table devices (
  id uuid primary key,
  user_id uuid not null references users,
  install_id text not null,
  scan_key text not null,
  last_contact_at timestamptz not null,
  sign_in_id uuid unique,
  signed_in_with text not null check (signed_in_with in ('code', 'password')),
  signed_in_at timestamptz not null,
  refresh_count integer not null,
  refreshed_at timestamptz not null,
  unique (user_id, install_id)
) with (fillfactor = 80);

create table sign_in_codes (
  identifier text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table attempts (
  subject text primary key,
  count integer not null,
  resets_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null,
  key text collate "C" not null,
  fingerprint text not null,
  answer text not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table notifications (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  data jsonb not null,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, id);
create index notifications_unread on notifications (user_id, id) where read_at is null;

create table audit_log (
  id uuid primary key,
  operator_id uuid not null references users,
  action text not null,
  input jsonb not null,
  created_at timestamptz not null
);
create index on audit_log (operator_id, id);
