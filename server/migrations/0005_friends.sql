create type friend_request_state as enum ('pending', 'declined');

-- A declined request still looks pending to its requester. Its row outlives a cancellation, so that
-- sending it again never reaches the addressee.
create table friend_requests (
    requester_id uuid not null references users on delete cascade,
    addressee_id uuid not null references users on delete cascade,
    state friend_request_state not null default 'pending',
    is_cancelled boolean not null default false check (not is_cancelled or state = 'declined'),
    created_at timestamptz not null,
    primary key (requester_id, addressee_id),
    check (requester_id <> addressee_id)
);

create index on friend_requests (addressee_id, created_at, requester_id);
create index on friend_requests (requester_id, created_at, addressee_id);

-- A friendship is two rows, one in each direction.
create table friendships (
    user_id uuid not null references users on delete cascade,
    friend_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (user_id, friend_id),
    check (user_id <> friend_id)
);

create index on friendships (friend_id);

create table invites (
    user_id uuid primary key references users on delete cascade,
    code text not null unique
);

create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
);

create index on blocks (blocked_id, blocker_id);
create index on blocks (blocker_id, created_at, blocked_id);

-- Each block in both directions. Never join this to the author of an anonymous post, comment,
-- delivered answer or interest: what disappears after a block would identify the author.
create view blocked_pairs as
select blocker_id as user_id, blocked_id as other_id from blocks
union all
select blocked_id, blocker_id from blocks;

create function count_friend_requests(viewer_id uuid)
returns bigint language plpgsql stable as $$
begin
    return (
        select count(*) from friend_requests
        join students on students.id = requester_id
        where addressee_id = viewer_id and state = 'pending'
    );
end
$$;

create type relationship as enum ('none', 'request_sent', 'request_received', 'friend', 'self');

create function get_relationship(viewer_id uuid, student_id uuid)
returns relationship language plpgsql stable as $$
begin
    return case
        when student_id = viewer_id then 'self'
        when exists (select from friendships where user_id = viewer_id and friend_id = student_id)
            then 'friend'
        when exists (
            select from friend_requests
            where requester_id = viewer_id and addressee_id = student_id and not is_cancelled
        ) then 'request_sent'
        when exists (
            select from friend_requests
            where requester_id = student_id and addressee_id = viewer_id and state = 'pending'
        ) then 'request_received'
        else 'none'
    end::relationship;
end
$$;

create type schoolmate_profile as (
    id uuid,
    nickname text,
    nickname_key text,
    avatar_id uuid,
    relationship relationship,
    mutual_friend_count bigint
);

-- The students whom `viewer_id` can see: those of the same school, without a block in either
-- direction. PostgreSQL inlines the function and computes `profile` after the caller's LIMIT.
create function list_schoolmates(viewer_id uuid)
returns table (id uuid, nickname_key text, is_classmate boolean, profile schoolmate_profile)
language sql stable as $$
    select student.id, student.nickname_key,
        student.suggest_to_classmates
            and (student.grade, student.class_no) = (viewer.grade, viewer.class_no),
        (student.id, student.nickname, student.nickname_key, student.avatar_id,
            get_relationship(viewer_id, student.id),
            -- In a FILTER clause, the viewer's friends are hashed once for all rows.
            (select count(*) filter (where friend_id in (
                select friend_id from friendships
                join students on students.id = friend_id
                where user_id = viewer_id
            )) from friendships where user_id = student.id)
        )::schoolmate_profile
    from students viewer
    join students student using (school_id)
    where viewer.id = viewer_id
        and student.id not in (select other_id from blocked_pairs where user_id = viewer_id)
$$;

-- The 1-based position of `search_key` in `nickname_key`, or 0. In NFD, a Hangul syllable that is
-- still being typed is a prefix of the complete one.
create function find_match_position(nickname_key text, search_key text)
returns integer language sql immutable as $$
    select strpos(normalize(nickname_key, nfd), normalize(search_key, nfd))
$$;
