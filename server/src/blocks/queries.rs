//! SQL for blocks.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    auth::VerifiedStudent,
    pagination::{Cursor, FETCH_LIMIT},
};

pub struct BlockRow {
    pub blocked_id: Uuid,
    pub nickname: String,
    pub avatar_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

pub async fn list_blocks(
    pool: &PgPool,
    blocker: &VerifiedStudent,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<BlockRow>> {
    sqlx::query_as!(
        BlockRow,
        r#"select blocked_id, nickname as "nickname!", avatar_id, created_at
           from blocks
           join students on students.id = blocked_id
           where blocker_id = $1 and school_id = $2 and (created_at, blocked_id) < ($3, $4)
           order by created_at desc, blocked_id desc
           limit $5"#,
        blocker.id,
        blocker.school_id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

/// Returns false unless `blocked_id` is another student of the blocker's school. It reads `users`
/// and not `students`, so that a student cannot evade a block by starting a new verification.
pub async fn upsert_block(
    connection: &mut PgConnection,
    blocker: &VerifiedStudent,
    blocked_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "insert into blocks (blocker_id, blocked_id, created_at)
         select $1, id, $4 from users
         where id = $2 and id <> $1 and school_id = $3 and role = 'student'
         on conflict (blocker_id, blocked_id) do update set created_at = blocks.created_at",
        blocker.id,
        blocked_id,
        blocker.school_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_block(pool: &PgPool, blocker_id: Uuid, blocked_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from blocks where blocker_id = $1 and blocked_id = $2",
        blocker_id,
        blocked_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes the votes in both directions, delivered or not.
pub async fn delete_votes_between(
    connection: &mut PgConnection,
    user_id: Uuid,
    other_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from votes where (voter_id, target_id) in (($1, $2), ($2, $1))",
        user_id,
        other_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes each student's notifications of the other's Asks and named comments.
pub async fn delete_named_content_notifications(
    connection: &mut PgConnection,
    user_id: Uuid,
    other_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from notifications
         where user_id in ($1, $2) and case kind
             when 'ask' then (select owner_id from asks where id = subject_id)
             when 'comment' then (select author_id from comments where id = subject_id and not anonymous)
         end in ($1, $2)",
        user_id,
        other_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
