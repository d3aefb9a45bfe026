alter table routes
  -- Which of a feed's routes this is, so that a code that we made up for it stays its own.
  add column feed_key text,
  -- The import that added it was undone. The row stays for its trips and for scans still on their way.
  add column withdrawn boolean not null default false,
  add check (not (withdrawn and in_service));

alter table stops add column station_key text;

-- Each network's last import: the layout before it, and the names and fares that it left.
create table gtfs_imports (
  id uuid primary key,
  network_code network_code not null unique,
  imported_at timestamptz not null,
  layout_before json not null,
  layout_after json not null
);
