//! Coin and Prime Coin balances.

mod history;
pub mod ledger;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(history::list_coin_transactions))
}
