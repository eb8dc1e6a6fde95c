//! Interest signals: a Prime member tells a schoolmate, anonymously, that someone is interested.

mod handlers;
mod queries;
mod schemas;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        handlers::list_received_interests,
        handlers::send_interest
    ))
}
