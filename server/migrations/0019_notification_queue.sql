-- The notifications whose socket event is not sent yet. A flag in `notifications` would rewrite every
-- index entry of a row when it is published.
create table notification_queue (
    visible_at timestamptz not null,
    user_id uuid not null,
    notification_id uuid not null,
    kind notification_kind not null,
    primary key (visible_at, user_id, notification_id)
);

create function enqueue_notifications()
returns trigger language plpgsql as $$
begin
    insert into notification_queue select visible_at, user_id, id, kind from inserted;
    return null;
end
$$;

create trigger enqueue_notifications after insert on notifications
referencing new table as inserted
for each statement execute function enqueue_notifications();

-- A vote is its own notification, with the same ID. Reading the vote also reads the notification.
alter table votes add column is_notification_read boolean not null default false;

update votes set is_notification_read = true
where not is_read and id in (select subject_id from notifications where kind = 'vote' and is_read);

insert into notification_queue
select visible_at, user_id, case kind when 'vote' then subject_id else id end, kind
from notifications where not is_published;

delete from notifications where kind = 'vote';

-- Every read names the recipient, so `id` needs no index of its own, which would cost an Ask one more
-- page per friend.
alter table notifications
    drop column is_published,
    drop constraint notifications_pkey,
    add primary key (user_id, visible_at, id),
    add check (kind <> 'vote');

drop index notifications_user_id_visible_at_id_idx, notifications_subject_id_idx;
create index on notifications (visible_at);
create index on notifications (subject_id);

-- A notification that became visible before this time has expired.
create function get_notification_cutoff(viewed_at timestamptz)
returns timestamptz language sql stable
return viewed_at - 30 * interval '24 hours';

-- The unexpired notifications of `recipient_id`, those of votes included. PostgreSQL inlines it.
create function list_notifications(recipient_id uuid, viewed_at timestamptz)
returns setof notifications language sql stable as $$
    select * from (
        select id, user_id, kind, subject_id, is_read, visible_at from notifications
        union all
        select id, target_id, 'vote'::notification_kind, id, is_read or is_notification_read, visible_at
        from votes
    ) as notification
    where user_id = recipient_id and visible_at >= get_notification_cutoff(viewed_at)
$$;

-- Stops at 100, which a badge shows as "99+".
create or replace function count_unread_notifications(viewer_id uuid, viewed_at timestamptz)
returns bigint language plpgsql stable as $$
begin
    return (
        select count(*) from (
            select from list_notifications(viewer_id, viewed_at) as notification,
                find_notification_content(notification, viewed_at)
            where not is_read
            order by visible_at desc
            limit 100
        ) as unread
    );
end
$$;
