-- A handle never changes, so a seat can carry it, and a page of members is read in order from an index.
alter table room_members add column handle text;
update room_members set handle = users.handle from users where users.id = user_id;
drop index room_members_room_id_status_user_id_idx;
create index on room_members (room_id, status, handle);

create function name_seat () returns trigger language plpgsql as $$
begin
  new.handle := (select handle from users where id = new.user_id);
  return new;
end $$;
create trigger named before insert on room_members for each row execute function name_seat();

-- A room's seats are tallied by their status.
insert into tallies select room_id, status, count(*) from room_members group by 1, 2;

-- One ordered statement for each change, so that two changes never lock a room's tallies crosswise.
create function tally_seats () returns trigger language plpgsql as $$
begin
  execute format('
    insert into tallies select room_id, status, sum(step) from (%s) changes (room_id, status, step) group by 1, 2 order by 1, 2
    on conflict (target_id, counted) do update set total = tallies.total + excluded.total', tg_argv[0]);
  return null;
end $$;

create trigger added after insert on room_members referencing new table as taken
  execute function tally_seats('select room_id, status, 1 from taken');
create trigger removed after delete on room_members referencing old table as freed
  execute function tally_seats('select room_id, status, -1 from freed');
create trigger moved after update on room_members referencing old table as freed new table as taken
  execute function tally_seats('select room_id, status, 1 from taken union all select room_id, status, -1 from freed');

create extension if not exists pg_trgm;
create index on rooms using gin (lower(name) gin_trgm_ops, lower(description) gin_trgm_ops) where visibility = 'public';
