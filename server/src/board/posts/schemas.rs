//! Request and response types for one post.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::VisiblePost;
use crate::{
    state::AppState,
    students::PublicProfile,
    uploads::{attachments::UploadPath, urls::Photo},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "post_category", rename_all = "lowercase")]
pub enum PostCategory {
    Exam,
    Event,
    General,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    id: Uuid,
    category: PostCategory,
    title: String,
    body: String,
    photos: Vec<Photo>,
    #[schema(required)]
    event_date: Option<NaiveDate>,
    /// Null for an anonymous post, whoever asks.
    #[schema(required)]
    author: Option<PublicProfile>,
    /// Whether the caller wrote the post.
    is_author: bool,
    /// Only the author and moderators receive a hidden post.
    hidden: bool,
    /// The post is hidden by a moderator's decision, so no review is pending.
    is_removed: bool,
    is_liked: bool,
    like_count: i32,
    /// The comments that are not hidden, including those that the caller's blocks and reports omit.
    comment_count: i32,
    created_at: DateTime<Utc>,
    #[schema(required)]
    edited_at: Option<DateTime<Utc>>,
}

impl Post {
    pub fn new(state: &AppState, post: VisiblePost) -> Self {
        let photo_ids = post.photo_ids.into_iter();
        Self {
            id: post.id,
            category: post.category,
            title: post.title,
            body: post.body,
            photos: photo_ids.map(|id| Photo::new(state, id)).collect(),
            event_date: post.event_date,
            author: PublicProfile::from_nullable_columns(
                state,
                post.author_id,
                post.author_nickname,
                post.author_avatar_id,
            ),
            is_author: post.is_author,
            hidden: post.hidden,
            is_removed: post.is_removed,
            is_liked: post.is_liked,
            like_count: post.like_count,
            comment_count: post.comment_count,
            created_at: post.created_at,
            edited_at: post.edited_at,
        }
    }
}

/// The part of a post that its author can edit.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostContent {
    pub category: PostCategory,
    pub title: String,
    pub body: String,
    /// In display order.
    #[serde(default)]
    #[schema(max_items = 4)]
    pub photo_urls: Vec<UploadPath>,
    /// For the categories `exam` and `event` only.
    pub event_date: Option<NaiveDate>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatePostRequest {
    pub client_id: Uuid,
    pub anonymous: bool,
    #[serde(flatten)]
    pub content: PostContent,
}
