//! Polls and the casting of votes. `inbox` serves the votes that a student received.

mod draw;
mod handlers;
mod polls;
mod queries;
mod questions;
mod round;
pub mod schemas;
mod writer;

use chrono::TimeDelta;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    questions::QuestionCache,
    writer::{VOTE_WRITER_COUNT, VoteQueue, spawn_vote_writers},
};
use crate::state::AppState;

/// The span of "this week". A rolling window needs no time zone.
pub const RECENT_VOTE_WINDOW: TimeDelta = TimeDelta::days(7);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_next_poll))
        .routes(routes!(handlers::shuffle_poll))
        .routes(routes!(handlers::skip_poll))
        .routes(routes!(handlers::cast_vote))
}
