//! Request and response types for comments.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::VisibleComment;
use crate::{state::AppState, students::PublicProfile};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    id: Uuid,
    post_id: Uuid,
    text: String,
    /// Null for an anonymous comment, whoever asks.
    #[schema(required)]
    author: Option<PublicProfile>,
    /// The N of "Anonymous N", valid within one post. Null for a named comment and for one with
    /// the author label.
    #[schema(required)]
    pseudonym_number: Option<i32>,
    /// The post's author wrote the comment, and both are anonymous or both are named.
    has_author_label: bool,
    /// Whether the caller wrote the comment.
    is_author: bool,
    /// Only the author and moderators receive a hidden comment.
    hidden: bool,
    /// The comment is hidden by a moderator's decision, so no review is pending.
    is_removed: bool,
    created_at: DateTime<Utc>,
}

impl Comment {
    pub fn new(state: &AppState, comment: VisibleComment) -> Self {
        Self {
            id: comment.id,
            post_id: comment.post_id,
            text: comment.text,
            author: PublicProfile::from_nullable_columns(
                state,
                comment.author_id,
                comment.author_nickname,
                comment.author_avatar_id,
            ),
            pseudonym_number: comment.pseudonym_number,
            has_author_label: comment.has_author_label,
            is_author: comment.is_author,
            hidden: comment.hidden,
            is_removed: comment.is_removed,
            created_at: comment.created_at,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCommentRequest {
    pub client_id: Uuid,
    pub text: String,
    pub anonymous: bool,
}
