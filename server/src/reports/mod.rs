//! Students' reports. The reports on one item form a case, which `moderation` decides.

mod handlers;
mod queries;
mod rules;
pub mod schemas;
pub mod snapshots;
pub mod targets;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::create_report))
}
