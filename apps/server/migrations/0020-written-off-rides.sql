-- A ride that was owed when it was refunded gave no money back.
alter table trips add column written_off boolean not null default false;

update trips set written_off = true
where status = 'refunded' and fare_idr > 0
  and not exists (select from money_ledger where kind = 'fare_refund' and ref_id = trips.id);

update trip_problems set status = 'refunded'
where status = 'answered' and exists (select from trips where id = trip_id and status = 'refunded');
