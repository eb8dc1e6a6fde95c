-- These two indexes cover the view `students` and keep a school's rows on a few adjacent pages. A
-- query that names the school reads no page of `users`, however many schools there are.
create unique index students_by_school on users (school_id, id)
include (nickname, nickname_key, avatar_id, gender, grade, class_no, suggest_to_classmates)
where role = 'student' and status = 'verified' and nickname is not null;

create index students_by_class on users (school_id, grade, class_no)
where role = 'student' and status = 'verified' and nickname is not null;

drop index users_school_id_grade_class_no_idx;

-- At the default of 0.2, nearly every page would have a changed row before the next vacuum.
alter table users set (
    autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.01
);

-- The Asks of friends that `viewer_id` sees. Friends are always of one school, so here and in the next
-- function, the condition on a friend's `school_id` only selects `students_by_school`.
create or replace function find_visible_asks(viewer_id uuid)
returns table (
    id uuid, created_at timestamptz, text text, color card_color,
    owner_id uuid, owner_nickname text, owner_avatar_id uuid, own_answer_text text
) language sql stable as $$
    select recipient.ask_id, recipient.created_at, ask.*,
        (select text from answers where author_id = viewer_id and ask_id = recipient.ask_id)
    from ask_recipients as recipient,
        lateral (
            select text, color, owner_id, nickname, avatar_id
            from asks
            join students on students.school_id = asks.school_id and students.id = owner_id
            where asks.id = recipient.ask_id and not hidden
            -- The limit keeps this one index lookup per Ask.
            limit 1
        ) as ask
    where recipient.user_id = viewer_id
        and not exists (
            select from reported_items where reporter_id = viewer_id and target_id = recipient.ask_id
        )
$$;

-- The students whom `viewer_id` can see: those of the same school, without a block in either
-- direction. PostgreSQL inlines the function and computes `profile` after the caller's LIMIT.
create or replace function list_schoolmates(viewer_id uuid)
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
                    and school_id = (select school_id from users where id = viewer_id)
            )) from friendships where user_id = student.id)
        )::schoolmate_profile
    from students viewer
    join students student using (school_id)
    where viewer.id = viewer_id
        and student.id not in (select other_id from blocked_pairs where user_id = viewer_id)
$$;
