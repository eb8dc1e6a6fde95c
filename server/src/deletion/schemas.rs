//! Request and response types for deletion requests.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionPreview {
    /// Whether the caller wrote an answer, an anonymous post or an anonymous comment.
    pub has_anonymous_text: bool,
    pub erasure_delay_days: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateDeletionRequest {
    /// If false, the caller's answers and anonymous posts and comments stay, linked to no account.
    pub erases_anonymous_text: bool,
}
