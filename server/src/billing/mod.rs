//! The Prime subscription: signed store receipts, renewals and refunds.

mod handlers;
mod periods;
mod queries;
pub mod receipts;
pub mod renewals;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::submit_receipt))
}
