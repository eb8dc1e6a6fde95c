//! HTTP handlers for the review of ID photos.

use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    queries,
    schemas::{PendingVerification, VerificationDecision},
};
use crate::{
    auth::Moderator,
    error::ApiResult,
    extract::{Json, Path, Query},
    moderation::history::{
        queries::{NewAction, insert_action},
        schemas::ModerationActionKind,
    },
    notifications::create::{NewNotification, NotificationKind, create_notifications},
    pagination::{Cursor, Page, PageQuery},
    realtime::ServerEvent,
    state::AppState,
    text::MODERATION_REASON,
    uploads::{attachments::discard_uploads, store::delete_objects},
};

/// Lists the ID photos that wait for a decision at the caller's school, oldest first.
#[utoipa::path(
    get,
    path = "/moderation/verifications",
    params(PageQuery),
    responses((status = 200, body = Page<PendingVerification>))
)]
pub async fn list_pending_verifications(
    State(state): State<AppState>,
    moderator: Moderator,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<PendingVerification>>> {
    let rows = queries::list_queue(&state, moderator.school_id, query.get_lower_bound()).await?;
    let page = Page::from_rows(rows, |row| Cursor::new(row.created_at, row.id));
    Ok(Json(page))
}

/// Decides a pending verification and deletes its ID photo.
///
/// A decided verification gets `already_decided`, and one that the student replaced `not_found`.
#[utoipa::path(
    post,
    path = "/moderation/verifications/{id}/decision",
    params(("id" = Uuid, Path)),
    request_body = VerificationDecision,
    responses((status = 204))
)]
pub async fn decide_verification(
    State(state): State<AppState>,
    moderator: Moderator,
    Path(id): Path<Uuid>,
    Json(decision): Json<VerificationDecision>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let verification =
        queries::lock_pending_verification(&mut transaction, moderator.school_id, id).await?;

    let (action_kind, notification_kind, reason) = match &decision {
        VerificationDecision::Approve => {
            queries::approve_verification(&mut transaction, &verification).await?;
            (
                ModerationActionKind::Approve,
                NotificationKind::VerificationApproved,
                None,
            )
        }
        VerificationDecision::Reject { reason } => {
            let reason = MODERATION_REASON.validate_format(reason)?;
            queries::reject_verification(&mut transaction, &verification, reason).await?;
            (
                ModerationActionKind::Reject,
                NotificationKind::VerificationRejected,
                Some(reason),
            )
        }
    };
    let action = NewAction {
        kind: action_kind,
        case_id: None,
        verification_id: Some(id),
        reason,
        suspension_ends_at: None,
        created_at: now,
    };
    insert_action(&mut transaction, &moderator, &action).await?;
    let notification = NewNotification {
        kind: notification_kind,
        subject_id: None,
        visible_at: now,
    };
    create_notifications(&mut transaction, &[verification.user_id], notification).await?;
    let photo_ids = verification.photo_id.as_slice();
    discard_uploads(&mut transaction, photo_ids).await?;
    transaction.commit().await?;

    state
        .hub
        .publish_event(&[verification.user_id], &ServerEvent::AccountChanged);
    // A store failure is logged, and the cleanup job retries every discarded upload.
    delete_objects(&state.upload_store, photo_ids).await.ok();
    Ok(StatusCode::NO_CONTENT)
}
