alter table events add column time_zone text check (time_zone in ('WIB', 'WITA', 'WIT'));
update events set time_zone = case city when 'bali' then 'WITA' else 'WIB' end;
alter table events alter column time_zone set not null;

-- Free tickets that were waiting for refunds to close fall due a day before the first of them instead.
update event_tasks set due_at = least(due_at, first_day - interval '24 hours')
from events, date_trunc('day', least(pack_from, starts_at),
  case time_zone when 'WITA' then 'Etc/GMT-8' else 'Etc/GMT-7' end) as first_day
where events.id = event_id and event_tasks.kind = 'rides';

alter table registrations
  add column runner_name text,
  -- An official time as it was given, fraction included. It orders those who share a result_sec.
  add column exact_sec double precision,
  add constraint registrations_exact_sec check (exact_sec is null or ceil(exact_sec) is not distinct from result_sec);
update registrations set runner_name = display_name from users where users.id = user_id;

-- A name that an organiser corrected leaves the audit log with its runner's account.
create or replace function without_typed_words(input jsonb) returns jsonb language sql immutable
  return input - array['reason', 'reply', 'note', 'runnerName'];

-- A row stays until its runner's entry is confirmed. While it is 'paying', that entry holds the offered place.
alter table waiting_list
  drop constraint waiting_list_status_check,
  drop constraint waiting_list_check,
  add constraint waiting_list_status check (status in ('waiting', 'offered', 'paying')),
  add constraint waiting_list_offer check ((offer_until is null) = (status = 'waiting'));
