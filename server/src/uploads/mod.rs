//! Photos: upload, storage, attachment to an item, and download by signed URL.

pub mod attachments;
pub mod body_limit;
pub mod cleanup;
mod encoding;
mod handlers;
pub mod processor;
pub mod store;
pub mod urls;

use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::upload_photo))
        .routes(routes!(handlers::download_photo))
        .layer(map_request(body_limit::raise_multipart_body_limit))
}
