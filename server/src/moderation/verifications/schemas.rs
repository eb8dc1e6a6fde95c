//! Request and response types for the review of ID photos.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// Holds no user ID, nickname or email: the decision needs only the photo and the claimed class.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingVerification {
    pub id: Uuid,
    pub photo_url: String,
    pub grade: i16,
    pub class_no: i16,
    pub is_required_by_moderator: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "snake_case")]
pub enum VerificationDecision {
    Approve,
    Reject {
        /// Shown to the student.
        reason: String,
    },
}
