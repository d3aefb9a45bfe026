-- Nobody was asked about the followers they already have, so those wait too.
alter table follows add accepted boolean not null default false;

-- Counts of followers and comments leave these people out.
create index users_shut_out on users (id) where disabled and deleted_at is null;
