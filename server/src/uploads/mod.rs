//! Photos: upload, storage, attachment to an item, and download by signed URL.

pub mod attachments;
pub mod cleanup;
mod encoding;
mod handlers;
pub mod processor;
pub mod store;
pub mod urls;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::upload_photo))
        .routes(routes!(handlers::download_photo))
        .layer(DefaultBodyLimit::max(processor::MAX_PHOTO_FORM_BYTES))
}
