-- Every status but a hold's, so that a rush writes it once for each BIB. Holds are found by their payments.
drop index registrations_event_id_status_id_idx;
create index registrations_by_status on registrations (event_id, status, id) where status <> 'pending_payment';
create index registrations_by_bib_name on registrations
  using gin (to_tsvector('simple', regexp_replace(bib_name, '[[:punct:]]', ' ', 'g'))) with (fastupdate = off)
  where bib_name is not null and bib_number is not null;

-- A runner's totals come from the index alone, and each best is one step into its own.
drop index runs_user_id_started_at_id_idx;
create index runs_by_runner on runs (user_id, started_at, id) include (distance_m, moving_sec, elev_gain_m);
create index runs_longest on runs (user_id, distance_m desc, started_at);
create index runs_best_1k on runs (user_id, ((best_efforts ->> '1k')::int), started_at) where best_efforts ? '1k';
create index runs_best_5k on runs (user_id, ((best_efforts ->> '5k')::int), started_at) where best_efforts ? '5k';
create index runs_best_10k on runs (user_id, ((best_efforts ->> '10k')::int), started_at) where best_efforts ? '10k';
create index runs_best_half on runs (user_id, ((best_efforts ->> 'half')::int), started_at) where best_efforts ? 'half';
create index runs_best_marathon on runs (user_id, ((best_efforts ->> 'marathon')::int), started_at)
  where best_efforts ? 'marathon';

drop index run_syncs_user_id_platform_idx;
create index on run_syncs (user_id, platform, status);

-- A badge's holders are the sum of its rows, of which there are several only after writers have overlapped.
create table badge_tallies (
  id bigint generated always as identity primary key,
  badge_id uuid not null,
  holders integer not null
);
insert into badge_tallies (badge_id, holders) select badge_id, count(*) from user_badges group by 1;
