//! HTTP handlers for report cases and their decisions.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries::{self, LockedCase},
    sanctions::{apply_sanctions, end_suspension},
    schemas::{CaseDecision, ReportCase},
};
use crate::{
    auth::Moderator,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    moderation::history::{
        queries::{NewAction, insert_action},
        schemas::ModerationActionKind,
    },
    notifications::create::{NewNotification, NotificationKind, create_notifications},
    pagination::{Cursor, Page, PageQuery},
    realtime::ServerEvent,
    reports::{
        schemas::{ReportState, ReportTargetType},
        targets::set_target_hidden,
    },
    state::AppState,
    text::MODERATION_REASON,
};

/// Lists the open cases of the caller's school: urgent ones first, then oldest first.
#[utoipa::path(
    get,
    path = "/moderation/cases",
    params(PageQuery),
    responses((status = 200, body = Page<ReportCase>))
)]
pub async fn list_report_cases(
    State(state): State<AppState>,
    moderator: Moderator,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<ReportCase>>> {
    let rows =
        queries::list_open_cases(&state.pool, moderator.school_id, query.get_lower_bound()).await?;
    let page = Page::from_rows(rows, |row| Cursor::new(row.created_at, row.id));
    Ok(Json(page.map(|row| ReportCase::new(&state, row))))
}

/// Decides an open case. Every later decision on it gets `already_decided`.
#[utoipa::path(
    post,
    path = "/moderation/cases/{id}/decision",
    params(("id" = Uuid, Path)),
    request_body = CaseDecision,
    responses((status = 204))
)]
pub async fn decide_report_case(
    State(state): State<AppState>,
    moderator: Moderator,
    Path(case_id): Path<Uuid>,
    Json(decision): Json<CaseDecision>,
) -> ApiResult<StatusCode> {
    let action = build_action(case_id, &decision, state.clock.now())?;
    let is_upheld = action.kind != ModerationActionKind::Dismiss;

    let mut transaction = state.pool.begin().await?;
    let case = queries::lock_case(&mut transaction, moderator.school_id, case_id).await?;
    if case.is_anonymous && action.kind == ModerationActionKind::RequirePhoto {
        return Err(ErrorCode::Forbidden.with_field("action"));
    }
    resolve_reports(&mut transaction, &case, is_upheld, action.created_at).await?;
    let author_id = queries::find_author_id(&mut transaction, &case).await?;
    let has_account_changed = match author_id {
        Some(author_id) => apply_sanctions(&mut transaction, &case, author_id, &action).await?,
        None => false,
    };
    let message_change = set_target_hidden(
        &mut transaction,
        case.target_type,
        case.target_id,
        is_upheld,
    )
    .await?;
    insert_action(&mut transaction, &moderator, &action).await?;
    transaction.commit().await?;

    if let Some(message_change) = message_change {
        message_change.publish(&state);
    }
    if has_account_changed {
        state
            .hub
            .publish_event(author_id.as_slice(), &ServerEvent::AccountChanged);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Lifts the suspension that was made through a case. The student's other suspensions continue.
#[utoipa::path(
    delete,
    path = "/moderation/cases/{id}/suspension",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn lift_suspension(
    State(state): State<AppState>,
    moderator: Moderator,
    Path(case_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let action = NewAction::for_case(ModerationActionKind::Lift, case_id, state.clock.now());

    let mut transaction = state.pool.begin().await?;
    let case = queries::lock_case(&mut transaction, moderator.school_id, case_id).await?;
    if !queries::has_suspension(&mut transaction, &case).await? {
        return Err(ErrorCode::NotFound.into());
    }
    insert_action(&mut transaction, &moderator, &action).await?;
    let student_id = end_suspension(&mut transaction, &action).await?;
    transaction.commit().await?;

    state
        .hub
        .publish_event(student_id.as_slice(), &ServerEvent::AccountChanged);
    Ok(StatusCode::NO_CONTENT)
}

fn build_action(
    case_id: Uuid,
    decision: &CaseDecision,
    now: DateTime<Utc>,
) -> ApiResult<NewAction<'_>> {
    let create_action = |kind| NewAction::for_case(kind, case_id, now);
    Ok(match decision {
        CaseDecision::Dismiss => create_action(ModerationActionKind::Dismiss),
        CaseDecision::Hide => create_action(ModerationActionKind::Hide),
        CaseDecision::RequirePhoto => create_action(ModerationActionKind::RequirePhoto),
        CaseDecision::Suspend { duration, reason } => NewAction {
            reason: Some(MODERATION_REASON.validate_format(reason)?),
            suspension_ends_at: duration.compute_end(now),
            ..create_action(ModerationActionKind::Suspend)
        },
    })
}

async fn resolve_reports(
    connection: &mut PgConnection,
    case: &LockedCase,
    is_upheld: bool,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let (report_state, kind) = if is_upheld {
        (ReportState::Actioned, NotificationKind::ReportRemoved)
    } else {
        (ReportState::Dismissed, NotificationKind::ReportKept)
    };
    let reporter_ids = queries::close_case(connection, case, report_state).await?;

    // The outcome of a report on a user would tell the reporter who is suspended.
    if case.target_type != ReportTargetType::User {
        let notification = NewNotification {
            kind,
            subject_id: None,
            visible_at: now,
        };
        create_notifications(connection, &reporter_ids, notification).await?;
    }
    Ok(())
}
