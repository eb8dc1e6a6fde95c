//! HTTP handlers for creating a report.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries::{self, NewReport},
    rules::{AUTO_HIDE_REPORT_COUNT, is_takedown_request},
    schemas::{CreateReportRequest, ReportReceipt, ReportState, ReportTargetType},
    snapshots::{capture_snapshot, insert_snapshot},
    targets::{lock_target, set_target_hidden},
};
use crate::{
    auth::VerifiedStudent,
    chat::schemas::MessageVisibility,
    error::{ApiResult, ErrorCode},
    extract::Json,
    rate_limit::RateLimit,
    realtime::ServerEvent,
    state::AppState,
};

const REPORTS_PER_STUDENT: RateLimit = RateLimit {
    name: "reports_per_student",
    max_request_count: 60,
    window: TimeDelta::hours(1),
};

/// Reports another student's item that the caller can see, and hides it for the caller.
///
/// A repeated request returns the first receipt, or `already_reported` once a moderator has kept
/// the item.
#[utoipa::path(
    post,
    path = "/reports",
    request_body = CreateReportRequest,
    responses((status = 200, body = ReportReceipt))
)]
pub async fn create_report(
    State(state): State<AppState>,
    reporter: VerifiedStudent,
    Json(request): Json<CreateReportRequest>,
) -> ApiResult<Json<ReportReceipt>> {
    REPORTS_PER_STUDENT
        .count_request(&state, reporter.id)
        .await?;

    let target_id = request.target_id;
    let mut transaction = state.pool.begin().await?;
    lock_target(&mut transaction, target_id).await?;
    let existing_report =
        queries::find_existing_report(&mut transaction, reporter.id, target_id).await?;
    let is_takedown = match existing_report {
        Some(report) if report.state == ReportState::Dismissed => {
            return Err(ErrorCode::AlreadyReported.into());
        }
        Some(report) => report.is_takedown,
        None => store_report(&mut transaction, &reporter, &request, state.clock.now()).await?,
    };
    transaction.commit().await?;

    if request.target_type == ReportTargetType::Message {
        publish_hidden_message(&state, reporter.id, target_id).await?;
    }
    Ok(Json(ReportReceipt { is_takedown }))
}

/// Returns whether the report is a takedown.
async fn store_report(
    connection: &mut PgConnection,
    reporter: &VerifiedStudent,
    request: &CreateReportRequest,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let snapshot = capture_snapshot(connection, reporter.id, request, now)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let report = NewReport {
        reporter,
        request,
        is_takedown: is_takedown_request(request)
            && queries::is_takedown_available(connection, reporter, request.target_id, now).await?,
        created_at: now,
    };

    let is_anonymous = snapshot.author_nickname.is_none();
    let case_id = queries::upsert_open_case(connection, &report, is_anonymous).await?;
    insert_snapshot(connection, case_id, &snapshot, now).await?;
    let report_count = queries::insert_report(connection, case_id, &report).await?;
    if report.is_takedown || report_count >= AUTO_HIDE_REPORT_COUNT {
        // A message has one possible reporter, so this call returns no event to publish.
        set_target_hidden(connection, request.target_type, request.target_id, true).await?;
    }
    Ok(report.is_takedown)
}

/// Clears the message from each of the reporter's devices. Its sender receives no event.
async fn publish_hidden_message(state: &AppState, reporter_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    if let Some(thread_id) = queries::find_message_thread_id(&state.pool, id).await? {
        let event = ServerEvent::MessageHidden(MessageVisibility {
            id,
            thread_id,
            is_hidden: true,
        });
        state.hub.publish_event(&[reporter_id], &event);
    }
    Ok(())
}
