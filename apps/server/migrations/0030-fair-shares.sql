-- Whose share of the budget the code counts against until it is used.
alter table sign_in_codes add column sender text;

-- One spelling for all the addresses that reach a mailbox. Addresses are stored in lower case.
create function mailbox_of(email text) returns text language plpgsql immutable strict parallel safe as $$
declare
  name text := split_part(split_part(email, '@', 1), '+', 1);
  host text := split_part(email, '@', 2);
begin
  return case
    when host in ('gmail.com', 'googlemail.com') then replace(name, '.', '') || '@gmail.com'
    when host in ('icloud.com', 'me.com', 'mac.com') then name || '@icloud.com'
    when host in ('proton.me', 'protonmail.com', 'pm.me') then translate(name, '._-', '') || '@proton.me'
    else name || '@' || host
  end;
end $$;
create index users_by_mailbox on users (mailbox_of(email));

alter table registrations add column cohort text collate "C";
alter table waiting_list
  add column cohort text collate "C",
  add column is_set_back boolean not null default false;
drop index waiting_in_line;
create index waiting_in_line on waiting_list (category_id, is_set_back, id) where status = 'waiting';

-- Who held a place and did not take it. `person` is 16 bits of a hash: enough to count a cohort's people, and
-- too few to name one, so the row can outlive their account.
create table wasted_places (
  category_id uuid not null references event_categories on delete cascade,
  cohort text collate "C" not null,
  person text collate "C" not null,
  was_offer boolean not null,
  primary key (category_id, cohort, person)
);
