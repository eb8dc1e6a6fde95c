create function lock_unattached_upload(upload_id uuid, uploader_id uuid)
returns boolean language plpgsql as $$
begin
    perform from uploads
    where id = upload_id and owner_id = uploader_id and state = 'unattached'
    for no key update;
    return found;
end
$$;

-- Checks and stores a batch of messages, given as parallel arrays. Returns one row per message, in
-- order; the columns after `outcome` apply to stored messages only.
--
-- Initializing a plan takes longer than storing one message, so photos have statements of their own.
create or replace function append_messages(
    thread_ids uuid[], sender_ids uuid[], client_ids uuid[], texts text[], photo_ids uuid[],
    sent_at timestamptz
) returns table (
    outcome append_outcome, message_id uuid, recipient_id uuid, sequence_number bigint,
    recipient_unread_count integer
) language plpgsql as $$
#variable_conflict use_column
begin
    -- The next statement takes a new snapshot, so it sees what the previous lock holder stored.
    perform from threads where id = any(thread_ids) order by id for no key update;

    return query
    with checked as (
        select request.*, thread.*, peer_id < sender_id as is_to_first_member,
            case
                -- With `exists`, the planner could hash the whole table.
                when (
                    select true from messages
                    where sender_id = request.sender_id and client_id = request.client_id
                ) then 'duplicate'
                when peer_id is null then 'not_found'
                when (select true from find_active_suspensions(sender_id, sent_at) limit 1)
                    then 'suspended'
                when is_read_only then 'not_friends'
                when photo_id is null then 'stored'
                when lock_unattached_upload(photo_id, sender_id) then 'stored'
                else 'upload_unavailable'
            end::append_outcome as outcome
        from unnest(thread_ids, sender_ids, client_ids, texts, photo_ids) with ordinality
            as request (thread_id, sender_id, client_id, text, photo_id, batch_index)
        -- `limit 1` keeps this an index lookup per message.
        left join lateral (
            select peer_id, last_sequence_number, peer_unread_count, is_read_only from visible_threads
            where id = request.thread_id and member_id = request.sender_id limit 1
        ) as thread on true
    ),
    -- The stored messages of the thread in each direction, up to and including this one.
    counted as (
        select *,
            count(*) filter (where outcome = 'stored' and is_to_first_member) over earlier
                as to_first_count,
            count(*) filter (where outcome = 'stored' and not is_to_first_member) over earlier
                as to_second_count,
            lead(false, 1, true) over earlier as is_last_of_thread
        from checked
        window earlier as (partition by thread_id order by batch_index)
    ),
    numbered as (
        select *, gen_random_uuid() as message_id,
            last_sequence_number + to_first_count + to_second_count as sequence_number,
            peer_unread_count + case when is_to_first_member then to_first_count else to_second_count end
                as recipient_unread_count
        from counted
    ),
    inserted as (
        insert into messages
            (id, thread_id, sequence_number, sender_id, client_id, text, photo_id, created_at)
        select message_id, thread_id, sequence_number, sender_id, client_id, text, photo_id, sent_at
        from numbered where outcome = 'stored'
    ),
    updated as (
        update threads set
            last_sequence_number = threads.last_sequence_number + to_first_count + to_second_count,
            last_message_at = sent_at,
            first_member_unread_count = first_member_unread_count + to_first_count,
            second_member_unread_count = second_member_unread_count + to_second_count
        from numbered
        where id = thread_id and id = any(thread_ids)
            and is_last_of_thread and to_first_count + to_second_count > 0
    )
    select outcome, message_id, peer_id, sequence_number, recipient_unread_count::integer
    from numbered
    order by batch_index;

    if num_nonnulls(variadic photo_ids) > 0 then
        update uploads set state = 'attached'
        where id = any(array(select photo_id from messages where photo_id = any(photo_ids)))
            and state = 'unattached';
    end if;
end
$$;
