create type card_color as enum ('violet', 'rose', 'teal', 'orange', 'blue');

create table poll_questions (
    id integer primary key,
    emoji text not null,
    text_en text not null,
    text_ko text not null,
    color card_color not null,
    active boolean not null default true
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

create function count_unread_votes(viewer_id uuid, viewed_at timestamptz)
returns bigint language sql stable as $$
    select count(*) from votes where target_id = viewer_id and visible_at <= viewed_at and not is_read
$$;
