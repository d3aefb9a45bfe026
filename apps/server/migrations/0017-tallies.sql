-- People's followers are counted as badges' holders are.
alter table badge_tallies rename to tallies;
alter table tallies rename badge_id to subject_id;
alter table tallies rename holders to count;
insert into tallies (subject_id, count) select followee_id, count(*) from follows group by 1;
create index on tallies (subject_id);
