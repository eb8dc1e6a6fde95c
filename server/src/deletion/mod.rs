//! A deletion request closes an account at once. A job erases its data `ERASURE_DELAY` later.

mod content;
pub mod erasure;
mod handlers;
mod moderation_records;
mod queries;
mod schemas;
mod votes;

use chrono::TimeDelta;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

/// Keeps the changes to anonymous items from coinciding with the disappearance of the profile.
pub const ERASURE_DELAY: TimeDelta = TimeDelta::days(7);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_deletion_request))
        .routes(routes!(handlers::get_deletion_preview))
}
