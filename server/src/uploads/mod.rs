//! Photos: upload, storage, attachment to an item, and download by signed URL.

pub mod attachments;
pub mod store;
pub mod urls;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
