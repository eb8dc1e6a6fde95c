create type ask_audience as enum ('all', 'selected');

create table asks (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    school_id uuid not null references schools,
    client_id uuid not null,
    text text not null,
    color card_color not null,
    audience ask_audience not null,
    hidden boolean not null default false,
    created_at timestamptz not null,
    unique (owner_id, client_id)
);

create index on asks (owner_id, created_at, id);

-- The current audience of each Ask. A row ends with its friendship, so a block, an unfriending or a
-- change of school needs no filter, and a feed page is one index range for any number of friends.
create table ask_recipients (
    ask_id uuid not null references asks on delete cascade,
    user_id uuid not null,
    -- These two columns are copies from `asks`.
    owner_id uuid not null,
    created_at timestamptz not null,
    primary key (ask_id, user_id),
    foreign key (owner_id, user_id) references friendships on delete cascade
);

create index on ask_recipients (user_id, created_at, ask_id);
create index on ask_recipients (owner_id, user_id);

create function add_friend_to_ask_audiences()
returns trigger language plpgsql as $$
begin
    insert into ask_recipients (ask_id, user_id, owner_id, created_at)
    select id, new.friend_id, owner_id, created_at from asks
    where owner_id = new.user_id and audience = 'all'
        and school_id = (select school_id from users where id = new.friend_id);
    return null;
end
$$;

create trigger add_friend_to_ask_audiences after insert on friendships
for each row execute function add_friend_to_ask_audiences();

-- The form in which a muted word is searched in an answer. Spaces around each ASCII word make it
-- match whole words only ("art" is not in "smart"), while Hangul also matches before a particle.
create function normalize_muted_text(input text)
returns text language sql immutable parallel safe
return regexp_replace(
    regexp_replace(replace(lower(normalize(input, nfkc)), U&'\FE0F', ''), '[a-z0-9]+', ' \& ', 'g'),
    '\s+', ' ', 'g'
);

create table answers (
    id uuid primary key default gen_random_uuid(),
    ask_id uuid not null references asks on delete cascade,
    -- A copy of `asks.owner_id`, which saves a lookup for each counted answer.
    ask_owner_id uuid not null,
    author_id uuid references users on delete set null,
    client_id uuid not null,
    text text not null,
    text_key text not null generated always as (normalize_muted_text(text)) stored,
    -- From `snapshot_grade_hint`.
    author_grade smallint,
    hint_opened boolean not null default false,
    is_read boolean not null default false,
    hidden boolean not null default false,
    -- Removed by the owner, or withheld by a mute. The author still sees the Ask as answered.
    dropped boolean not null default false,
    visible_at timestamptz not null,
    constraint answers_one_per_author unique (author_id, ask_id)
);

create index on answers (ask_id, visible_at, id);

-- One row per muted answer, also for the same sender: merging rows would link two answers. A row
-- outlives its answer and its sender, since its disappearance would point at a deleted account.
create table sender_mutes (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    sender_id uuid references users on delete set null,
    answer_id uuid not null unique,
    ask_text text not null,
    created_at timestamptz not null
);

create index on sender_mutes (owner_id, created_at, id);
create index on sender_mutes (sender_id, owner_id);

create table muted_words (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    word text not null,
    word_key text not null generated always as (normalize_muted_text(word)) stored,
    unique (user_id, word_key),
    -- A blank key would match every answer.
    constraint muted_words_not_blank check (trim(word_key) <> '')
);

-- The Asks of friends that `viewer_id` sees. PostgreSQL inlines this function and the next, so a
-- caller's conditions and order use the indexes.
create function find_visible_asks(viewer_id uuid)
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
            join students on students.id = owner_id
            where asks.id = recipient.ask_id and not hidden
            -- The limit keeps this one index lookup per Ask.
            limit 1
        ) as ask
    where recipient.user_id = viewer_id
        and not exists (
            select from reported_items where reporter_id = viewer_id and target_id = recipient.ask_id
        )
$$;

-- The answers that `viewer_id` sees as the owner of their Asks. It does not read `author_id`, so no
-- block or account change can affect the result. `hint_grade` is null until the hint is opened.
create function find_visible_answers(viewer_id uuid, viewed_at timestamptz)
returns table (
    id uuid, ask_id uuid, text text, has_hint boolean, hint_grade smallint, is_read boolean,
    visible_at timestamptz
) language sql stable as $$
    select id, ask_id, text, author_grade is not null,
        case when hint_opened then author_grade end, is_read, visible_at
    from answers
    where ask_owner_id = viewer_id and visible_at <= viewed_at and not hidden and not dropped
        and id not in (select target_id from reported_items where reporter_id = viewer_id)
        and not exists (
            select from muted_words where user_id = viewer_id and strpos(text_key, word_key) > 0
        )
$$;

create function count_visible_answers(viewer_id uuid, viewed_at timestamptz, counted_ask_id uuid)
returns table (answer_count bigint, unread_count bigint) language sql stable as $$
    select count(*), count(*) filter (where not is_read)
    from find_visible_answers(viewer_id, viewed_at)
    where ask_id = counted_ask_id
$$;
