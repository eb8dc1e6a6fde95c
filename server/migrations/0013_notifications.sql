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
create index on notifications (user_id, visible_at) where not is_read;
create index on notifications (visible_at, user_id, id) where not is_published;
create index on notifications (visible_at) where is_published;

create type notification_content as (
    -- The vote, Ask or post that the notification opens.
    item_id uuid,
    -- The text of that Ask or the title of that post. Never the text of an answer or a comment.
    item_text text,
    color card_color,
    question_id integer,
    -- These three fields are null for an anonymous subject.
    actor_id uuid,
    actor_nickname text,
    actor_avatar_id uuid
);

-- The visibility rule of the list, the count and the event: returns no row unless the recipient can
-- see the subject. It reads no author of an anonymous item, so no block or account change affects it.
-- PL/pgSQL plans only the branch that runs, and keeps that plan.
create function find_notification_content(notification notifications, viewed_at timestamptz)
returns setof notification_content language plpgsql stable rows 1 as $$
declare
    recipient_id constant uuid := notification.user_id;
    content notification_content;
begin
    if notification.visible_at > viewed_at then
        return;
    end if;
    if notification.kind in ('verification_approved', 'verification_rejected') then
        return next content;
        return;
    end if;
    if not exists (select from students where id = recipient_id) then
        return;
    end if;

    case notification.kind
        when 'vote' then
            select id, question_id into content.item_id, content.question_id
            from votes where id = notification.subject_id;
        when 'ask' then
            select id, text, color, null, owner_id, owner_nickname, owner_avatar_id into content
            from find_visible_asks(recipient_id) where id = notification.subject_id;
        when 'answer' then
            select asks.id, asks.text, color into content.item_id, content.item_text, content.color
            from find_visible_answers(recipient_id, viewed_at) as answer
            join asks on asks.id = ask_id
            where answer.id = notification.subject_id;
        when 'comment' then
            select post_id, (select title from posts where id = post_id), null, null,
                author_id, author_nickname, author_avatar_id into content
            from find_visible_comments(recipient_id) where id = notification.subject_id;
        when 'interest' then
            perform from interests where id = notification.subject_id;
        when 'friend_request', 'friend_accepted' then
            select id, (profile).nickname, (profile).avatar_id
            into content.actor_id, content.actor_nickname, content.actor_avatar_id
            from list_schoolmates(recipient_id) where id = notification.subject_id;
        when 'report_removed', 'report_kept' then
            found := true;
    end case;

    if found then
        return next content;
    end if;
end
$$;

-- Stops at 100, which a badge shows as "99+".
create function count_unread_notifications(viewer_id uuid, viewed_at timestamptz)
returns bigint language plpgsql stable as $$
begin
    return (
        select count(*) from (
            select from notifications, find_notification_content(notifications, viewed_at)
            where user_id = viewer_id and not is_read
            order by visible_at desc
            limit 100
        ) as unread
    );
end
$$;
