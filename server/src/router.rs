//! The routes of all features.

use axum::{Router, extract::DefaultBodyLimit};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{ApiError, ErrorCode},
    middleware::apply_middleware,
    state::AppState,
};

/// Fits the longest post with every character escaped. Photo routes set their own limit.
const MAX_JSON_BODY_BYTES: usize = 256 * 1024;

pub fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::account::router())
        .merge(crate::answers::router())
        .merge(crate::asks::router())
        .merge(crate::auth::router())
        .merge(crate::billing::router())
        .merge(crate::blocks::router())
        .merge(crate::board::router())
        .merge(crate::chat::router())
        .merge(crate::coins::router())
        .merge(crate::deletion::router())
        .merge(crate::export::router())
        .merge(crate::friends::router())
        .merge(crate::health::router())
        .merge(crate::inbox::router())
        .merge(crate::interests::router())
        .merge(crate::links::router())
        .merge(crate::moderation::router())
        .merge(crate::mutes::router())
        .merge(crate::notifications::router())
        .merge(crate::passkeys::router())
        .merge(crate::profile::router())
        .merge(crate::realtime::router())
        .merge(crate::reports::router())
        .merge(crate::schools::router())
        .merge(crate::uploads::router())
        .merge(crate::verifications::router())
        .merge(crate::votes::router())
}

pub fn build_router(state: AppState) -> Router {
    let router = Router::from(collect_routes())
        .fallback(async || ApiError::from(ErrorCode::NotFound))
        .method_not_allowed_fallback(async || ApiError::from(ErrorCode::MethodNotAllowed))
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .with_state(state);
    apply_middleware(router)
}
