//! The layers around every route of the public listener.

use std::{any::Any, time::Duration};

use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::{HeaderName, HeaderValue, header::CACHE_CONTROL},
    middleware::{Next, from_fn},
    response::{IntoResponse, Response},
};
use tokio::time::timeout;
use tower::ServiceBuilder;
use tower_http::{ServiceBuilderExt, catch_panic::CatchPanicLayer, trace::TraceLayer};
use tracing::Span;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    extract::is_multipart,
    monitoring::record_request,
};

const REQUEST_ID: HeaderName = HeaderName::from_static("x-request-id");
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// Includes the 120 s in which a photo must arrive.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(180);

pub fn apply_middleware(router: Router) -> Router {
    router.layer(
        ServiceBuilder::new()
            // The caller's own ID is replaced: in a log, it could identify the caller.
            .override_request_header(REQUEST_ID, generate_request_id)
            .propagate_request_id(REQUEST_ID)
            .insert_response_header_if_not_present(
                CACHE_CONTROL,
                HeaderValue::from_static("no-store"),
            )
            .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
            .layer(from_fn(record_request))
            .layer(from_fn(enforce_timeout))
            .layer(CatchPanicLayer::custom(build_panic_response)),
    )
}

fn generate_request_id(_request: &Request) -> Option<HeaderValue> {
    Uuid::new_v4().to_string().try_into().ok()
}

/// Logs the route template and not the URI, whose IDs and query could link a student to an item.
/// The span has the error level, so that no `RUST_LOG` level removes it from an error.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    let id = &request.headers()[REQUEST_ID];
    tracing::error_span!("request", ?id, method = %request.method(), route)
}

async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    let duration = if is_multipart(&request) {
        UPLOAD_TIMEOUT
    } else {
        REQUEST_TIMEOUT
    };
    timeout(duration, next.run(request)).await.map_err(|_| {
        ApiError::from(ErrorCode::ServiceUnavailable)
            .with_message(format!("the request did not complete within {duration:?}"))
    })
}

/// The panic hook has already written the message and its location to stderr.
fn build_panic_response(_payload: Box<dyn Any + Send>) -> Response {
    ApiError::from(ErrorCode::Internal).into_response()
}
