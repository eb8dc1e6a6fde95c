//! SQL for the data export.

use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{inbox::StoredVote, students::Gender};

pub async fn load_records(pool: &PgPool, user_id: Uuid, now: DateTime<Utc>) -> sqlx::Result<Value> {
    sqlx::query_file_scalar!("src/export/records.sql", user_id, now)
        .fetch_one(pool)
        .await
}

pub async fn list_received_votes(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<StoredVote>> {
    sqlx::query_as!(
        StoredVote,
        r#"select id, question_id, visible_at, is_read,
               voter_gender as "voter_gender: Gender", voter_grade, voter_class_no, voter_nickname,
               class_hint_open, letter_reveal_count
           from votes
           where target_id = $1 and visible_at <= $2
           order by visible_at, id"#,
        user_id,
        now,
    )
    .fetch_all(pool)
    .await
}

/// Leaves out ID photos and the photos of hidden messages, which only moderators may see.
pub async fn list_photo_ids(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"select unnest(photo_ids) as "photo_id!" from posts where author_id = $1
           union all
           select photo_id from messages where sender_id = $1 and photo_id is not null and not hidden"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}
