-- The polls of a round are drawn together, so a vote opens the next one without a draw. Each upcoming
-- poll has one question and four options. Without upcoming options, the next read draws them.
alter table voters
    add column upcoming_question_ids integer[] not null default '{}',
    add column upcoming_option_ids uuid[] not null default '{}';

-- The next poll is then drawn again, with the new friend among the candidates. The open poll does
-- not change, so `poll_id` stays.
create function discard_upcoming_options()
returns trigger language plpgsql as $$
begin
    update voters set upcoming_option_ids = '{}' where user_id = new.user_id;
    return null;
end
$$;

create trigger discard_upcoming_options after insert on friendships
for each row execute function discard_upcoming_options();

drop type poll_candidate;
create type poll_option as (id uuid, nickname text, avatar_id uuid);

-- Those of `option_ids` who are still friends of the voter, in order. PostgreSQL inlines it.
create function list_poll_options(voter_id uuid, voter_school_id uuid, option_ids uuid[])
returns setof poll_option language sql stable as $$
    select friend.*
    from unnest(option_ids) with ordinality as options (option_id, option_index),
        lateral (
            select id, nickname, avatar_id from students
            join friendships on friend_id = id
            where school_id = voter_school_id and id = option_id and user_id = voter_id
            -- The limit keeps this one index lookup per table and option.
            limit 1
        ) as friend
    order by option_index
$$;

-- These foreign keys make every vote lock two of the few question rows. A question is deactivated and
-- never deleted, which the trigger enforces.
alter table voters drop constraint voters_question_id_fkey;
alter table votes drop constraint votes_question_id_fkey;

create function refuse_question_removal()
returns trigger language plpgsql as $$
begin
    raise 'votes refer to poll_questions.id: set active to false and restart the server instead';
end
$$;

create trigger refuse_question_removal before delete or truncate or update of id on poll_questions
execute function refuse_question_removal();
