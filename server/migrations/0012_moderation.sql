create type report_target_type as enum ('post', 'comment', 'ask', 'answer', 'message', 'user');
create type report_reason as enum
    ('about_me', 'bullying', 'sexual', 'threat', 'self_harm', 'personal_information', 'spam',
     'not_a_student', 'other');
create type report_state as enum ('open', 'actioned', 'dismissed');

create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    target_type report_target_type not null,
    target_id uuid not null,
    reason report_reason not null,
    state report_state not null default 'open',
    created_at timestamptz not null,
    unique (reporter_id, target_id)
);

-- The items that each reporter no longer sees.
create view reported_items as
select reporter_id, target_id from reports where state <> 'dismissed';

create table suspensions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    reason text not null,
    -- Null means until lifted.
    ends_at timestamptz,
    lifted_at timestamptz,
    created_at timestamptz not null
);

create index on suspensions (user_id);

create function find_active_suspensions(suspended_user_id uuid, checked_at timestamptz)
returns setof suspensions language sql stable as $$
    select * from suspensions
    where user_id = suspended_user_id
        and lifted_at is null
        and (ends_at is null or ends_at > checked_at)
$$;
