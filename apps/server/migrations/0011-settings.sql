alter table users
  add units text not null default 'km' check (units in ('km', 'mi')),
  add hide_run_ends boolean not null default true,
  add muted_kinds text[] not null default '{}',
  add suspended_at timestamptz check (suspended_at is null or disabled),
  add suspension_reason text check ((suspension_reason is null) = (suspended_at is null)),
  add deleted_at timestamptz;
create index users_suspended on users (id) where suspended_at is not null;

alter table devices add name text;
-- Or deleting a phone would read every ticket.
create index tickets_by_phone on tickets (device_id) where device_id is not null;

-- Money that has left a closed pass and waits at a counter. A suspended rider's is 0 until it is paid.
create table refund_claims (
  id uuid primary key,
  user_id uuid not null references users,
  cause text not null check (cause in ('deleted', 'suspended')),
  code_hash text collate "C" not null unique,
  amount_idr integer not null check (amount_idr >= 0),
  paid_at timestamptz check (paid_at is null or amount_idr > 0),
  paid_by uuid references users check ((paid_by is null) = (paid_at is null)),
  created_at timestamptz not null
);
create index on refund_claims (user_id);
create unique index refund_claims_open on refund_claims (user_id) where paid_at is null;
create index on refund_claims ((paid_at at time zone 'UTC')) where paid_at is not null;

-- Both stay append-only, with one exception: what an operator typed about a rider can be erased.
drop trigger append_only on money_ledger;
drop trigger append_only on audit_log;
create trigger append_only before delete or truncate on money_ledger
  for each statement execute function refuse_rewrite();
create trigger append_only before delete or truncate on audit_log
  for each statement execute function refuse_rewrite();

create function without_typed_words(input jsonb) returns jsonb language sql immutable
  return input - array['reason', 'reply', 'note'];

create trigger only_erasure before update on money_ledger for each row
  when (new.note is not null or to_jsonb(new) - 'note' <> to_jsonb(old) - 'note')
  execute function refuse_rewrite();
create trigger only_erasure before update on audit_log for each row
  when (new.input <> without_typed_words(old.input) or to_jsonb(new) - 'input' <> to_jsonb(old) - 'input')
  execute function refuse_rewrite();
create index audit_log_typed_about on audit_log (coalesce(input ->> 'userId', input ->> 'id'))
  where input <> without_typed_words(input);
