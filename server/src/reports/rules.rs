//! When a report hides its item, and when it is urgent.

use chrono::TimeDelta;

use super::schemas::{CreateReportRequest, ReportReason, ReportTargetType};

/// The number of open reports that hides an item until a moderator decides.
pub const AUTO_HIDE_REPORT_COUNT: i64 = 3;

/// The minimum time between two takedowns by one student.
pub const TAKEDOWN_INTERVAL: TimeDelta = TimeDelta::days(1);

/// A takedown is a single report that hides its item for all students, pending review.
pub fn is_takedown_request(request: &CreateReportRequest) -> bool {
    request.reason == ReportReason::AboutMe
        && matches!(
            request.target_type,
            ReportTargetType::Post | ReportTargetType::Comment
        )
}

/// Urgent cases precede all others in the moderators' queue.
pub fn is_urgent_reason(reason: ReportReason) -> bool {
    matches!(
        reason,
        ReportReason::Threat | ReportReason::SelfHarm | ReportReason::Sexual
    )
}
