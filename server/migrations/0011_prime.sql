create type prime_period_state as enum ('scheduled', 'granted', 'refunded');

-- One row per store transaction. `state` only moves forward, so neither the order nor the
-- repetition of receipts changes the result.
create table prime_periods (
    transaction_id text primary key,
    user_id uuid not null references users on delete cascade,
    state prime_period_state not null default 'scheduled',
    starts_at timestamptz not null,
    -- A refund moves it back to the time of the refund.
    ends_at timestamptz not null
);

create index on prime_periods (user_id, ends_at);
create index on prime_periods (starts_at) where state = 'scheduled';

create table interests (
    id uuid primary key default gen_random_uuid(),
    sender_id uuid references users on delete set null,
    client_id uuid not null default gen_random_uuid(),
    target_id uuid not null references users on delete cascade,
    -- From `snapshot_grade_hint`.
    sender_grade smallint,
    visible_at timestamptz not null,
    unique (sender_id, client_id),
    check (sender_id <> target_id)
);

create index on interests (target_id, visible_at, id);
create index on interests (sender_id, target_id, visible_at);
