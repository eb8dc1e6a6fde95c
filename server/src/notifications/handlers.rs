//! HTTP handlers for notifications and their read state.

use axum::{extract::State, http::StatusCode};
use chrono::DateTime;
use uuid::Uuid;

use super::{
    queries,
    schemas::{MarkNotificationsReadRequest, Notification},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    pagination::{Cursor, Page, PageQuery},
    state::AppState,
};

/// Lists the caller's notifications of the last 30 days, newest first. An account that is not a
/// verified student gets only the results of its verifications.
#[utoipa::path(
    get,
    path = "/notifications",
    params(PageQuery),
    responses((status = 200, body = Page<Notification>))
)]
pub async fn list_notifications(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    let notifications =
        queries::list_visible_notifications(&state, user.id, query.get_upper_bound()).await?;
    Ok(Json(Page::from_rows(notifications, |notification| {
        Cursor::new(notification.visible_at, notification.id)
    })))
}

/// Marks the caller's notifications up to `lastVisibleAt` read. Votes and answers stay unread.
#[utoipa::path(
    post,
    path = "/notifications/read",
    request_body = MarkNotificationsReadRequest,
    responses((status = 204))
)]
pub async fn mark_notifications_read(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<MarkNotificationsReadRequest>,
) -> ApiResult<StatusCode> {
    let last_visible_at = request
        .last_visible_at
        .clamp(DateTime::UNIX_EPOCH, state.clock.now());
    queries::mark_read_until(&state.pool, user.id, last_visible_at).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks one notification of the caller read.
#[utoipa::path(
    post,
    path = "/notifications/{id}/read",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn mark_notification_read(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(notification_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::mark_read(&state.pool, user.id, notification_id, state.clock.now()).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(StatusCode::NO_CONTENT)
}
