//! SQL for deletion requests.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{ERASURE_DELAY, schemas::CreateDeletionRequest};

pub struct DeletionRequest {
    pub user_id: Uuid,
    pub erases_anonymous_text: bool,
}

pub async fn has_anonymous_text(pool: &PgPool, user_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (select from answers where author_id = $1)
               or exists (select from posts where author_id = $1 and anonymous)
               or exists (select from comments where author_id = $1 and anonymous) as "exists!""#,
        user_id,
    )
    .fetch_one(pool)
    .await
}

/// The status removes the account from the `students` view, and with it all of its named content.
pub async fn close_account(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "with deleted_sessions as (delete from sessions where user_id = $1)
         update users set status = 'deleting' where id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Of two concurrent requests, the first one applies.
pub async fn insert_deletion_request(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &CreateDeletionRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into deletion_requests (user_id, erases_anonymous_text, requested_at, complete_by)
         values ($1, $2, $3, $4)
         on conflict (user_id) do nothing",
        user_id,
        request.erases_anonymous_text,
        now,
        now + ERASURE_DELAY,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_due_request_ids(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "select id from deletion_requests where complete_by <= $1 order by complete_by",
        now,
    )
    .fetch_all(pool)
    .await
}

/// Locks the request and its account, so that no new row can refer to the account. Returns `None`
/// if another transaction holds either row or has erased them.
pub async fn claim_request(
    connection: &mut PgConnection,
    request_id: Uuid,
) -> sqlx::Result<Option<DeletionRequest>> {
    sqlx::query_as!(
        DeletionRequest,
        "select user_id, erases_anonymous_text
         from deletion_requests join users on users.id = user_id
         where deletion_requests.id = $1
         for update skip locked",
        request_id,
    )
    .fetch_optional(connection)
    .await
}

/// Foreign keys delete the account's remaining rows and unlink the anonymous items that stay.
pub async fn delete_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "with deleted_user as (delete from users where id = $1 returning email)
         delete from email_codes where email = (select email from deleted_user)",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
