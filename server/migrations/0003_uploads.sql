create type upload_state as enum ('unattached', 'attached', 'discarded');

create table uploads (
    -- Also the object key.
    id uuid primary key default gen_random_uuid(),
    owner_id uuid references users on delete set null,
    state upload_state not null default 'unattached',
    created_at timestamptz not null
);

create index on uploads (owner_id);
create index on uploads (created_at) where state <> 'attached';
