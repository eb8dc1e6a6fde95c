//! Locking and hiding the item of a report.

use sqlx::PgConnection;
use uuid::Uuid;

use super::schemas::ReportTargetType;
use crate::{
    board::lock_parent_posts,
    chat::{VisibilityChange, set_message_hidden},
};

/// Serializes the reports and decisions on one item; take it before any row lock. The lock is
/// advisory, because the item's row may be deleted and its case may not exist yet.
pub async fn lock_target(connection: &mut PgConnection, target_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "select from pg_advisory_xact_lock(uuid_hash_extended($1, 0))",
        target_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Hides an item for all students, or restores it. A message returns an event to publish after the
/// commit. A user is never hidden.
pub async fn set_target_hidden(
    connection: &mut PgConnection,
    target_type: ReportTargetType,
    id: Uuid,
    is_hidden: bool,
) -> sqlx::Result<Option<VisibilityChange>> {
    let update = match target_type {
        ReportTargetType::Post => {
            sqlx::query!("update posts set hidden = $2 where id = $1", id, is_hidden)
        }
        ReportTargetType::Comment => {
            lock_parent_posts(connection, &[id]).await?;
            sqlx::query!(
                "update comments set hidden = $2 where id = $1",
                id,
                is_hidden
            )
        }
        ReportTargetType::Ask => {
            sqlx::query!("update asks set hidden = $2 where id = $1", id, is_hidden)
        }
        ReportTargetType::Answer => {
            sqlx::query!(
                "update answers set hidden = $2 where id = $1",
                id,
                is_hidden
            )
        }
        ReportTargetType::Message => {
            return set_message_hidden(connection, id, is_hidden)
                .await
                .map(Some);
        }
        ReportTargetType::User => return Ok(None),
    };
    update.execute(connection).await?;
    Ok(None)
}
