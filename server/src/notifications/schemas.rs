//! Request and response types for notifications and their read state.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::create::NotificationKind;
use crate::{card_color::CardColor, students::PublicProfile, votes::schemas::PollQuestion};

/// Holds neither the text nor the author of an anonymous item.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub is_read: bool,
    /// For a vote, answer or interest, the end of its delivery interval.
    pub visible_at: DateTime<Utc>,
    /// The vote, Ask or post that the notification opens.
    #[schema(required)]
    pub item_id: Option<Uuid>,
    /// The text of that Ask or the title of that post.
    #[schema(required)]
    pub item_text: Option<String>,
    /// The color of that Ask.
    #[schema(required)]
    pub color: Option<CardColor>,
    /// The question of that vote.
    #[schema(required)]
    pub question: Option<PollQuestion>,
    /// The student who acted under their nickname.
    #[schema(required)]
    pub actor: Option<PublicProfile>,
}

/// One or more notifications of `kind` joined `GET /notifications`.
#[derive(Serialize, ToSchema)]
pub struct NotificationArrival {
    pub kind: NotificationKind,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkNotificationsReadRequest {
    /// The `visibleAt` of the newest notification that the client has shown.
    pub last_visible_at: DateTime<Utc>,
}
