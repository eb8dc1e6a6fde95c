//! The liveness and readiness probes.

use axum::{extract::State, http::StatusCode};
use sqlx::Connection;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, state::AppState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_liveness))
        .routes(routes!(check_readiness))
}

/// Succeeds while the process runs.
#[utoipa::path(get, path = "/health/live", security(()), responses((status = 204)))]
async fn check_liveness() -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Succeeds while the process reaches PostgreSQL.
#[utoipa::path(get, path = "/health/ready", security(()), responses((status = 204)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    state.pool.acquire().await?.ping().await?;
    Ok(StatusCode::NO_CONTENT)
}
