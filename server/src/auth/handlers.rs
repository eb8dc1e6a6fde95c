//! HTTP handlers for email sign-in and sessions.

use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;

use super::{
    UserStatus,
    client_address::ClientAddress,
    code_email::send_code_email,
    email_address::parse_email_address,
    email_codes::{self, RESEND_DELAY},
    schemas::{
        RefreshTokenRequest, SessionTokens, StartEmailSignInRequest, StartEmailSignInResponse,
        VerifyEmailCodeRequest,
    },
    sessions,
};
use crate::{
    error::{ApiResult, ErrorCode},
    extract::Json,
    rate_limit::RateLimit,
    state::AppState,
};

/// With 5 attempts a code, this allows 200 guesses a day at one account.
const CODES_PER_EMAIL: RateLimit = RateLimit {
    name: "codes_per_email",
    max_request_count: 5,
    window: TimeDelta::hours(3),
};

/// A school of 1,000 students shares one IP address.
const CODES_PER_IP_ADDRESS: RateLimit = RateLimit {
    name: "codes_per_ip_address",
    max_request_count: 3000,
    window: TimeDelta::hours(1),
};

/// Emails a six-digit sign-in code.
///
/// The response is the same for known and unknown addresses. A repeat within `resendAfterSeconds`
/// sends nothing and leaves the first code valid.
#[utoipa::path(
    post,
    path = "/auth/email/start",
    security(()),
    request_body = StartEmailSignInRequest,
    responses((status = 200, body = StartEmailSignInResponse))
)]
pub async fn start_email_sign_in(
    State(state): State<AppState>,
    ClientAddress(ip_address): ClientAddress,
    Json(request): Json<StartEmailSignInRequest>,
) -> ApiResult<Json<StartEmailSignInResponse>> {
    let address = parse_email_address(&request.email)?;
    let email: &str = address.as_ref();
    if let Some(delay) = email_codes::find_resend_delay(&state, email).await? {
        return Ok(Json(StartEmailSignInResponse {
            resend_after_seconds: delay.as_seconds_f64().ceil() as i64,
        }));
    }
    CODES_PER_IP_ADDRESS
        .count_request(&state, ip_address)
        .await?;
    CODES_PER_EMAIL.count_request(&state, email).await?;

    if let Some(code) = email_codes::create_code(&state, email).await?
        && let Err(error) = send_code_email(&state, &address, &code, request.language).await
    {
        // An SMTP reply can quote the recipient.
        let reason = format!("{error:#}").replace(email, "<recipient>");
        tracing::error!(reason, "cannot send the sign-in email");
        // Retries during an outage must not lock the student out, nor give anyone more guesses.
        if email_codes::delete_code(&state, email, &code).await? == Some(0) {
            CODES_PER_EMAIL.refund_request(&state, email).await?;
        }
        return Err(ErrorCode::EmailUnavailable.into());
    }

    Ok(Json(StartEmailSignInResponse {
        resend_after_seconds: RESEND_DELAY.num_seconds(),
    }))
}

/// Exchanges a sign-in code for a session, and creates the account on first use.
#[utoipa::path(
    post,
    path = "/auth/email/verify",
    security(()),
    request_body = VerifyEmailCodeRequest,
    responses((status = 200, body = SessionTokens))
)]
pub async fn verify_email_code(
    State(state): State<AppState>,
    Json(request): Json<VerifyEmailCodeRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let email = parse_email_address(&request.email)?.to_string();
    let code: String = request.code.split_whitespace().collect();
    email_codes::consume_code(&state, &email, &code).await?;
    CODES_PER_EMAIL.reset_count(&state, &email).await?;

    let user = sqlx::query!(
        r#"insert into users (email, created_at) values ($1, $2)
           on conflict (email) do update set email = excluded.email
           returning id, status as "status: UserStatus""#,
        email,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    if user.status == UserStatus::Deleting {
        return Err(ErrorCode::AccountDeleting.into());
    }

    Ok(Json(sessions::create_session(&state, user.id).await?))
}

/// Exchanges a refresh token for a new pair of tokens.
#[utoipa::path(
    post,
    path = "/auth/refresh",
    security(()),
    request_body = RefreshTokenRequest,
    responses((status = 200, body = SessionTokens))
)]
pub async fn refresh_tokens(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let claims = state
        .token_codec
        .decode_refresh_token(&request.refresh_token, state.clock.now())?;
    Ok(Json(sessions::rotate_session(&state, &claims).await?))
}

/// Revokes the session of a refresh token.
#[utoipa::path(
    post,
    path = "/auth/sign-out",
    security(()),
    request_body = RefreshTokenRequest,
    responses((status = 204))
)]
pub async fn sign_out(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<StatusCode> {
    let claims = state
        .token_codec
        .decode_refresh_token(&request.refresh_token, state.clock.now())?;
    sessions::revoke_session(&state, &claims).await?;
    Ok(StatusCode::NO_CONTENT)
}
