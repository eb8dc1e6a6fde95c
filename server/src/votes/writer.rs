//! Group commit: a writer checks and stores several waiting votes in one statement.

use tokio::task::JoinSet;
use uuid::Uuid;

use super::{
    draw::OPTION_COUNT,
    queries::{OpenPoll, PollOption},
    round::{COOLDOWN, ROUND_SIZE, Round},
};
use crate::{
    anonymity::compute_visible_at,
    batch_queue::{BatchQueue, send_results},
    database::collect_column,
    error::ApiResult,
    state::AppState,
};

/// More writers use more of PostgreSQL's cores, but make the batches smaller.
pub const VOTE_WRITER_COUNT: usize = 4;

pub struct NewVote {
    pub voter_id: Uuid,
    pub poll_id: Uuid,
    pub target_id: Uuid,
    pub coin_amount: i32,
}

pub struct StoredVote {
    /// The balance after the vote.
    pub coins: i32,
    pub round: Round,
    pub next_poll: OpenPoll,
}

/// Answers `None` for a vote that it refuses.
pub type VoteQueue = BatchQueue<NewVote, ApiResult<Option<StoredVote>>>;

pub fn spawn_vote_writers(state: &AppState, tasks: &mut JoinSet<()>) {
    for _ in 0..VOTE_WRITER_COUNT {
        tasks.spawn(run_writer(state.clone()));
    }
}

async fn run_writer(state: AppState) {
    let process_batch =
        |votes, replies| async { send_results(replies, store_votes(&state, votes).await) };
    state.vote_queue.run_worker(process_batch).await;
}

async fn store_votes(state: &AppState, votes: Vec<NewVote>) -> ApiResult<Vec<Option<StoredVote>>> {
    let now = state.clock.now();
    let rows = sqlx::query!(
        r#"select batch_index as "batch_index!", coins as "coins!", voted_poll_id,
               next_poll_id as "next_poll_id!", next_question_id as "next_question_id!",
               next_options as "next_options!: Vec<PollOption>", round_number as "round_number!",
               round_question_ids as "round_question_ids!", round_earned_coins as "round_earned_coins!",
               round_locked_until
           from store_votes($1, $2, $3, $4, $5, $6, $7, $8, $9)"#,
        &collect_column(&votes, |vote| vote.voter_id),
        &collect_column(&votes, |vote| vote.poll_id),
        &collect_column(&votes, |vote| vote.target_id),
        &collect_column(&votes, |vote| vote.coin_amount),
        now,
        compute_visible_at(state),
        OPTION_COUNT as i32,
        ROUND_SIZE as i32,
        now + COOLDOWN,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut results: Vec<_> = votes.iter().map(|_| None).collect();
    for row in rows {
        results[row.batch_index as usize] = Some(StoredVote {
            coins: row.coins,
            round: Round {
                number: row.round_number,
                question_ids: row.round_question_ids,
                earned_coins: row.round_earned_coins,
                locked_until: row.round_locked_until,
            },
            next_poll: OpenPoll {
                id: row.next_poll_id,
                last_voted_id: row.voted_poll_id,
                question_id: row.next_question_id,
                options: row.next_options,
            },
        });
    }
    Ok(results)
}
