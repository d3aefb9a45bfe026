alter table attractions add time_zone text check (time_zone in ('WIB', 'WITA', 'WIT'));
update attractions set time_zone = case city when 'bali' then 'WITA' else 'WIB' end;
alter table attractions alter time_zone set not null;
