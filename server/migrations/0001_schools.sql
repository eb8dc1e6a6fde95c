create type school_kind as enum ('middle', 'high');

-- Removes what school search ignores: case, normalization form, spaces, punctuation (which includes
-- the wildcards of LIKE), and the lone jamo that a Korean keyboard shows in mid-syllable.
create function normalize_school_text(input text)
returns text language sql immutable parallel safe
return regexp_replace(lower(normalize(input, nfkc)), '[\s[:punct:]·’\u1100-\u11FF]', '', 'g');

-- Each Hangul syllable and each ASCII trigram of `input`; both have 3 bytes in UTF-8. Unlike the
-- trigrams of pg_trgm, single syllables also find abbreviations: 숙명여고 for 숙명여자고등학교.
create function list_school_tokens(input text)
returns text[] language sql immutable parallel safe
return array(
    select substr(input, start_index, token_length)
    from generate_series(1, length(input)) as start_index, (values (1), (3)) as lengths (token_length)
    where octet_length(substr(input, start_index, token_length)) = 3
        and start_index + token_length - 1 <= length(input)
);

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
    allows_anonymous_posts boolean not null default true,
    name_key text not null generated always as (normalize_school_text(name)) stored,
    address_key text not null generated always as (normalize_school_text(address)) stored,
    search_tokens text[] not null
        generated always as (list_school_tokens(normalize_school_text(name || address))) stored
);

-- Without `fastupdate`, searches after an import do not scan a list of pending index entries.
create index on schools using gin (search_tokens) with (fastupdate = off);
