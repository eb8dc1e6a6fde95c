//! SQL for the review of ID photos.

use sqlx::PgConnection;
use uuid::Uuid;

use super::schemas::PendingVerification;
use crate::{
    error::{ApiResult, ErrorCode},
    pagination::{Cursor, FETCH_LIMIT},
    state::AppState,
    uploads::urls::{PhotoVariant, sign_photo_url},
};

pub struct LockedVerification {
    pub id: Uuid,
    pub user_id: Uuid,
    pub photo_id: Option<Uuid>,
    is_pending: bool,
}

pub async fn list_queue(
    state: &AppState,
    school_id: Uuid,
    lower_bound: Cursor,
) -> sqlx::Result<Vec<PendingVerification>> {
    sqlx::query!(
        r#"select pending.id, photo_id as "photo_id!", grade as "grade!", class_no as "class_no!",
               requires_photo_verification, pending.created_at
           from verifications as pending join users on users.id = user_id
           where pending.school_id = $1 and state = 'pending'
               and (pending.created_at, pending.id) > ($2, $3)
           order by pending.created_at, pending.id limit $4"#,
        school_id,
        lower_bound.timestamp,
        lower_bound.id,
        FETCH_LIMIT,
    )
    .map(|row| PendingVerification {
        id: row.id,
        photo_url: sign_photo_url(state, row.photo_id, PhotoVariant::Full),
        grade: row.grade,
        class_no: row.class_no,
        is_required_by_moderator: row.requires_photo_verification,
        created_at: row.created_at,
    })
    .fetch_all(&state.pool)
    .await
}

/// Locks the applicant's `users` row, as every change of a verification does.
pub async fn lock_pending_verification(
    connection: &mut PgConnection,
    school_id: Uuid,
    verification_id: Uuid,
) -> ApiResult<LockedVerification> {
    sqlx::query_scalar!(
        "select id from users
         where id = (select user_id from verifications where id = $1 and school_id = $2)
         for no key update",
        verification_id,
        school_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;

    // A new statement sees what the previous holder of the lock decided or withdrew.
    let verification = sqlx::query_as!(
        LockedVerification,
        r#"select id, user_id, photo_id, state = 'pending' as "is_pending!"
           from verifications where id = $1"#,
        verification_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    if !verification.is_pending {
        return Err(ErrorCode::AlreadyDecided.into());
    }
    Ok(verification)
}

pub async fn approve_verification(
    connection: &mut PgConnection,
    verification: &LockedVerification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with approved as (update verifications set state = 'approved', photo_id = null where id = $1)
         update users set status = 'verified', requires_photo_verification = false
         where id = $2 and status = 'pending'",
        verification.id,
        verification.user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn reject_verification(
    connection: &mut PgConnection,
    verification: &LockedVerification,
    reason: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with rejected as (
             update verifications set state = 'rejected', reason = $3, photo_id = null where id = $1
         )
         update users set status = 'rejected' where id = $2 and status = 'pending'",
        verification.id,
        verification.user_id,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
