create type ask_audience as enum ('all', 'selected');

create table asks (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    school_id uuid not null references schools,
    client_id uuid not null,
    text text not null,
    color card_color not null,
    audience ask_audience not null,
    created_at timestamptz not null,
    unique (owner_id, client_id)
);

create index on asks (owner_id, created_at, id);

create table ask_recipients (
    ask_id uuid not null references asks on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (ask_id, user_id)
);

create index on ask_recipients (user_id);

create table answers (
    id uuid primary key default gen_random_uuid(),
    ask_id uuid not null references asks on delete cascade,
    author_id uuid references users on delete set null,
    client_id uuid not null,
    text text not null,
    -- From `snapshot_grade_hint`.
    author_grade smallint,
    hint_opened boolean not null default false,
    hidden boolean not null default false,
    -- Withheld from the owner by a mute. The author still sees the Ask as answered.
    dropped boolean not null default false,
    visible_at timestamptz not null,
    constraint answers_one_per_author unique (author_id, ask_id)
);

create index on answers (ask_id, visible_at, id);
