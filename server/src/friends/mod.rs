//! Finding students of the same school, friend requests, friendships and invite links.

mod invites;
mod list_handlers;
mod list_queries;
mod relationship_handlers;
pub mod relationship_queries;
mod schemas;
mod search;
mod suggestions;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::invites::InviteCode;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_handlers::search_students))
        .routes(routes!(list_handlers::list_friends))
        .routes(routes!(list_handlers::list_received_friend_requests))
        .routes(routes!(list_handlers::list_sent_friend_requests))
        .routes(routes!(suggestions::list_friend_suggestions))
        .routes(routes!(
            relationship_handlers::send_friend_request,
            relationship_handlers::cancel_friend_request
        ))
        .routes(routes!(relationship_handlers::accept_friend_request))
        .routes(routes!(relationship_handlers::decline_friend_request))
        .routes(routes!(relationship_handlers::remove_friend))
        .routes(routes!(invites::create_invite))
        .routes(routes!(invites::get_invite_owner))
}
