-- Who handed a cash refund back. Older ones name nobody.
alter table refunds add column recorded_by uuid references users;

create index on payments using brin ((paid_at at time zone 'UTC')) with (autosummarize = on);
