create table interests (
    id uuid primary key default gen_random_uuid(),
    sender_id uuid references users on delete set null,
    target_id uuid not null references users on delete cascade,
    -- From `snapshot_grade_hint`.
    sender_grade smallint,
    visible_at timestamptz not null
);

create index on interests (target_id, visible_at, id);
create index on interests (sender_id, target_id, visible_at);
