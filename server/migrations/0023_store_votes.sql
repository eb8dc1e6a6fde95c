-- Checks a batch of votes, given as parallel arrays. Stores each valid one with its coins, queues its
-- event and opens the voter's next poll. Returns a row per stored vote, with its zero-based index. Of
-- several votes in one poll, it stores one.
create function store_votes(
    voter_ids uuid[], poll_ids uuid[], target_ids uuid[], coin_amounts integer[],
    voted_at timestamptz, delivered_at timestamptz,
    option_count integer, round_size integer, cooldown_ends_at timestamptz
) returns table (
    batch_index bigint, coins integer, voted_poll_id uuid,
    next_poll_id uuid, next_question_id integer, next_options poll_option[],
    round_number integer, round_question_ids integer[], round_earned_coins integer,
    round_locked_until timestamptz
) language plpgsql as $$
#variable_conflict use_column
begin
    -- Either a concurrent block waits for this lock and then deletes the vote, or the next statement,
    -- which takes a new snapshot, finds no friendship. The order prevents a deadlock with a block or
    -- another batch.
    perform from users where id = any (voter_ids) order by id for no key update;

    return query
    with valid as materialized (
        select gen_random_uuid() as id, request.*, voter.*
        from unnest(voter_ids, poll_ids, target_ids, coin_amounts) with ordinality
            as request (voter_id, poll_id, target_id, coin_amount, row_number),
            lateral (
                select school_id, gender, grade, class_no, nickname, question_id, option_ids
                from students
                join voters on user_id = id
                where id = voter_id and poll_id = request.poll_id and target_id = any (option_ids)
                    and round_locked_until is null
                    and (select true from list_poll_options(voter_id, school_id, array[target_id]))
                -- The limit keeps this one index lookup per table and vote.
                limit 1
            ) as voter
    ), accepted as (
        update voters set
            last_voted_poll_id = valid.poll_id,
            poll_id = gen_random_uuid(),
            question_id = coalesce(upcoming_question_ids[1], valid.question_id),
            upcoming_question_ids = upcoming_question_ids[2:],
            option_ids = upcoming_option_ids[:option_count],
            upcoming_option_ids = upcoming_option_ids[option_count + 1:],
            round_question_ids = round_question_ids || valid.question_id,
            round_earned_coins = round_earned_coins + coin_amount,
            round_locked_until = case
                when cardinality(round_question_ids) + 1 = round_size then cooldown_ends_at
            end
        from valid
        -- After waiting for a concurrent shuffle or skip, PostgreSQL checks `poll_id` again.
        where user_id = any (voter_ids) and user_id = voter_id and voters.poll_id = valid.poll_id
        returning valid.*, round_number, round_question_ids, round_earned_coins, round_locked_until,
            voters.poll_id as next_poll_id, voters.question_id as next_question_id,
            voters.option_ids as next_option_ids
    ), inserted_votes as (
        insert into votes (id, voter_id, target_id, question_id, option_ids, round_number, visible_at,
            school_id, voter_gender, voter_grade, voter_class_no, voter_nickname)
        select id, voter_id, target_id, question_id, option_ids, round_number, delivered_at,
            school_id, gender, snapshot_grade_hint(school_id, grade), class_no, nickname
        from accepted
    ), ledger_rows as (
        insert into coin_transactions (user_id, amount, currency, reason, reference_id, created_at)
        select voter_id, coin_amount, 'coin', 'vote', id, voted_at from accepted
    ), queue_entries as (
        insert into notification_queue (visible_at, user_id, notification_id, kind)
        select delivered_at, target_id, id, 'vote' from accepted
    )
    update wallets set coins = coins + coin_amount
    from accepted
    where user_id = any (voter_ids) and user_id = voter_id
    returning row_number - 1, coins, poll_id, next_poll_id, next_question_id,
        array(select friend from list_poll_options(voter_id, school_id, next_option_ids) as friend),
        round_number, round_question_ids, round_earned_coins, round_locked_until;
end
$$;
