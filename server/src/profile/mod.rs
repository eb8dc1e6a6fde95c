//! A student's own profile: Profile Setup, later edits and nickname availability.

mod handlers;
pub mod nickname;
mod queries;
mod schemas;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::check_nickname_availability))
        .routes(routes!(handlers::create_profile))
        .routes(routes!(handlers::update_profile))
}
