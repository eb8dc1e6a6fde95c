-- A Bloom filter of the characters and character pairs in the words of `input`, in lower case. A text
-- can contain a word only if its signature has every bit of the word's. Trigrams are unsuitable, since
-- most Korean words have two syllables.
create function compute_search_signature(input text)
returns bit(1024) language sql immutable parallel safe
return (
    select coalesce(bit_or(1::bit(1024) << (hashtext(token) & 1023)), 0::bit(1024))
    from (
        select distinct unnest(array[letter, letter || lead(letter) over (order by letter_index)])
        from string_to_table(lower(input), null) with ordinality as letters (letter, letter_index)
    ) as tokens (token)
    where strpos(token, ' ') = 0
);

alter table posts add column search_signature bit(1024);
update posts set search_signature = compute_search_signature(title || ' ' || body);
alter table posts alter column search_signature set not null;

create function set_search_signature()
returns trigger language plpgsql as $$
begin
    new.search_signature := compute_search_signature(new.title || ' ' || new.body);
    return new;
end
$$;

create trigger set_search_signature before insert or update of title, body on posts
for each row execute function set_search_signature();

-- A search scans one school's part of this index, and reads only the posts whose signature matches.
create index posts_search_signatures on posts (school_id, created_at, id) include (search_signature);
