-- Its stock is the quota with the same id.
create table rewards (
  id uuid primary key references quotas,
  type text not null check (type in ('merch', 'voucher', 'experience')),
  name text not null,
  description text,
  instructions text,
  cover text collate "C" references media,
  cost_points integer not null check (cost_points > 0),
  published boolean not null default false,
  created_at timestamptz not null
);
create index rewards_on_offer on rewards (cost_points, id) where published;
create index on rewards (cover);

create table redemptions (
  id uuid primary key,
  user_id uuid not null references users,
  reward_id uuid not null references rewards,
  status text not null check (status in ('requested', 'issued', 'shipped', 'cancelled')),
  cost_points integer not null check (cost_points > 0),
  shipping_address text check (shipping_address is not null or status <> 'requested'),
  shipping_note text,
  cancel_reason text,
  created_at timestamptz not null,
  shipped_at timestamptz,
  cancelled_at timestamptz check ((cancelled_at is not null) = (status = 'cancelled'))
);
create index on redemptions (user_id, id);
create index on redemptions (reward_id, id);
create index on redemptions (status, id);

create table voucher_codes (
  id bigint generated always as identity primary key,
  reward_id uuid not null references rewards,
  code text collate "C" not null,
  redemption_id uuid unique references redemptions
);
create unique index voucher_codes_once on voucher_codes (upper(code));
create index voucher_codes_unused on voucher_codes (reward_id, id) where redemption_id is null;

create table badges (
  id uuid primary key,
  name text not null,
  icon text not null,
  measure text not null check (measure in ('rides', 'networks', 'km_run', 'events_finished', 'bookings')),
  threshold integer not null check (threshold > 0),
  published boolean not null default false,
  -- Set while it has yet to be offered to the users after this id.
  catch_up_after_id uuid
);

create table user_badges (
  user_id uuid not null references users,
  badge_id uuid not null references badges,
  earned_at timestamptz not null,
  primary key (user_id, badge_id)
);
create index on user_badges (badge_id);

-- Trips are followed by id, so that a scan writes nothing for badges.
create table badge_trip_cursor (
  is_only boolean primary key default true check (is_only),
  done_through_id uuid not null
);
insert into badge_trip_cursor (done_through_id)
values (coalesce((select id from trips order by id desc limit 1), '00000000-0000-0000-0000-000000000000'));

-- Whose other measures may have risen. The triggers only take note; the server decides.
create table badge_checks (
  id bigint generated always as identity primary key,
  user_id uuid not null,
  measure text not null
);

create function note_for_badges() returns trigger language plpgsql as $$
begin
  insert into badge_checks (user_id, measure) values (new.user_id, tg_argv[0]);
  return null;
end
$$;
create trigger badges after insert on runs
  for each row execute function note_for_badges('km_run');
create trigger badges after update of status on registrations
  for each row when (new.status = 'finished' and old.status <> 'finished')
  execute function note_for_badges('events_finished');
create trigger badges after update of status on bookings
  for each row when (new.status = 'used') execute function note_for_badges('bookings');
