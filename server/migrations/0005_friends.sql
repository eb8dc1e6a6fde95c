create type friend_request_state as enum ('pending', 'declined');

create table friend_requests (
    requester_id uuid not null references users on delete cascade,
    addressee_id uuid not null references users on delete cascade,
    state friend_request_state not null default 'pending',
    created_at timestamptz not null,
    primary key (requester_id, addressee_id),
    check (requester_id <> addressee_id)
);

create index on friend_requests (addressee_id, created_at);

-- A friendship is two rows, one in each direction.
create table friendships (
    user_id uuid not null references users on delete cascade,
    friend_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (user_id, friend_id),
    check (user_id <> friend_id)
);

create index on friendships (friend_id);

create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
);

create index on blocks (blocked_id, blocker_id);

-- Each block in both directions. Never join this to the author of an anonymous post, comment,
-- delivered answer or interest: what disappears after a block would identify the author.
create view blocked_pairs as
select blocker_id as user_id, blocked_id as other_id from blocks
union all
select blocked_id, blocker_id from blocks;

create function count_friend_requests(viewer_id uuid)
returns bigint language sql stable as $$
    select count(*) from friend_requests
    join students on students.id = requester_id
    where addressee_id = viewer_id and state = 'pending'
$$;
