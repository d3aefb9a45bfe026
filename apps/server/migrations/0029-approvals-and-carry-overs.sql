-- Events that are already stored have promised their points and free rides, so they stand approved.
alter table events
  add column is_approved boolean not null default true,
  -- The most places that its organiser may offer, and runners that it may pay. Null is no limit.
  add column approved_places integer,
  add column unapproved_ride_dates jsonb not null default '[]';
alter table events alter column is_approved set default false;

alter table registrations add column why_no_points text;
update registrations set why_no_points = 'already_paid'
where status = 'finished' and points_earned = 0 and not is_result_new;
create index registrations_awaiting_points on registrations (event_id, id)
  where why_no_points = 'waiting' and status = 'finished';

-- Each event that has paid a person, and the time of the recorded run that earned it, if one did.
create table finish_earnings (
  user_id uuid not null references users,
  event_id uuid not null references events,
  started_at timestamptz,
  ended_at timestamptz,
  primary key (user_id, event_id)
);
insert into finish_earnings
  select entry.user_id, event_id, started_at, ended_at
  from registrations entry
  join users on users.id = entry.user_id and deleted_at is null
  join event_categories category using (event_id)
  left join lateral (
    select started_at, ended_at from (
      select runs.id, started_at, ended_at, race_sec, sum(distance_m) over (order by runs.id) as total_m
      from event_runs join runs on runs.id = run_id where registration_id = entry.id and standing = 'counted'
    ) counted
    where result_source = 'phone' and (race_sec is not null or total_m >= category.distance_m) order by id limit 1
  ) run on true
  where category.id = category_id and entry.points_earned > 0
  on conflict do nothing;

-- What a deleted account leaves for the next one with its phone number or e-mail. A limit has an end; a debt
-- lasts while its debtor's rides are owed.
create table carry_overs (
  id uuid not null,
  contact_hash text collate "C" not null,
  kind text not null,
  data jsonb not null,
  ends_at timestamptz,
  primary key (contact_hash, id)
);
create index on carry_overs (id);

-- These were earned by an earlier account, so they use up a day's limit but are in no ledger of this one.
alter table run_earnings add column is_carried_over boolean not null default false;
alter table pass_accounts add column earlier_free_rides jsonb;
