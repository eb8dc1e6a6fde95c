//! The school directory: import from public data sets, and search.

mod handlers;
pub mod import;
pub mod queries;
pub mod schemas;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::search_schools))
}
