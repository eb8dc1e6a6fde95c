//! Blocking. Other features apply a block by reading the `blocked_pairs` view.

mod handlers;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_blocked_students))
        .routes(routes!(handlers::block_student, handlers::unblock_student))
}
