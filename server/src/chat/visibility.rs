//! Hiding and restoring messages.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::schemas::MessageVisibility;
use crate::{realtime::ServerEvent, state::AppState};

/// The `message:hidden` event of a change and its recipients. Empty for an erased message.
#[must_use = "call `publish` after the commit"]
pub struct VisibilityChange(Option<(Vec<Uuid>, MessageVisibility)>);

impl VisibilityChange {
    pub fn publish(self, state: &AppState) {
        if let Some((user_ids, visibility)) = self.0 {
            state
                .hub
                .publish_event(&user_ids, &ServerEvent::MessageHidden(visibility));
        }
    }
}

/// Hides a message for both members, or restores it. Dismissing a report counts as restoring.
pub async fn set_message_hidden(
    connection: &mut PgConnection,
    message_id: Uuid,
    is_hidden: bool,
) -> sqlx::Result<VisibilityChange> {
    let row = sqlx::query!(
        r#"with changed as (
               update messages set hidden = $2 where id = $1 and hidden <> $2 returning id
           )
           select thread_id, sender_id, thread.peer_id as "recipient_id!",
               exists (select from changed) as "has_changed!"
           from messages
           join member_threads as thread on thread.id = thread_id and thread.member_id = sender_id
           where messages.id = $1"#,
        message_id,
        is_hidden,
    )
    .fetch_optional(connection)
    .await?;

    Ok(VisibilityChange(row.map(|row| {
        let mut user_ids = vec![row.recipient_id];
        // An event about an unchanged message would tell its sender that it was reported.
        if row.has_changed {
            user_ids.push(row.sender_id);
        }
        (
            user_ids,
            MessageVisibility {
                id: message_id,
                thread_id: row.thread_id,
                is_hidden,
            },
        )
    })))
}

pub async fn list_hidden_message_ids(pool: &PgPool, viewer_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"select messages.id as "id!" from member_threads as thread
           join messages on thread_id = thread.id and hidden
           where member_id = $1
           union
           select messages.id from reported_items
           join messages on messages.id = target_id
           where reporter_id = $1"#,
        viewer_id,
    )
    .fetch_all(pool)
    .await
}
