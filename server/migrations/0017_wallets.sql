-- Every vote changes a balance. Outside `users`, it leaves the pages of that table all-visible, which
-- index-only scans require.
create table wallets (
    user_id uuid primary key references users on delete cascade,
    coins integer not null default 0 check (coins >= 0),
    prime_coins integer not null default 0 check (prime_coins >= 0)
) with (fillfactor = 80);

-- Without this lock, a balance could change between the copy and the removal of its column.
lock table users;
insert into wallets select id, coins, prime_coins from users;
alter table users drop column coins, drop column prime_coins;

create function create_wallet()
returns trigger language plpgsql as $$
begin
    insert into wallets (user_id) values (new.id);
    return null;
end
$$;

create trigger create_wallet after insert on users
for each row execute function create_wallet();
