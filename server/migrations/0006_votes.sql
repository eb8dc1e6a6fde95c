create type card_color as enum ('violet', 'rose', 'teal', 'orange', 'blue');

create table poll_questions (
    id integer primary key,
    emoji text not null,
    text_en text not null,
    text_ko text not null,
    color card_color not null,
    active boolean not null default true
);

-- A student's current round and the one poll that is open for a vote.
create table voters (
    user_id uuid primary key references users on delete cascade,
    -- Orders the questions. With one order for all voters, a target could attribute votes on
    -- neighboring questions to one voter.
    question_seed bigint not null,
    -- Every update replaces `poll_id` and requires its previous value, so of several concurrent
    -- requests only one takes effect.
    poll_id uuid not null default gen_random_uuid(),
    question_id integer not null references poll_questions,
    option_ids uuid[] not null default '{}',
    last_voted_poll_id uuid,
    round_number integer not null default 1,
    round_question_ids integer[] not null default '{}' check (cardinality(round_question_ids) <= 12),
    round_earned_coins integer not null default 0,
    round_locked_until timestamptz
) with (fillfactor = 80);

create type poll_candidate as (
    id uuid,
    nickname text,
    avatar_id uuid,
    gender gender,
    recent_vote_count integer
);

create table votes (
    id uuid primary key default gen_random_uuid(),
    question_id integer not null references poll_questions,
    voter_id uuid references users on delete set null,
    target_id uuid not null references users on delete cascade,
    school_id uuid not null,
    round_number integer not null,
    option_ids uuid[] not null,
    -- Hints come from this snapshot, so a later change to the voter's account changes no vote.
    voter_gender gender not null,
    voter_grade smallint,
    voter_class_no smallint,
    voter_nickname text,
    is_read boolean not null default false,
    class_hint_open boolean not null default false,
    letter_reveal_count integer not null default 0,
    visible_at timestamptz not null,
    constraint votes_unique_per_round unique (voter_id, round_number, question_id)
);

create index on votes (target_id, visible_at, id);
create index on votes (target_id, visible_at) where not is_read;

create function count_unread_votes(viewer_id uuid, viewed_at timestamptz)
returns bigint language plpgsql stable as $$
begin
    return (
        select count(*) from votes
        where target_id = viewer_id and visible_at <= viewed_at and not is_read
    );
end
$$;
