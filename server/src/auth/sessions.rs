//! One session per signed-in device, with rotating refresh tokens.

use uuid::Uuid;

use super::{
    schemas::SessionTokens,
    tokens::{Claims, REFRESH_TOKEN_LIFETIME},
};
use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let session = sqlx::query!(
        "insert into sessions (user_id, expires_at) values ($1, $2) returning id, generation",
        user_id,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .fetch_one(&state.pool)
    .await?;

    Ok(state
        .token_codec
        .issue_tokens(user_id, session.id, session.generation, now)?)
}

/// Issues the successor of a refresh token.
///
/// The token just before the newest one still works, because its holder may have lost the
/// response. An older one proves that two parties hold the session, which is then revoked.
pub async fn rotate_session(state: &AppState, claims: &Claims) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let next_generation = claims.generation + 1;
    let result = sqlx::query!(
        "update sessions set generation = $2, expires_at = $3 where id = $1 and generation <= $2",
        claims.session_id,
        next_generation,
        now + REFRESH_TOKEN_LIFETIME,
    )
    .execute(&state.pool)
    .await?;

    if result.rows_affected() == 0 {
        revoke_session(state, claims).await?;
        return Err(ErrorCode::Unauthenticated.into());
    }
    Ok(state
        .token_codec
        .issue_tokens(claims.user_id, claims.session_id, next_generation, now)?)
}

pub async fn revoke_session(state: &AppState, claims: &Claims) -> sqlx::Result<()> {
    sqlx::query!("delete from sessions where id = $1", claims.session_id)
        .execute(&state.pool)
        .await?;
    state
        .hub
        .close_session_sockets(claims.user_id, claims.session_id);
    Ok(())
}

pub async fn delete_expired_sessions(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "delete from sessions where expires_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
