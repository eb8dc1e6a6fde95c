create type passkey_platform as enum ('ios', 'android');

create table passkeys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    credential_id bytea not null unique,
    -- webauthn-rs's `Passkey`: the public key, the signature counter and the backup flags.
    credential jsonb not null,
    platform passkey_platform not null,
    created_at timestamptz not null,
    last_used_at timestamptz
);

create index on passkeys (user_id);

-- A challenge that awaits its response. Reading a row deletes it.
create table passkey_ceremonies (
    id uuid primary key default gen_random_uuid(),
    -- The account that registers a passkey; null for a sign-in.
    user_id uuid unique references users on delete cascade,
    state jsonb not null,
    expires_at timestamptz not null
);

create index on passkey_ceremonies (expires_at);
