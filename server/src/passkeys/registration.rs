//! The two requests that register a passkey.

use anyhow::Context;
use axum::extract::State;
use chrono::TimeDelta;
use webauthn_rs_proto::ResidentKeyRequirement;

use super::{
    ceremonies::{consume_ceremony, save_ceremony},
    queries,
    relying_party::{build_verification_refusal, get_relying_party},
    schemas::{FinishPasskeyRegistrationRequest, PasskeyRegistrationChallenge, PasskeySummary},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    extract::Json,
    rate_limit::RateLimit,
    state::AppState,
};

const MAX_PASSKEY_COUNT: usize = 10;

/// The limit of the WebAuthn specification.
const MAX_CREDENTIAL_ID_BYTES: usize = 1023;

const REGISTRATIONS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "passkey_registrations_per_account",
    max_request_count: 20,
    window: TimeDelta::hours(1),
};

/// Issues the challenge for a new passkey. It is valid for one attempt within 5 minutes.
#[utoipa::path(
    post,
    path = "/auth/passkey/register/start",
    responses((status = 200, body = PasskeyRegistrationChallenge))
)]
pub async fn start_passkey_registration(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<PasskeyRegistrationChallenge>> {
    REGISTRATIONS_PER_ACCOUNT
        .count_request(&state, user.id)
        .await?;
    let queries::PasskeyOwner {
        email,
        credential_ids,
    } = queries::load_owner(&state.pool, user.id).await?;
    // A refusal at the finish would leave the phone with a passkey that cannot sign in.
    if credential_ids.len() >= MAX_PASSKEY_COUNT {
        return Err(ErrorCode::TooManyPasskeys.into());
    }

    let (challenge, ceremony) = get_relying_party(&state)?
        .start_passkey_registration(user.id, &email, &email, Some(credential_ids))
        .context("cannot create a registration challenge")?;
    // webauthn-rs discourages discoverable credentials, but sign-in without an email needs one.
    let mut options = challenge.public_key;
    let selection = options.authenticator_selection.get_or_insert_default();
    selection.resident_key = Some(ResidentKeyRequirement::Required);
    selection.require_resident_key = true;

    Ok(Json(PasskeyRegistrationChallenge {
        ceremony_id: save_ceremony(&state, Some(user.id), &ceremony).await?,
        options,
    }))
}

/// Verifies the authenticator's response and stores the passkey.
#[utoipa::path(
    post,
    path = "/auth/passkey/register/finish",
    request_body = FinishPasskeyRegistrationRequest,
    responses((status = 200, body = PasskeySummary))
)]
pub async fn finish_passkey_registration(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<FinishPasskeyRegistrationRequest>,
) -> ApiResult<Json<PasskeySummary>> {
    let ceremony = consume_ceremony(&state, Some(user.id), request.ceremony_id).await?;
    let passkey = get_relying_party(&state)?
        .finish_passkey_registration(&request.credential, &ceremony)
        .map_err(build_verification_refusal)?;
    if passkey.cred_id().len() > MAX_CREDENTIAL_ID_BYTES {
        return Err(ErrorCode::InvalidPasskey.into());
    }

    let now = state.clock.now();
    let summary = queries::insert_passkey(&state.pool, user.id, &passkey, request.platform, now)
        .await?
        .ok_or(ErrorCode::InvalidPasskey)?;
    Ok(Json(summary))
}
