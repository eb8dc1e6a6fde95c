//! Queries that read messages.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use uuid::Uuid;

use super::schemas::{Message, MessagePage, MessageRange};
use crate::{state::AppState, uploads::urls::Photo};

const MESSAGE_PAGE_SIZE: usize = 50;

#[derive(Deserialize)]
pub struct MessageRow {
    pub id: Uuid,
    pub thread_id: Uuid,
    pub sequence_number: i64,
    pub sender_id: Uuid,
    pub client_id: Uuid,
    pub text: Option<String>,
    pub photo_id: Option<Uuid>,
    /// Hidden by a moderator or reported by the viewer.
    pub is_hidden: bool,
    pub created_at: DateTime<Utc>,
}

impl MessageRow {
    /// Every `Message` is built here, so that none carries hidden content.
    pub fn into_message(self, state: &AppState) -> Message {
        let (text, photo_id) = if self.is_hidden {
            (None, None)
        } else {
            (self.text, self.photo_id)
        };
        Message {
            id: self.id,
            thread_id: self.thread_id,
            sequence_number: self.sequence_number,
            sender_id: self.sender_id,
            client_id: self.client_id,
            text,
            photo: photo_id.map(|upload_id| Photo::new(state, upload_id)),
            is_hidden: self.is_hidden,
            created_at: self.created_at,
        }
    }
}

pub async fn load_message_page(
    state: &AppState,
    viewer_id: Uuid,
    thread_id: Uuid,
    range: MessageRange,
) -> sqlx::Result<MessagePage> {
    let rows = sqlx::query_as!(
        MessageRow,
        r#"select id, thread_id, sequence_number, sender_id, client_id, text, photo_id, created_at,
               hidden or exists (
                   select from reported_items where reporter_id = $1 and target_id = messages.id
               ) as "is_hidden!"
           from messages
           where thread_id = $2 and sequence_number > $3 and sequence_number < $4
           order by sequence_number desc
           limit $5"#,
        viewer_id,
        thread_id,
        range.after.unwrap_or(0),
        range.before.unwrap_or(i64::MAX),
        MESSAGE_PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;

    Ok(MessagePage {
        has_more: rows.len() > MESSAGE_PAGE_SIZE,
        items: rows
            .into_iter()
            .take(MESSAGE_PAGE_SIZE)
            .map(|row| row.into_message(state))
            .collect(),
    })
}

pub async fn load_sent_message(
    state: &AppState,
    sender_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Message> {
    let row = sqlx::query_as!(
        MessageRow,
        "select id, thread_id, sequence_number, sender_id, client_id, text, photo_id, created_at,
             hidden as is_hidden
         from messages
         where sender_id = $1 and client_id = $2",
        sender_id,
        client_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(row.into_message(state))
}
