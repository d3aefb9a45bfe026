-- Filters for what is rare, which would otherwise read a whole table or start list to find it.
create index on bookings (status, id) where status <> 'used';
-- Leaves out the statuses that a rush writes.
create index on registrations (event_id, status, id) where status in ('cancelled', 'dnf', 'dns', 'disqualified');

create index on blocks (blocker_id, id);

-- Deleting a draft must prove that nothing points at it.
create index on bookings (offer_id);
-- With the event in the key, the index by event serves, and a rush has no other to write.
alter table event_categories add unique (event_id, id);
alter table registrations
  drop constraint registrations_category_id_fkey,
  add foreign key (event_id, category_id) references event_categories (event_id, id);
