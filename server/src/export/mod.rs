//! A copy of the caller's own data. Of other students it holds only what the app shows the caller.

mod handlers;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::export_own_data))
}
