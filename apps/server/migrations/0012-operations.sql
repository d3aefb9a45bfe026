-- Whether this database holds a demo or real money. The first server to open it says, and it never changes.
create table installation (
  is_only_row boolean primary key default true check (is_only_row),
  mode text not null check (mode in ('demo', 'production'))
);
insert into installation (mode) select 'demo' where exists (select from users);

-- Checkouts at which the gateway may yet take money that we have not heard of.
create table open_checkouts (
  payment_id uuid primary key references payments,
  language text not null,
  page_url text,
  ask_at timestamptz not null
);
create index on open_checkouts (ask_at);

create table second_factors (
  user_id uuid primary key references users,
  -- The authenticator's key follows from this and the token secret, so a backup does not give it away.
  seed text not null,
  -- The time step of the last code accepted. Null until the first one proves the set-up.
  last_step integer
);
