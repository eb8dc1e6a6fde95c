create type verification_method as enum ('photo', 'location');
create type verification_state as enum ('pending', 'approved', 'rejected');

-- There are no coordinate columns: a location is discarded after the distance check.
create table verifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    school_id uuid not null references schools,
    method verification_method not null,
    photo_id uuid,
    state verification_state not null,
    reason text,
    created_at timestamptz not null
);

create index on verifications (user_id, created_at);
create unique index on verifications (user_id) where state = 'pending';
create index on verifications (school_id, created_at, id) where state = 'pending';
