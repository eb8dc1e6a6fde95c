//! Anonymous answers to Asks, and their grade hints.

mod handlers;
pub mod queries;
mod schemas;
mod send;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(send::send_answer, handlers::list_answers))
        .routes(routes!(handlers::mark_answers_read))
        .routes(routes!(handlers::remove_answer))
        .routes(routes!(handlers::buy_answer_hint))
}
