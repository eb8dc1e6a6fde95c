//! The moderators' queues, decisions and history, and the operator's commands.
//!
//! No response or refusal depends on the account of an anonymous item's author.

mod cases;
mod history;
pub mod operator;
mod queue_counts;
mod verifications;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(queue_counts::get_queue_counts))
        .routes(routes!(cases::handlers::list_report_cases))
        .routes(routes!(cases::handlers::decide_report_case))
        .routes(routes!(cases::handlers::lift_suspension))
        .routes(routes!(verifications::handlers::list_pending_verifications))
        .routes(routes!(verifications::handlers::decide_verification))
        .routes(routes!(history::handlers::list_moderation_actions))
        .routes(routes!(history::handlers::list_active_suspensions))
}
