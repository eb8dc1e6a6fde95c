//! The votes that a student received, and their hints. No query of this module reads `voter_id` or
//! `option_ids`.

mod handlers;
mod hints;
mod queries;
mod schemas;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    queries::{INBOX_QUERY, StoredVote},
    schemas::ReceivedVote,
};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_received_votes))
        .routes(routes!(handlers::get_inbox_summary))
        .routes(routes!(handlers::mark_inbox_read))
        .routes(routes!(handlers::get_received_vote))
        .routes(routes!(handlers::mark_vote_read))
        .routes(routes!(handlers::buy_class_hint))
        .routes(routes!(handlers::buy_letter_hint))
}
