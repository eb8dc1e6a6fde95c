//! Request and response types for threads and messages.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{error::ApiError, students::PublicProfile, uploads::urls::Photo};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub peer: PublicProfile,
    #[schema(required)]
    pub last_message: Option<Message>,
    pub unread_count: i32,
    /// True once the two are no longer friends.
    pub is_read_only: bool,
}

/// Has either `text` or `photo`, and neither when it is hidden.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// Counts the messages of the thread from 1, without gaps.
    pub sequence_number: i64,
    pub sender_id: Uuid,
    pub client_id: Uuid,
    #[schema(required)]
    pub text: Option<String>,
    #[schema(required)]
    pub photo: Option<Photo>,
    /// A moderator hid the message, or the caller reported it.
    pub is_hidden: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenThreadRequest {
    pub friend_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MessageRange {
    /// Only messages with a greater sequence number.
    pub after: Option<i64>,
    /// Only messages with a smaller sequence number.
    pub before: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    /// Newest first.
    pub items: Vec<Message>,
    /// The range has older messages than these.
    pub has_more: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkThreadReadRequest {
    /// The newest message that the caller has seen.
    pub sequence_number: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HiddenMessages {
    pub message_ids: Vec<Uuid>,
}

/// Has either `text` or `photoUrl`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendMessageRequest {
    pub thread_id: Uuid,
    /// A repeated value stores nothing and is acknowledged with the first message.
    pub client_id: Uuid,
    pub text: Option<String>,
    /// The path of an unattached upload: `/uploads/{id}`.
    pub photo_url: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum MessageAck {
    Stored(Message),
    Refused(MessageRefusal),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageRefusal {
    pub client_id: Uuid,
    pub error: ApiError,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageVisibility {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// False when the message was restored.
    pub is_hidden: bool,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadUnread {
    pub thread_id: Uuid,
    pub unread_count: i32,
    /// The newest message of the thread when `unreadCount` was computed.
    pub last_sequence_number: i64,
}
