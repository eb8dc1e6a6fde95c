//! The call through which other features store a notification.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    Vote,
    Ask,
    Answer,
    Comment,
    Interest,
    FriendRequest,
    FriendAccepted,
    VerificationApproved,
    VerificationRejected,
    ReportRemoved,
    ReportKept,
}

pub struct NewNotification {
    /// Not `Vote`: a row of `votes` is its own notification.
    pub kind: NotificationKind,
    /// By `kind`: the Ask, answer, comment or interest, or the other student of a friend request.
    pub subject_id: Option<Uuid>,
    /// For an answer or interest, the `visible_at` of that item.
    pub visible_at: DateTime<Utc>,
}

/// Stores one notification per recipient, in the transaction that writes its subject. A job
/// publishes them once `visible_at` has passed.
pub async fn create_notifications(
    connection: &mut PgConnection,
    recipient_ids: &[Uuid],
    notification: NewNotification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into notifications (user_id, kind, subject_id, visible_at)
         select unnest($1::uuid[]), $2, $3, $4",
        recipient_ids,
        notification.kind as NotificationKind,
        notification.subject_id,
        notification.visible_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
