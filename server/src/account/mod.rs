//! What the app shows of the caller's own account on every screen.

mod badges;
pub mod me;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(me::get_me))
        .routes(routes!(badges::get_badges))
}
