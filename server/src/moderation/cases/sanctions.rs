//! The effects of a decision on the author's account.

use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::LockedCase;
use crate::{
    moderation::history::{queries::NewAction, schemas::ModerationActionKind},
    reports::schemas::ReportTargetType,
    uploads::attachments::discard_uploads,
};

/// Returns whether `action` concerns the account and not only the item.
pub async fn apply_sanctions(
    connection: &mut PgConnection,
    case: &LockedCase,
    author_id: Uuid,
    action: &NewAction<'_>,
) -> sqlx::Result<bool> {
    let is_user_case = case.target_type == ReportTargetType::User;
    match action.kind {
        ModerationActionKind::Suspend => insert_suspension(connection, author_id, action).await?,
        ModerationActionKind::RequirePhoto => {
            require_photo_verification(connection, author_id, case.school_id).await?;
        }
        ModerationActionKind::Hide if is_user_case => {}
        _ => return Ok(false),
    }
    if is_user_case {
        remove_reported_avatar(connection, case).await?;
    }
    Ok(true)
}

/// Each case has a row of its own. Merging it with the student's other suspensions, or refusing it
/// because of them, would link their items.
async fn insert_suspension(
    connection: &mut PgConnection,
    user_id: Uuid,
    action: &NewAction<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into suspensions (case_id, user_id, reason, ends_at, created_at)
         values ($1, $2, $3, $4, $5)",
        action.case_id,
        user_id,
        action.reason,
        action.suspension_ends_at,
        action.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the ID of the suspended student, or `None` for an erased account.
pub async fn end_suspension(
    connection: &mut PgConnection,
    action: &NewAction<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "update suspensions set lifted_at = $2 where case_id = $1 returning user_id",
        action.case_id,
        action.created_at,
    )
    .fetch_optional(connection)
    .await
}

/// Does nothing to a student who has left `school_id` or requested deletion.
async fn require_photo_verification(
    connection: &mut PgConnection,
    user_id: Uuid,
    school_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update users set requires_photo_verification = true,
             status = case when status = 'verified' then 'unverified' else status end
         where id = $1 and school_id = $2 and status <> 'deleting'",
        user_id,
        school_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps an avatar that the student set after the reports.
async fn remove_reported_avatar(
    connection: &mut PgConnection,
    case: &LockedCase,
) -> sqlx::Result<()> {
    let avatar_ids = sqlx::query_scalar!(
        "update users set avatar_id = null from report_snapshots
         where users.id = $1 and case_id = $2 and avatar_id = any(photo_ids)
         returning photo_ids",
        case.target_id,
        case.id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    discard_uploads(connection, &avatar_ids.unwrap_or_default()).await
}
