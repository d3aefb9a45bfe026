alter table users
  drop constraint users_role_check,
  add constraint users_role_check
    check (role in ('rider', 'staff', 'crew', 'gate', 'cashier', 'finance', 'organiser', 'admin')),
  -- What a gate checks. A gate without one lets nobody in.
  add column gate_attraction_id uuid references attractions on delete set null;
create index on users (gate_attraction_id) where gate_attraction_id is not null;

create table shifts (
  id uuid primary key,
  cashier_id uuid not null references users,
  status text not null check (status in ('open', 'closed', 'signed_off')),
  taken_idr bigint not null check (taken_idr >= 0),
  paid_out_idr bigint not null check (paid_out_idr >= 0),
  opened_at timestamptz not null,
  closed_at timestamptz check ((closed_at is null) = (status = 'open')),
  float_idr integer not null default 0 check (float_idr >= 0),
  counted_idr integer check (counted_idr >= 0),
  signed_off_by uuid references users,
  received_idr integer check (received_idr >= 0),
  note text
);
create unique index shifts_open on shifts (cashier_id) where status = 'open';
create index on shifts (cashier_id, id);
create index on shifts (status, id);

create table cash_movements (
  id bigint generated always as identity primary key,
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
  kind text not null check (kind in ('top_up', 'top_up_refund', 'claim', 'refund')),
  ref_id uuid not null,
  delta_idr integer not null check (delta_idr <> 0 and (delta_idr > 0) = (kind = 'top_up')),
  created_at timestamptz not null
);
-- Only a top-up can be handed back in parts.
create unique index on cash_movements (ref_id) where kind <> 'top_up_refund';
create index on cash_movements (shift_id);
create index on cash_movements (user_id, created_at);

create table payout_requests (
  id uuid primary key,
  user_id uuid not null references users,
  ref_id uuid not null,
  amount_idr integer not null check (amount_idr > 0),
  cause text not null check (cause in ('large', 'recent')),
  status text not null check (status in ('waiting', 'approved', 'declined', 'paid')),
  cashier_id uuid not null references users,
  decided_by uuid references users check ((decided_by is null) = (status = 'waiting')),
  created_at timestamptz not null
);
create unique index on payout_requests (ref_id, amount_idr) where status <> 'paid';
create index on payout_requests (status, id);
create index on payout_requests (cashier_id, id);
create index on payout_requests (user_id);

-- Each cashier's earlier cash becomes one shift with no count, which takes their id and none of their limit.
with earlier (cashier_id, user_id, kind, ref_id, delta_idr, created_at) as (
  select recorded_by, user_id, 'top_up', id, amount_idr, paid_at from payments where method = 'counter'
  union all
  select refunds.recorded_by, payments.user_id, 'top_up_refund', payment_id, -refunds.amount_idr, refunds.created_at
  from refunds join payments on payments.id = payment_id where refunds.recorded_by is not null
  union all
  select paid_by, user_id, 'claim', id, -amount_idr, paid_at from refund_claims where paid_at is not null
), made as (
  insert into shifts (id, cashier_id, status, taken_idr, paid_out_idr, opened_at, closed_at)
  select cashier_id, cashier_id, 'signed_off', sum(greatest(delta_idr, 0)), sum(greatest(-delta_idr, 0)),
    min(created_at), max(created_at)
  from earlier group by cashier_id
)
insert into cash_movements (shift_id, user_id, kind, ref_id, delta_idr, created_at) select * from earlier;
