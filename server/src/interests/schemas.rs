//! Request and response types for sending and listing interests.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendInterestRequest {
    pub target_id: Uuid,
    /// A repeated request with the same value sends and charges nothing.
    pub client_id: Uuid,
}

/// An interest as its target sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInterest {
    pub id: Uuid,
    /// The sender's grade. Null if fewer than 3 students shared it when the interest was sent.
    #[schema(required)]
    pub grade_hint: Option<i16>,
    /// The end of the delivery interval in which the interest was sent.
    pub visible_at: DateTime<Utc>,
}
