create type notification_kind as enum
    ('vote', 'ask', 'answer', 'comment', 'interest', 'friend_request', 'friend_accepted',
     'verification_approved', 'verification_rejected', 'report_removed', 'report_kept');

create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind notification_kind not null,
    -- By `kind`: the vote, Ask, answer, comment or interest, or the other student of a friend
    -- request. Never the author of an anonymous item.
    subject_id uuid,
    is_read boolean not null default false,
    is_published boolean not null default false,
    visible_at timestamptz not null
);

create index on notifications (user_id, visible_at, id);
create index on notifications (visible_at) where not is_published;

create function count_unread_notifications(viewer_id uuid, viewed_at timestamptz)
returns bigint language sql stable as $$
    select count(*) from notifications
    where user_id = viewer_id and visible_at <= viewed_at and not is_read
$$;
