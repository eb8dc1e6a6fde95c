create type school_kind as enum ('middle', 'high');

create table schools (
    id uuid primary key default gen_random_uuid(),
    school_code text not null unique,
    office_code text not null,
    name text not null,
    kind school_kind not null,
    address text not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    allows_location_check boolean not null default true,
    allows_anonymous_posts boolean not null default true
);
