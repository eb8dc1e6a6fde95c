//! The statement that checks and stores a batch of messages.

use chrono::SubsecRound;
use uuid::Uuid;

use super::{messages::MessageRow, schemas::Message};
use crate::{database::collect_column, error::ErrorCode, state::AppState};

pub struct NewMessage {
    pub thread_id: Uuid,
    pub sender_id: Uuid,
    pub session_id: Uuid,
    pub client_id: Uuid,
    pub text: Option<String>,
    pub photo_id: Option<Uuid>,
}

#[derive(Clone)]
pub enum AppendResult {
    Stored {
        message: Box<Message>,
        recipient_id: Uuid,
        recipient_unread_count: i32,
    },
    Duplicate,
    Refused(ErrorCode),
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "append_outcome", rename_all = "snake_case")]
enum AppendOutcome {
    Stored,
    Duplicate,
    NotFound,
    Suspended,
    NotFriends,
    UploadUnavailable,
}

/// Returns one result for each of `messages`, in the same order.
pub async fn append_messages(
    state: &AppState,
    messages: &[NewMessage],
) -> sqlx::Result<Vec<AppendResult>> {
    // PostgreSQL keeps microseconds, and the ack must equal what the history later returns.
    let created_at = state.clock.now().trunc_subsecs(6);
    let rows = sqlx::query!(
        r#"select outcome as "outcome!: AppendOutcome", message_id as "message_id!", recipient_id,
               sequence_number, recipient_unread_count
           from append_messages($1, $2, $3, $4, $5, $6)"#,
        &collect_column(messages, |message| message.thread_id),
        &collect_column(messages, |message| message.sender_id),
        &collect_column(messages, |message| message.client_id),
        collect_column(messages, |message| message.text.as_deref()) as _,
        collect_column(messages, |message| message.photo_id) as _,
        created_at,
    )
    .fetch_all(&state.pool)
    .await?;

    let results = rows
        .into_iter()
        .zip(messages)
        .map(|(row, message)| match row.outcome {
            AppendOutcome::Stored => {
                let stored_row = MessageRow {
                    id: row.message_id,
                    thread_id: message.thread_id,
                    sequence_number: row.sequence_number.unwrap_or_default(),
                    sender_id: message.sender_id,
                    client_id: message.client_id,
                    text: message.text.clone(),
                    photo_id: message.photo_id,
                    is_hidden: false,
                    created_at,
                };
                AppendResult::Stored {
                    message: Box::new(stored_row.into_message(state)),
                    recipient_id: row.recipient_id.unwrap_or_default(),
                    recipient_unread_count: row.recipient_unread_count.unwrap_or_default(),
                }
            }
            AppendOutcome::Duplicate => AppendResult::Duplicate,
            AppendOutcome::NotFound => AppendResult::Refused(ErrorCode::NotFound),
            AppendOutcome::Suspended => AppendResult::Refused(ErrorCode::Suspended),
            AppendOutcome::NotFriends => AppendResult::Refused(ErrorCode::NotFriends),
            AppendOutcome::UploadUnavailable => AppendResult::Refused(ErrorCode::UploadUnavailable),
        });
    Ok(results.collect())
}
