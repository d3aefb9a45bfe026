alter table users
  drop constraint users_role_check,
  add constraint users_role_check
    check (role in ('rider', 'staff', 'crew', 'gate', 'cashier', 'finance', 'organiser', 'admin')),
  -- What a gate checks. A gate without one lets nobody in.
  add column gate_attraction_id uuid references attractions on delete set null;
create index on users (gate_attraction_id) where gate_attraction_id is not null;
