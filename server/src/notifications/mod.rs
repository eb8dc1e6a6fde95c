//! The stored notification list and its delivery over the socket. The SQL function
//! `find_notification_content` decides for both, and for the badge, what a recipient sees.

pub mod create;
mod handlers;
pub mod jobs;
mod queries;
pub mod schemas;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_notifications))
        .routes(routes!(handlers::mark_notifications_read))
        .routes(routes!(handlers::mark_notification_read))
}
