//! Asks: questions that a student puts to friends by name. `answers` holds the replies.

mod handlers;
mod queries;
mod schemas;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::queries::{ASK_FEED_QUERY, FriendAskRow};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_ask))
        .routes(routes!(handlers::list_friend_asks))
        .routes(routes!(handlers::list_own_asks))
        .routes(routes!(handlers::get_ask, handlers::delete_ask))
}
