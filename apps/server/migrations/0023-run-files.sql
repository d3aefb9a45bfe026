alter table runs
  -- False for a treadmill run, whose fixes lie on a made-up line.
  add column has_route boolean not null default true,
  add column no_fix_sec integer not null default 0,
  -- Some stretch beats the world record, so it holds no personal best.
  add column is_too_fast boolean not null default false,
  -- Others' lists go by this, since a page's cursor gives its sort key away.
  add column start_quarter timestamptz not null
    generated always as (date_bin('15 minutes', started_at, timestamptz '2000-01-01 00:00Z')) stored;
create index runs_for_others on runs (user_id, start_quarter, id);

update runs set is_too_fast = true
where (best_efforts ->> '1k')::int < 130 or (best_efforts ->> '5k')::int < 750 or (best_efforts ->> '10k')::int < 1560
  or (best_efforts ->> 'half')::int < 3360 or (best_efforts ->> 'marathon')::int < 7080;

-- A recording that takes the place of its imported file starts to count.
create trigger badges_when_recorded after update of source on runs
  for each row when (new.source <> old.source) execute function note_for_badges('km_run');

-- The run as others get it while its ends are hidden, measured from the shown fixes alone.
-- The server fills these in where they are null. Until then, others get no route.
alter table run_tracks drop column cut_outline, add column cut_summary jsonb, add column cut_analysis jsonb;
create index run_tracks_to_cut on run_tracks (run_id) where cut_summary is null;
