create type post_category as enum ('exam', 'event', 'general');

create table posts (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    author_id uuid references users on delete set null,
    client_id uuid not null,
    category post_category not null,
    title text not null,
    body text not null,
    photo_ids uuid[] not null default '{}' check (cardinality(photo_ids) <= 4),
    event_date date,
    anonymous boolean not null,
    hidden boolean not null default false,
    -- Erasing an account leaves this count as it is: a drop would show what that student liked.
    like_count integer not null default 0 check (like_count >= 0),
    -- The comments that are not hidden. It is the same for every viewer.
    comment_count integer not null default 0 check (comment_count >= 0),
    created_at timestamptz not null,
    edited_at timestamptz,
    unique (author_id, client_id),
    check (category <> 'general' or event_date is null)
);

create index on posts (school_id, created_at, id);
create index on posts (school_id, category, created_at, id);
create index on posts (author_id, created_at, id);
create index on posts (school_id, event_date, created_at, id) where event_date is not null;

create table post_likes (
    post_id uuid not null references posts on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (post_id, user_id)
);

create index on post_likes (user_id);

-- A row outlives its comments and its author, so a number never passes to another student.
create table comment_pseudonyms (
    post_id uuid not null references posts on delete cascade,
    number integer not null,
    author_id uuid references users on delete set null,
    primary key (post_id, number),
    unique (author_id, post_id)
);

create table comments (
    id uuid primary key default gen_random_uuid(),
    post_id uuid not null references posts on delete cascade,
    author_id uuid references users on delete set null,
    client_id uuid not null,
    text text not null,
    anonymous boolean not null,
    -- Both labels are stored when the comment is written, so erasing the author changes neither.
    has_author_label boolean not null default false,
    pseudonym_number integer,
    hidden boolean not null default false,
    created_at timestamptz not null,
    unique (author_id, post_id, client_id),
    check ((pseudonym_number is not null) = (anonymous and not has_author_label))
);

create index on comments (post_id, created_at, id);

-- This updates the post, so lock the post before deleting or hiding one of its comments.
create function update_comment_count()
returns trigger language plpgsql as $$
begin
    update posts
    set comment_count = comment_count + (new.hidden is false)::integer - (old.hidden is false)::integer
    where id = coalesce(new.post_id, old.post_id);
    return null;
end
$$;

create trigger update_comment_count after insert or delete or update of hidden on comments
for each row execute function update_comment_count();

-- The `author_*` fields of these two types are null for an anonymous item.
create type visible_post as (
    id uuid,
    category post_category,
    title text,
    body text,
    photo_ids uuid[],
    event_date date,
    hidden boolean,
    is_removed boolean,
    like_count integer,
    comment_count integer,
    created_at timestamptz,
    edited_at timestamptz,
    is_liked boolean,
    is_author boolean,
    author_id uuid,
    author_nickname text,
    author_avatar_id uuid
);

create type visible_comment as (
    id uuid,
    post_id uuid,
    text text,
    has_author_label boolean,
    pseudonym_number integer,
    hidden boolean,
    is_removed boolean,
    created_at timestamptz,
    is_author boolean,
    author_id uuid,
    author_nickname text,
    author_avatar_id uuid
);

-- `report_cases` and `reported_items` are created by a later migration.
set check_function_bodies = off;

-- A hidden item without an open case is hidden by a moderator's decision.
create function has_open_case(item_id uuid)
returns boolean language sql stable as $$
    select exists (select from report_cases where target_id = item_id and state = 'open')
$$;

-- The visibility rules of a post or comment. Returns no row if the viewer may not see the item, a row
-- of nulls for an anonymous item, and the author's profile for a named one. For an anonymous item it
-- reads nothing about the author, so no block or account change can affect the result.
create function find_board_byline(
    viewer_id uuid, item_id uuid, item_school_id uuid, item_author_id uuid,
    is_anonymous boolean, is_hidden boolean
) returns table (id uuid, nickname text, avatar_id uuid) language sql stable as $$
    select * from (
        select null::uuid, null::text, null::uuid where is_anonymous
        union all
        select id, nickname, avatar_id from students
        where not is_anonymous and id = item_author_id and school_id = item_school_id
            and id not in (select other_id from blocked_pairs where user_id = viewer_id)
        -- The limit keeps this one index lookup per item.
        limit 1
    ) as byline
    where item_id not in (select target_id from reported_items where reporter_id = viewer_id)
        and (
            not is_hidden
            or item_author_id = viewer_id
            or exists (select from moderators where moderators.id = viewer_id)
        )
$$;

-- PostgreSQL inlines this function and the next, so a caller's conditions use the indexes.
create function find_visible_posts(viewer_id uuid)
returns setof visible_post language sql stable as $$
    select posts.id, category, title, body, photo_ids, event_date, hidden,
        hidden and not has_open_case(posts.id),
        like_count, comment_count, created_at, edited_at,
        -- With `exists`, the planner would hash every like of the viewer.
        like_count > 0
            and (select true from post_likes where post_id = posts.id and user_id = viewer_id) is true,
        author_id is not null and author_id = viewer_id,
        byline.*
    from posts,
        find_board_byline(viewer_id, posts.id, school_id, author_id, anonymous, hidden) as byline
    where school_id = (select school_id from users where id = viewer_id and status = 'verified')
$$;

create function find_visible_comments(viewer_id uuid)
returns setof visible_comment language sql stable as $$
    select comments.id, post_id, text, has_author_label, pseudonym_number, hidden,
        hidden and not has_open_case(comments.id),
        comments.created_at,
        author_id is not null and author_id = viewer_id,
        byline.*
    from comments, users as viewer,
        find_board_byline(viewer_id, comments.id, school_id, author_id, anonymous, hidden) as byline
    where viewer.id = viewer_id
        and (select true from find_visible_posts(viewer_id) as post where post.id = post_id)
$$;
