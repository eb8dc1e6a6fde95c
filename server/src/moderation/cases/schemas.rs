//! Request and response types for report cases and their decisions.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{CaseDetails, SnapshotContent};
use crate::{
    reports::schemas::{ReportReason, ReportTargetType},
    state::AppState,
    uploads::urls::Photo,
};

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_visibility", rename_all = "snake_case")]
pub enum ItemVisibility {
    Visible,
    Hidden,
    Deleted,
}

/// The reports on one item. It identifies no reporter, and no author of an anonymous item.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportCase {
    id: Uuid,
    target_type: ReportTargetType,
    is_anonymous: bool,
    is_urgent: bool,
    /// The time of the first report.
    created_at: DateTime<Utc>,
    report_count: i64,
    /// The most frequent reason first.
    reasons: Vec<ReportReason>,
    visibility: ItemVisibility,
    /// Each version that a reporter saw, oldest first. Empty after erasure or expiry.
    snapshots: Vec<ReportSnapshot>,
}

impl ReportCase {
    pub fn new(state: &AppState, details: CaseDetails) -> Self {
        let snapshots = details.snapshots.into_iter();
        Self {
            id: details.id,
            target_type: details.target_type,
            is_anonymous: details.is_anonymous,
            is_urgent: details.is_urgent,
            created_at: details.created_at,
            report_count: details.report_count,
            reasons: details.reasons,
            visibility: details.visibility,
            snapshots: snapshots
                .map(|content| ReportSnapshot::new(state, content))
                .collect(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportSnapshot {
    /// Null for an anonymous item.
    #[schema(required)]
    author_nickname: Option<String>,
    #[schema(required)]
    title: Option<String>,
    #[schema(required)]
    text: Option<String>,
    /// The title of a comment's post, or the text of an answer's Ask.
    #[schema(required)]
    parent_text: Option<String>,
    photos: Vec<Photo>,
}

impl ReportSnapshot {
    fn new(state: &AppState, content: SnapshotContent) -> Self {
        let photo_ids = content.photo_ids.into_iter();
        Self {
            author_nickname: content.author_nickname,
            title: content.title,
            text: content.text,
            parent_text: content.parent_text,
            photos: photo_ids.map(|id| Photo::new(state, id)).collect(),
        }
    }
}

/// Every action except `dismiss` hides the item; for a user, that removes the reported avatar.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "action", rename_all = "snake_case")]
pub enum CaseDecision {
    Dismiss,
    Hide,
    Suspend {
        duration: SuspensionDuration,
        /// Shown to the suspended student.
        reason: String,
    },
    /// Refused for an anonymous item, whose author the ID photo would name.
    RequirePhoto,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SuspensionDuration {
    OneDay,
    SevenDays,
    ThirtyDays,
    UntilLifted,
}

impl SuspensionDuration {
    pub fn compute_end(self, start: DateTime<Utc>) -> Option<DateTime<Utc>> {
        let day_count = match self {
            Self::OneDay => 1,
            Self::SevenDays => 7,
            Self::ThirtyDays => 30,
            Self::UntilLifted => return None,
        };
        Some(start + TimeDelta::days(day_count))
    }
}
