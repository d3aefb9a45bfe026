-- Rows that a sweep could not handle. An empty key stands for the whole sweep.
create table sweep_failures (
  id uuid primary key,
  sweep text not null,
  row_key text not null,
  subject jsonb not null,
  attempts integer not null,
  last_error text not null,
  first_failed_at timestamptz not null,
  retry_at timestamptz not null,
  unique (sweep, row_key)
);

-- How a migration adds a job. The queue's own tables are pg-boss's, so a starting server moves these there.
create table jobs_to_enqueue (
  queue text not null,
  id uuid not null,
  data jsonb not null,
  priority integer not null default 0,
  due_at timestamptz not null
);

insert into jobs_to_enqueue (queue, id, data, priority, due_at)
select 'refunds', id, jsonb_build_object('paymentId', payment_id), -1, created_at
from refunds where sent_at is null;
alter table refunds drop column next_try_at;
create index refunds_unsent on refunds (created_at) where sent_at is null;

insert into jobs_to_enqueue (queue, id, data, priority, due_at)
select 'checkouts', id, jsonb_build_object('paymentId', id), case status when 'pending' then 0 else -1 end, ask_at
from open_checkouts join payments on id = payment_id;
alter table open_checkouts drop column ask_at;

-- Set while the gateway has yet to say whether the payment was made in time. It does not expire before then.
alter table payments add column grace_until timestamptz;
update payments set grace_until = expires_at + interval '5 minutes'
where status = 'pending' and id in (select payment_id from open_checkouts);

insert into jobs_to_enqueue (queue, id, data, due_at)
select 'run-syncs', gen_random_uuid(), jsonb_build_object('runId', run_id, 'platform', platform), next_try_at
from run_syncs where status = 'pending';
alter table run_syncs drop column tries, drop column next_try_at;

insert into jobs_to_enqueue (queue, id, data, due_at)
select 'event-tasks', id, jsonb_build_object('eventId', event_id, 'kind', kind), due_at from event_tasks;
