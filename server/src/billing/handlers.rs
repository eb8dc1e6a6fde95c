//! HTTP handlers for receipts and Prime periods.

use axum::extract::State;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;

use super::periods::record_receipt;
use crate::{
    account::me::{Me, load_me},
    auth::AuthenticatedUser,
    error::ApiResult,
    extract::Json,
    rate_limit::RateLimit,
    realtime::ServerEvent,
    state::AppState,
};

/// The app sends its current receipt on every launch.
const RECEIPTS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "receipts_per_account",
    max_request_count: 60,
    window: TimeDelta::minutes(10),
};

#[derive(Deserialize, ToSchema)]
pub struct SubmitReceiptRequest {
    /// A JWS in compact serialization.
    receipt: String,
}

/// Applies the receipt of a purchase, renewal or refund, once per transaction.
///
/// The caller need not be verified, since the store also charges during a change of school.
#[utoipa::path(
    post,
    path = "/billing/receipt",
    request_body = SubmitReceiptRequest,
    responses((status = 200, body = Me))
)]
pub async fn submit_receipt(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<SubmitReceiptRequest>,
) -> ApiResult<Json<Me>> {
    RECEIPTS_PER_ACCOUNT.count_request(&state, user.id).await?;
    let receipt = state
        .receipt_verifier
        .verify_receipt(&request.receipt, user.id)?;

    let mut transaction = state.pool.begin().await?;
    let has_changed = record_receipt(&mut transaction, &receipt, state.clock.now()).await?;
    transaction.commit().await?;

    if has_changed {
        state
            .hub
            .publish_event(&[user.id], &ServerEvent::AccountChanged);
    }
    Ok(Json(load_me(&state, user.id).await?))
}
