//! Request and response types for the log of moderator actions.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::moderation::cases::schemas::ReportCase;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action_kind", rename_all = "snake_case")]
pub enum ModerationActionKind {
    Hide,
    Dismiss,
    Suspend,
    RequirePhoto,
    Lift,
    Approve,
    Reject,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationAction {
    pub id: Uuid,
    pub kind: ModerationActionKind,
    /// Null after the moderator's account is erased.
    #[schema(required)]
    pub moderator_email: Option<String>,
    /// Null for `approve` and `reject`.
    #[schema(required)]
    pub report_case: Option<ReportCase>,
    /// Set for `suspend` and `reject`.
    #[schema(required)]
    pub reason: Option<String>,
    /// For `suspend`; null means until lifted.
    #[schema(required)]
    pub suspension_ends_at: Option<DateTime<Utc>>,
    /// Describes this action's suspension alone, and no other suspension of the student.
    pub is_suspension_active: bool,
    pub created_at: DateTime<Utc>,
}
