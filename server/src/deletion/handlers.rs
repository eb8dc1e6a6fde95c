//! HTTP handlers for deletion requests.

use axum::{extract::State, http::StatusCode};

use super::{
    ERASURE_DELAY, queries,
    schemas::{CreateDeletionRequest, DeletionPreview},
};
use crate::{
    auth::AuthenticatedUser, error::ApiResult, extract::Json, state::AppState,
    verifications::queries::withdraw_pending_verification,
};

/// Returns what the confirmation of a deletion request has to say and to ask.
#[utoipa::path(
    get,
    path = "/deletion-requests/preview",
    responses((status = 200, body = DeletionPreview))
)]
pub async fn get_deletion_preview(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<DeletionPreview>> {
    Ok(Json(DeletionPreview {
        has_anonymous_text: queries::has_anonymous_text(&state.pool, user.id).await?,
        erasure_delay_days: ERASURE_DELAY.num_days(),
    }))
}

/// Closes the caller's account and schedules its erasure.
///
/// Every session and socket ends, and the profile and named content are hidden. Anonymous items do
/// not change before the erasure.
#[utoipa::path(
    post,
    path = "/deletion-requests",
    request_body = CreateDeletionRequest,
    responses((status = 204))
)]
pub async fn create_deletion_request(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<CreateDeletionRequest>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    queries::close_account(&mut transaction, user.id).await?;
    withdraw_pending_verification(&mut transaction, user.id).await?;
    queries::insert_deletion_request(&mut transaction, user.id, &request, now).await?;
    transaction.commit().await?;

    state.hub.close_user_sockets(user.id);
    Ok(StatusCode::NO_CONTENT)
}
