create type user_role as enum ('student', 'moderator');
create type gender as enum ('m', 'f', 'x');

-- Suspension is a row in `suspensions` and no value of this type, so a query that filters on
-- `status` cannot show other students who is suspended.
create type user_status as enum ('unverified', 'pending', 'verified', 'rejected', 'deleting');

-- Free space in each page lets a change of balance skip the indexes.
create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    role user_role not null default 'student',
    status user_status not null default 'unverified',
    rules_accepted_at timestamptz,
    requires_photo_verification boolean not null default false,
    school_id uuid references schools,
    grade smallint check (grade between 1 and 6),
    class_no smallint check (class_no between 1 and 20),
    nickname text,
    -- `nickname` after NFKC normalization and case folding.
    nickname_key text,
    gender gender,
    avatar_id uuid,
    suggest_to_classmates boolean not null default false,
    accepts_interest boolean not null default true,
    coins integer not null default 0 check (coins >= 0),
    prime_coins integer not null default 0 check (prime_coins >= 0),
    prime_until timestamptz,
    created_at timestamptz not null,
    constraint users_nickname_unique unique (school_id, nickname_key),
    check (status <> 'verified' or school_id is not null),
    check (status <> 'verified' or role <> 'student' or (grade, class_no) is not null),
    check (nickname is null or (nickname_key, gender) is not null)
) with (fillfactor = 90);

create index on users (school_id, grade, class_no);
create index on users (school_id) where role = 'moderator';

create view moderators as
select id, school_id from users where role = 'moderator' and status = 'verified';

-- The accounts that other students can see.
create view students as
select id, school_id, grade, class_no, nickname, nickname_key, gender, avatar_id,
    suggest_to_classmates, accepts_interest
from users
where role = 'student' and status = 'verified' and nickname is not null;

-- The grade to store with a new anonymous item: null while fewer than 3 students share it.
-- PL/pgSQL keeps the plan, which an SQL function would rebuild for every vote.
create function snapshot_grade_hint(author_school_id uuid, author_grade smallint)
returns smallint language plpgsql stable as $$
begin
    return (
        select author_grade from students
        where school_id = author_school_id and grade = author_grade
        -- Without an order that the index provides, the limit makes the planner scan the table.
        order by class_no
        offset 2 limit 1
    );
end
$$;

create table email_codes (
    email text primary key,
    code_hash bytea not null,
    attempt_count integer not null default 0,
    created_at timestamptz not null
);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    -- The generation of the newest refresh token.
    generation integer not null default 0,
    expires_at timestamptz not null
);

create index on sessions (user_id);
create index on sessions (expires_at);

create table rate_limits (
    -- A keyed hash, so that the table holds no email address, IP address or user ID.
    key_hash bytea primary key,
    request_count integer not null,
    window_ends_at timestamptz not null
);

create type currency as enum ('coin', 'prime');
create type coin_reason as enum
    ('vote', 'hint', 'guess', 'ask_hint', 'interest', 'weekly_grant', 'refund');

create table coin_transactions (
    id uuid not null default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    amount integer not null,
    currency currency not null,
    reason coin_reason not null,
    reference_id uuid,
    created_at timestamptz not null,
    primary key (user_id, created_at, id)
);
