//! The owner's side of answers. No query of this file reads `author_id`.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use crate::pagination::{Cursor, FETCH_LIMIT};

pub struct AnswerRow {
    pub id: Uuid,
    pub text: String,
    pub has_hint: bool,
    /// `None` until the hint is opened.
    pub hint_grade: Option<i16>,
    pub is_read: bool,
    pub visible_at: DateTime<Utc>,
}

pub async fn is_ask_owner(pool: &PgPool, user_id: Uuid, ask_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (select from asks where id = $1 and owner_id = $2) as "exists!""#,
        ask_id,
        user_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn list_visible_answers(
    pool: &PgPool,
    owner_id: Uuid,
    ask_id: Uuid,
    upper_bound: Cursor,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<AnswerRow>> {
    sqlx::query_as!(
        AnswerRow,
        r#"select id as "id!", text as "text!", has_hint as "has_hint!", hint_grade,
               is_read as "is_read!", visible_at as "visible_at!"
           from find_visible_answers($1, $2)
           where ask_id = $3 and (visible_at, id) < ($4, $5)
           order by visible_at desc, id desc
           limit $6"#,
        owner_id,
        now,
        ask_id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_visible_answer(
    connection: &mut PgConnection,
    owner_id: Uuid,
    answer_id: Uuid,
    viewed_at: DateTime<Utc>,
) -> sqlx::Result<Option<AnswerRow>> {
    sqlx::query_as!(
        AnswerRow,
        r#"select id as "id!", text as "text!", has_hint as "has_hint!", hint_grade,
               is_read as "is_read!", visible_at as "visible_at!"
           from find_visible_answers($1, $2)
           where id = $3"#,
        owner_id,
        viewed_at,
        answer_id,
    )
    .fetch_optional(connection)
    .await
}

/// Marks the answers that were visible at `viewed_at`, and their notifications, read.
pub async fn mark_answers_read(
    pool: &PgPool,
    owner_id: Uuid,
    ask_id: Uuid,
    viewed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with read_answers as (
             update answers set is_read = true
             where id in (select id from find_visible_answers($1, $2) where ask_id = $3 and not is_read)
             returning id, visible_at
         )
         update notifications set is_read = true
         where user_id = $1 and (subject_id, visible_at) in (select * from read_answers)",
        owner_id,
        viewed_at,
        ask_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns the grade, or `None` if the Ask has been deleted since the answer was read.
pub async fn open_hint(
    connection: &mut PgConnection,
    answer_id: Uuid,
) -> sqlx::Result<Option<i16>> {
    sqlx::query_scalar!(
        "update answers set hint_opened = true where id = $1 returning author_grade",
        answer_id,
    )
    .fetch_optional(connection)
    .await
    .map(Option::flatten)
}

/// Returns false unless the answer was delivered to `owner_id`. It accepts an answer that is no
/// longer visible, so that it can follow a report and can be retried.
pub async fn drop_answer(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    answer_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "update answers set dropped = true
         from asks
         where answers.id = $1 and asks.id = ask_id and owner_id = $2 and visible_at <= $3",
        answer_id,
        owner_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}
