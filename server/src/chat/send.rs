//! Handles `message:send`.

use uuid::Uuid;

use super::{
    append::{AppendResult, NewMessage},
    messages::load_sent_message,
    schemas::{Message, MessageAck, MessageRefusal, SendMessageRequest},
    threads::find_recipient_unread,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    realtime::ServerEvent,
    state::AppState,
    text,
    uploads::attachments::UploadPath,
};

pub async fn send_message(
    state: &AppState,
    sender_id: Uuid,
    session_id: Uuid,
    request: SendMessageRequest,
) -> MessageAck {
    let client_id = request.client_id;
    match store_message(state, sender_id, session_id, request).await {
        Ok(message) => MessageAck::Stored(message),
        Err(error) => MessageAck::Refused(MessageRefusal { client_id, error }),
    }
}

async fn store_message(
    state: &AppState,
    sender_id: Uuid,
    session_id: Uuid,
    request: SendMessageRequest,
) -> ApiResult<Message> {
    state.message_rate_limiter.count_message(sender_id)?;
    let SendMessageRequest {
        thread_id,
        client_id,
        ..
    } = request;
    let (text, photo_id) = validate_content(state, request)?;

    let message = NewMessage {
        thread_id,
        sender_id,
        session_id,
        client_id,
        text,
        photo_id,
    };
    match state.message_queue.write_message(message).await? {
        AppendResult::Stored { message, .. } => Ok(*message),
        AppendResult::Duplicate => handle_duplicate(state, sender_id, client_id).await,
        AppendResult::Refused(code) => Err(code.into()),
    }
}

/// Returns the trimmed text or the upload ID.
fn validate_content(
    state: &AppState,
    request: SendMessageRequest,
) -> ApiResult<(Option<String>, Option<Uuid>)> {
    match (request.text, request.photo_url) {
        (Some(text), None) => {
            let text = text::MESSAGE.validate_text(&text, &state.text_filter)?;
            Ok((Some(text.to_owned()), None))
        }
        (None, Some(path)) => {
            let UploadPath(upload_id) = UploadPath::try_from(path).map_err(|reason| {
                ErrorCode::InvalidRequest
                    .with_field("photoUrl")
                    .with_message(reason)
            })?;
            Ok((None, Some(upload_id)))
        }
        _ => Err(ApiError::from(ErrorCode::InvalidRequest)
            .with_message("expected exactly one of text and photoUrl")),
    }
}

/// The process that stored the message may have died before publishing it. `thread:unread` is safe
/// to repeat, and its sequence number makes the recipient catch up.
async fn handle_duplicate(
    state: &AppState,
    sender_id: Uuid,
    client_id: Uuid,
) -> ApiResult<Message> {
    let message = load_sent_message(state, sender_id, client_id).await?;
    if let Some((recipient_id, unread)) =
        find_recipient_unread(&state.pool, sender_id, message.thread_id).await?
    {
        state
            .hub
            .publish_event(&[recipient_id], &ServerEvent::ThreadUnread(unread));
    }
    Ok(message)
}
