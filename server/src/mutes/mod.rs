//! The two ways in which the owner of an Ask filters its answers.

mod senders;
mod words;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(senders::mute_sender))
        .routes(routes!(senders::list_sender_mutes))
        .routes(routes!(senders::delete_sender_mute))
        .routes(routes!(words::list_muted_words, words::add_muted_word))
        .routes(routes!(words::delete_muted_word))
}
