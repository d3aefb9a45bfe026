create table pass_accounts (
  user_id uuid not null references users,
  network_code network_code not null,
  balance_idr integer not null default 0 check (balance_idr >= 0),
  owed_idr integer not null default 0 check (owed_idr >= 0),
  updated_at timestamptz not null,
  primary key (user_id, network_code)
) with (fillfactor = 80);

create table money_ledger (
  id bigint generated always as identity,
  user_id uuid not null,
  network_code network_code not null,
  kind text not null,
  delta_idr integer not null check (delta_idr <> 0),
  balance_after_idr integer not null check (balance_after_idr >= 0),
  ref_id uuid not null,
  note text,
  occurred_at timestamptz not null,
  created_at timestamptz not null,
  primary key (user_id, network_code, created_at, id),
  foreign key (user_id, network_code) references pass_accounts
);
create index on money_ledger using brin ((created_at at time zone 'UTC')) with (autosummarize = on);

create table points_ledger (
  id bigint generated always as identity,
  user_id uuid not null references users,
  delta integer not null,
  xp_delta integer not null,
  balance_after integer not null check (balance_after >= 0),
  reason text not null,
  ref_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

create function refuse_rewrite() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end
$$;
create trigger append_only before update or delete or truncate on money_ledger
  for each statement execute function refuse_rewrite();
create trigger append_only before update or delete or truncate on points_ledger
  for each statement execute function refuse_rewrite();
create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_rewrite();

create table payments (
  id uuid primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('topup', 'ticket', 'attraction', 'event')),
  description text not null,
  ref_id uuid,
  network_code network_code,
  terms jsonb,
  amount_idr integer not null check (amount_idr > 0),
  refunded_idr integer not null default 0 check (refunded_idr between 0 and amount_idr),
  method text not null check (method in ('checkout', 'counter')),
  recorded_by uuid references users check ((recorded_by is not null) = (method = 'counter')),
  provider_ref text collate "C" not null unique,
  status text not null check (status in ('pending', 'paid', 'failed', 'refunded')),
  -- Stays set when money arrives late and is refunded: such a payment bought nothing.
  failure text check (failure in ('declined', 'expired', 'abandoned')),
  expires_at timestamptz not null,
  paid_at timestamptz,
  created_at timestamptz not null
);
create index on payments (user_id, id);
create index payments_pending on payments (expires_at) where status = 'pending';
create index payments_pending_by_user on payments (user_id) where status = 'pending';
create index payments_for_tickets on payments ((paid_at at time zone 'UTC')) where purpose = 'ticket';

-- Also the outbox: a refund is written with its cause, and sent to the provider afterwards.
create table refunds (
  id uuid primary key,
  payment_id uuid not null references payments,
  amount_idr integer not null check (amount_idr > 0),
  reason text not null,
  next_try_at timestamptz not null,
  sent_at timestamptz,
  created_at timestamptz not null
);
create index on refunds (payment_id);
create index on refunds ((created_at at time zone 'UTC'));
create index refunds_unsent on refunds (next_try_at) where sent_at is null;
