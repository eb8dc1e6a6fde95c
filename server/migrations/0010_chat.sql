create table threads (
    id uuid primary key default gen_random_uuid(),
    first_member_id uuid not null references users on delete cascade,
    second_member_id uuid not null references users on delete cascade,
    last_sequence_number bigint not null default 0,
    last_message_at timestamptz,
    first_member_unread_count integer not null default 0,
    second_member_unread_count integer not null default 0,
    unique (first_member_id, second_member_id),
    check (first_member_id < second_member_id)
);

create index on threads (second_member_id);

create table messages (
    id uuid primary key default gen_random_uuid(),
    thread_id uuid not null references threads on delete cascade,
    sequence_number bigint not null,
    sender_id uuid not null,
    client_id uuid not null,
    text text,
    photo_id uuid,
    hidden boolean not null default false,
    created_at timestamptz not null,
    unique (thread_id, sequence_number),
    unique (sender_id, client_id),
    check ((text is null) <> (photo_id is null))
);

create function count_unread_messages(viewer_id uuid)
returns bigint language sql stable as $$
    select coalesce(sum(case when first_member_id = viewer_id
        then first_member_unread_count else second_member_unread_count end), 0)
    from threads where viewer_id in (first_member_id, second_member_id)
$$;
