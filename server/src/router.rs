use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
};
use tower_http::trace::TraceLayer;
use tracing::Span;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{ApiError, ErrorCode},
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
    Router::from(collect_routes())
        .fallback(async || ApiError::from(ErrorCode::NotFound))
        .method_not_allowed_fallback(async || ApiError::from(ErrorCode::MethodNotAllowed))
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
        .with_state(state)
}

/// Logs the route template and not the URI, whose IDs and query could link a student to an item.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
