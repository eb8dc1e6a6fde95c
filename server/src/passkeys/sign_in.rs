//! The two requests of a passkey sign-in.

use anyhow::Context;
use axum::extract::State;
use chrono::TimeDelta;

use super::{
    ceremonies::{consume_ceremony, save_ceremony},
    queries,
    relying_party::{build_verification_refusal, get_relying_party},
    schemas::{FinishPasskeySignInRequest, PasskeySignInChallenge},
};
use crate::{
    auth::{
        UserStatus, client_address::ClientAddress, schemas::SessionTokens, sessions::create_session,
    },
    error::{ApiResult, ErrorCode},
    extract::Json,
    rate_limit::RateLimit,
    state::AppState,
};

/// A school of 1,000 students shares one IP address.
const SIGN_INS_PER_IP_ADDRESS: RateLimit = RateLimit {
    name: "passkey_sign_ins_per_ip_address",
    max_request_count: 3000,
    window: TimeDelta::hours(1),
};

/// Issues a sign-in challenge that names no account. It is valid for one attempt within 5 minutes.
#[utoipa::path(
    post,
    path = "/auth/passkey/sign-in/start",
    security(()),
    responses((status = 200, body = PasskeySignInChallenge))
)]
pub async fn start_passkey_sign_in(
    State(state): State<AppState>,
    ClientAddress(ip_address): ClientAddress,
) -> ApiResult<Json<PasskeySignInChallenge>> {
    SIGN_INS_PER_IP_ADDRESS
        .count_request(&state, ip_address)
        .await?;
    let (challenge, ceremony) = get_relying_party(&state)?
        .start_discoverable_authentication()
        .context("cannot create a sign-in challenge")?;

    Ok(Json(PasskeySignInChallenge {
        ceremony_id: save_ceremony(&state, None, &ceremony).await?,
        options: challenge.public_key,
    }))
}

/// Exchanges a signed challenge for a session.
#[utoipa::path(
    post,
    path = "/auth/passkey/sign-in/finish",
    security(()),
    request_body = FinishPasskeySignInRequest,
    responses((status = 200, body = SessionTokens))
)]
pub async fn finish_passkey_sign_in(
    State(state): State<AppState>,
    Json(request): Json<FinishPasskeySignInRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let relying_party = get_relying_party(&state)?;
    let ceremony = consume_ceremony(&state, None, request.ceremony_id).await?;
    let (user_id, credential_id) = relying_party
        .identify_discoverable_authentication(&request.credential)
        .map_err(build_verification_refusal)?;

    let mut transaction = state.pool.begin().await?;
    let mut passkey = queries::lock_passkey(&mut transaction, user_id, credential_id)
        .await?
        .ok_or(ErrorCode::InvalidPasskey)?;
    let result = relying_party
        .finish_discoverable_authentication_v2(&request.credential, ceremony, &passkey.credential.0)
        .map_err(build_verification_refusal)?;
    if passkey.owner_status == UserStatus::Deleting {
        return Err(ErrorCode::AccountDeleting.into());
    }
    passkey.credential.update_credential(&result);
    queries::record_use(&mut transaction, &passkey, state.clock.now()).await?;
    transaction.commit().await?;

    Ok(Json(create_session(&state, user_id).await?))
}
