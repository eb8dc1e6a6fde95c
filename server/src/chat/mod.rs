//! One-to-one chat: threads and history over HTTP, and the sends that arrive on the socket.

mod append;
mod handlers;
mod messages;
mod rate_limiter;
pub mod schemas;
mod send;
mod threads;
mod visibility;
mod writer;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    rate_limiter::{MessageRateLimiter, prune_rate_limiter},
    send::send_message,
    visibility::{VisibilityChange, set_message_hidden},
    writer::{MessageQueue, spawn_message_writers},
};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_threads, handlers::open_thread))
        .routes(routes!(handlers::get_thread))
        .routes(routes!(handlers::list_messages))
        .routes(routes!(handlers::mark_thread_read))
        .routes(routes!(handlers::list_hidden_messages))
}
