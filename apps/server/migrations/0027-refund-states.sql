-- A refund with no payment is the part of a withdrawn balance that did not come by checkout.
alter table refunds
  alter column payment_id drop not null,
  add column user_id uuid references users,
  add column status text not null default 'sending' check (status in ('sending', 'returned', 'owed', 'paid_out')),
  -- Finance has asked that the gateway is not sent it again.
  add column is_stopped boolean not null default false,
  add column owed_at timestamptz,
  add column way text check (way in ('pass', 'counter', 'account')),
  add column code_hash text collate "C",
  add column account jsonb,
  -- Set while the bank may be paying it, so that its way cannot change.
  add column batch_id uuid,
  add column reference text,
  add column settled_at timestamptz;

update refunds set
  user_id = payments.user_id,
  status = case when sent_at is null then 'sending' when method = 'counter' then 'paid_out' else 'returned' end,
  way = case when method = 'counter' then 'counter' end,
  settled_at = sent_at
from payments where payments.id = payment_id;

alter table refunds
  alter column user_id set not null,
  add check ((settled_at is not null) = (status in ('returned', 'paid_out')));

drop index refunds_unsent;
create index refunds_open on refunds (user_id) where settled_at is null;
create index on refunds (user_id, id);
create unique index on refunds (code_hash) where code_hash is not null;
create index on refunds (batch_id) where batch_id is not null;
create index refunds_by_owed_at on refunds ((owed_at at time zone 'UTC')) where owed_at is not null;
create index refunds_paid_out on refunds ((settled_at at time zone 'UTC')) where status = 'paid_out';
