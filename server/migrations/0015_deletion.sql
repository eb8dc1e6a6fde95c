-- Erasure deletes the row together with its account.
create table deletion_requests (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null unique references users on delete cascade,
    erases_anonymous_text boolean not null,
    requested_at timestamptz not null,
    complete_by timestamptz not null
);

create index on deletion_requests (complete_by);

-- These indexes let erasure find the references that no foreign key covers.
create index on votes (school_id);
create index on notifications (subject_id) where kind <> 'vote';
create index on report_cases (target_id);
