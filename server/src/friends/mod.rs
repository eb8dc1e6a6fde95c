//! Finding students of the same school, friend requests, friendships and invite links.

mod invites;
mod lists;
pub mod relationships;
mod schemas;
mod search;
mod suggestions;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::invites::InviteCode;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(lists::handlers::search_students))
        .routes(routes!(lists::handlers::list_friends))
        .routes(routes!(lists::handlers::list_received_friend_requests))
        .routes(routes!(lists::handlers::list_sent_friend_requests))
        .routes(routes!(suggestions::list_friend_suggestions))
        .routes(routes!(
            relationships::handlers::send_friend_request,
            relationships::handlers::cancel_friend_request
        ))
        .routes(routes!(relationships::handlers::accept_friend_request))
        .routes(routes!(relationships::handlers::decline_friend_request))
        .routes(routes!(relationships::handlers::remove_friend))
        .routes(routes!(invites::create_invite))
        .routes(routes!(invites::get_invite_owner))
}
