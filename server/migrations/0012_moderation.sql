-- One row per distinct version of the item that a reporter saw.
create table report_snapshots (
    id uuid primary key default gen_random_uuid(),
    case_id uuid not null references report_cases,
    author_id uuid references users on delete set null,
    -- Null for an anonymous item.
    author_nickname text,
    title text,
    text text,
    -- The title of a comment's post, or the text of an answer's Ask.
    parent_text text,
    photo_ids uuid[] not null default '{}',
    created_at timestamptz not null
);

create index on report_snapshots (case_id);
create index on report_snapshots (author_id);
create index on report_snapshots (created_at);
create index on report_snapshots using gin (photo_ids) with (fastupdate = off);

-- An upload in a snapshot stays stored and downloadable after its item discards it.
create function is_upload_in_snapshot(upload_id uuid)
returns boolean language sql stable
return exists (select from report_snapshots where photo_ids @> array[upload_id]);

create type item_visibility as enum ('visible', 'hidden', 'deleted');

-- These two types are all that a moderator receives about a case. Neither holds a user ID.
create type snapshot_content as (
    author_nickname text,
    title text,
    text text,
    parent_text text,
    photo_ids uuid[]
);

create type case_details as (
    id uuid,
    target_type report_target_type,
    is_anonymous boolean,
    is_urgent boolean,
    created_at timestamptz,
    report_count bigint,
    reasons report_reason[],
    visibility item_visibility,
    snapshots snapshot_content[]
);

create function get_case_details(requested_case_id uuid)
returns case_details language sql stable as $$
    select id, target_type, is_anonymous, is_urgent, created_at,
        (select count(*) from reports where case_id = requested_case_id),
        array(
            select reason from reports where case_id = requested_case_id
            group by reason order by count(*) desc, reason
        ),
        case (
            case target_type
                when 'post' then (select hidden from posts where id = target_id)
                when 'comment' then (select hidden from comments where id = target_id)
                when 'ask' then (select hidden from asks where id = target_id)
                when 'answer' then (select hidden from answers where id = target_id)
                when 'message' then (select hidden from messages where id = target_id)
                when 'user' then false
            end
        ) when true then 'hidden' when false then 'visible' else 'deleted' end::item_visibility,
        array(
            select (author_nickname, title, text, parent_text, photo_ids)::snapshot_content
            from report_snapshots where case_id = requested_case_id
            order by created_at, id
        )
    from report_cases where id = requested_case_id
$$;

create table suspensions (
    id uuid primary key default gen_random_uuid(),
    case_id uuid unique references report_cases,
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

create type moderation_action_kind as enum
    ('hide', 'dismiss', 'suspend', 'require_photo', 'lift', 'approve', 'reject');

-- The history. Moderators see a suspension through this table and never through `suspensions`,
-- whose rows for one student would all disappear when that account is erased.
create table moderation_actions (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    moderator_id uuid references users on delete set null,
    kind moderation_action_kind not null,
    case_id uuid references report_cases,
    verification_id uuid references verifications on delete set null,
    reason text,
    -- For `suspend`; null means until lifted.
    suspension_ends_at timestamptz,
    created_at timestamptz not null,
    constraint moderation_actions_once_per_case unique (case_id, kind)
);

create index on moderation_actions (school_id, created_at, id);
create index on moderation_actions (school_id, created_at, id) where kind = 'suspend';
create index on moderation_actions (moderator_id);
create index on moderation_actions (verification_id);
