//! Listing and removing the caller's passkeys.

use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{queries, schemas::PasskeyList};
use crate::{
    auth::AuthenticatedUser,
    error::ApiResult,
    extract::{Json, Path},
    state::AppState,
};

/// Lists the caller's passkeys, newest first.
#[utoipa::path(get, path = "/passkeys", responses((status = 200, body = PasskeyList)))]
pub async fn list_passkeys(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<PasskeyList>> {
    let items = queries::list_summaries(&state.pool, user.id).await?;
    Ok(Json(PasskeyList { items }))
}

/// Removes one of the caller's passkeys. Any other ID changes nothing.
#[utoipa::path(
    delete,
    path = "/passkeys/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_passkey(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_passkey(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
