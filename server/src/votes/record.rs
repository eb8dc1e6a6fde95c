//! The write of a vote. It is the most frequent write, so it takes one statement, in place of a
//! transaction around `apply_coin_transaction`.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{IssuedPoll, Voter};

pub struct NewVote<'a> {
    /// Its `round` already includes this vote.
    pub voter: &'a Voter,
    pub target_id: Uuid,
    pub coin_amount: i32,
    pub next_poll: &'a IssuedPoll,
    pub cast_at: DateTime<Utc>,
    pub visible_at: DateTime<Utc>,
}

/// Stores the vote with its coins, queues its event, opens the next poll and returns the balance.
/// Changes nothing and returns `None` if the poll is no longer open or the target is no friend.
pub async fn record_vote(
    connection: &mut PgConnection,
    vote: NewVote<'_>,
) -> sqlx::Result<Option<i32>> {
    let NewVote {
        voter, next_poll, ..
    } = vote;
    // The lock on the friendship makes a concurrent block wait, so that it deletes this vote too.
    sqlx::query_scalar!(
        "with friendship as (
             select from friendships
             join students on students.id = friend_id
             where user_id = $1 and friend_id = $2
             for key share of friendships
         ), voter as (
             update voters set last_voted_poll_id = poll_id,
                 poll_id = $6, question_id = $7, option_ids = $8,
                 round_number = $9, round_question_ids = $10,
                 round_earned_coins = $11, round_locked_until = $12
             where user_id = $1 and poll_id = $3 and exists (select from friendship)
             returning user_id
         ), wallet as (
             update wallets set coins = coins + $13 where user_id = (select user_id from voter)
             returning coins
         ), vote as (
             insert into votes (voter_id, target_id, question_id, option_ids, round_number,
                 visible_at, school_id, voter_gender, voter_grade, voter_class_no, voter_nickname)
             select $1, $2, $4, $5, $9,
                 $15, school_id, gender, snapshot_grade_hint(school_id, grade), class_no, nickname
             from users where id = (select user_id from voter)
             returning id
         ), ledger_row as (
             insert into coin_transactions
                 (user_id, amount, currency, reason, reference_id, created_at)
             select $1, $13, 'coin', 'vote', id, $14 from vote
         ), queue_entry as (
             insert into notification_queue (visible_at, user_id, notification_id, kind)
             select $15, $2, id, 'vote' from vote
         )
         select coins from wallet",
        voter.id,
        vote.target_id,
        voter.poll_id,
        voter.question.id,
        &voter.option_ids,
        next_poll.id,
        next_poll.question.id,
        &next_poll.list_option_ids(),
        voter.round.number,
        &voter.round.question_ids,
        voter.round.earned_coins,
        voter.round.locked_until,
        vote.coin_amount,
        vote.cast_at,
        vote.visible_at,
    )
    .fetch_optional(connection)
    .await
}
