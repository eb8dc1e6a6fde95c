-- Stores each valid vote with its coins, queues its event and opens the voter's next poll. Returns a
-- row per stored vote. Of several votes in one poll, it stores one.
--
-- $1 to $4: the votes, as parallel arrays. $5: the current time. $6: the time of delivery.
-- $7: options per poll. $8: votes per round. $9: the end of a cooldown that starts now.
with valid as materialized (
    select gen_random_uuid() as id, request.*, poll.*
    from unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::integer[]) with ordinality
        as request (voter_id, poll_id, target_id, coin_amount, row_number),
        lateral (
            select question_id, option_ids, school_id,
                voter.gender, voter.grade, voter.class_no, voter.nickname
            from voters
            join friendships using (user_id)
            join students as voter on voter.id = user_id
            join students as target using (school_id)
            where user_id = voter_id and friend_id = target_id and target.id = target_id
                and poll_id = request.poll_id and target_id = any (option_ids)
                and round_locked_until is null
            -- A concurrent block waits for this lock, and then deletes the vote too.
            for key share of friendships
        ) as poll
    -- The accounts are locked first and in the order of `lock_pair`, or two batches, or a batch and a
    -- block, could deadlock.
    where voter_id = any (array(select id from users where id = any ($1) order by id for no key update))
), accepted as (
    update voters set
        last_voted_poll_id = valid.poll_id,
        poll_id = gen_random_uuid(),
        question_id = coalesce(upcoming_question_ids[1], valid.question_id),
        upcoming_question_ids = upcoming_question_ids[2:],
        option_ids = upcoming_option_ids[:$7],
        upcoming_option_ids = upcoming_option_ids[$7 + 1:],
        round_question_ids = round_question_ids || valid.question_id,
        round_earned_coins = round_earned_coins + coin_amount,
        round_locked_until = case when cardinality(round_question_ids) + 1 = $8 then $9::timestamptz end
    from valid
    -- After waiting for a concurrent vote, shuffle or skip, PostgreSQL checks `poll_id` again.
    where user_id = any ($1) and user_id = voter_id and voters.poll_id = valid.poll_id
    returning valid.*, round_number, round_question_ids, round_earned_coins, round_locked_until,
        voters.poll_id as next_poll_id, voters.question_id as next_question_id,
        voters.option_ids as next_option_ids
), inserted_votes as (
    insert into votes (id, voter_id, target_id, question_id, option_ids, round_number, visible_at,
        school_id, voter_gender, voter_grade, voter_class_no, voter_nickname)
    select id, voter_id, target_id, question_id, option_ids, round_number, $6,
        school_id, gender, snapshot_grade_hint(school_id, grade), class_no, nickname
    from accepted
), ledger_rows as (
    insert into coin_transactions (user_id, amount, currency, reason, reference_id, created_at)
    select voter_id, coin_amount, 'coin', 'vote', id, $5 from accepted
), queue_entries as (
    insert into notification_queue (visible_at, user_id, notification_id, kind)
    select $6, target_id, id, 'vote' from accepted
)
update wallets set coins = coins + coin_amount
from accepted
where user_id = any ($1) and user_id = voter_id
returning row_number - 1 as "batch_index!", coins, poll_id, next_poll_id, next_question_id,
    array(select friend from list_poll_options(voter_id, school_id, next_option_ids) as friend)
        as "next_options!: Vec<PollOption>",
    round_number, round_question_ids, round_earned_coins, round_locked_until
