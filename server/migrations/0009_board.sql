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
    created_at timestamptz not null,
    edited_at timestamptz,
    unique (author_id, client_id)
);

create index on posts (school_id, created_at, id);

create table comments (
    id uuid primary key default gen_random_uuid(),
    post_id uuid not null references posts on delete cascade,
    author_id uuid references users on delete set null,
    client_id uuid not null,
    text text not null,
    anonymous boolean not null,
    hidden boolean not null default false,
    created_at timestamptz not null,
    unique (author_id, client_id)
);

create index on comments (post_id, created_at, id);
