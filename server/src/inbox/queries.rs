//! SQL for received votes and their hints.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::schemas::InboxSummary;
use crate::{
    students::Gender,
    votes::{RECENT_VOTE_WINDOW, schemas::PollQuestion},
};

/// Holds the whole snapshot of the voter, bought or not, so it must never derive `Serialize`.
#[derive(sqlx::FromRow)]
pub struct StoredVote {
    pub id: Uuid,
    pub question_id: i32,
    pub voter_gender: Gender,
    pub voter_grade: Option<i16>,
    pub voter_class_no: Option<i16>,
    pub voter_nickname: Option<String>,
    pub is_read: bool,
    pub class_hint_open: bool,
    pub letter_reveal_count: i32,
    pub visible_at: DateTime<Utc>,
}

/// The page query of `AppState::inbox_reader`.
pub const INBOX_QUERY: &str = "
    select id, question_id, voter_gender, voter_grade, voter_class_no, voter_nickname, is_read,
        class_hint_open, letter_reveal_count, visible_at
    from votes
    where target_id = request.viewer_id and visible_at <= batch.viewed_at
        and (visible_at, id) < (request.bound_timestamp, request.bound_id)
    order by visible_at desc, id desc";

pub async fn find_delivered_vote(
    executor: impl PgExecutor<'_>,
    target_id: Uuid,
    vote_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<StoredVote>> {
    sqlx::query_as!(
        StoredVote,
        r#"select id, question_id, voter_gender as "voter_gender: Gender", voter_grade, voter_class_no,
               voter_nickname, is_read, class_hint_open, letter_reveal_count, visible_at
           from votes
           where id = $1 and target_id = $2 and visible_at <= $3"#,
        vote_id,
        target_id,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub async fn summarize_recent_votes(
    pool: &PgPool,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<InboxSummary> {
    sqlx::query_as!(
        InboxSummary,
        r#"with totals as (
               select question_id, count(*) as vote_count, max(visible_at) as last_visible_at
               from votes
               where target_id = $1 and visible_at > $2 and visible_at <= $3
               group by question_id
           )
           select (select coalesce(sum(vote_count), 0)::bigint from totals) as "vote_count!",
               (select question from poll_questions question where id = (
                    select question_id from totals where vote_count > 1
                    order by vote_count desc, last_visible_at desc, question_id
                    limit 1
               )) as "top_question: PollQuestion""#,
        target_id,
        now - RECENT_VOTE_WINDOW,
        now,
    )
    .fetch_one(pool)
    .await
}

/// Returns false if the target has no such delivered vote.
pub async fn mark_read(
    pool: &PgPool,
    target_id: Uuid,
    vote_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "update votes set is_read = true where id = $1 and target_id = $2 and visible_at <= $3",
        vote_id,
        target_id,
        now,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn mark_all_read(pool: &PgPool, target_id: Uuid, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "update votes set is_read = true where target_id = $1 and visible_at <= $2 and not is_read",
        target_id,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns false if a block has deleted the vote since it was read.
pub async fn save_open_hints(
    connection: &mut PgConnection,
    vote: &StoredVote,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "update votes set class_hint_open = $2, letter_reveal_count = $3 where id = $1",
        vote.id,
        vote.class_hint_open,
        vote.letter_reveal_count,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
