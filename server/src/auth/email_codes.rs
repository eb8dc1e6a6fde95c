//! Six-digit sign-in codes. An address has at most one, stored as a keyed hash.

use chrono::TimeDelta;

use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const RESEND_DELAY: TimeDelta = TimeDelta::seconds(30);
const MAX_ATTEMPT_COUNT: i32 = 5;

/// The time until `email` can get another code, or `None` if it can now.
pub async fn find_resend_delay(state: &AppState, email: &str) -> sqlx::Result<Option<TimeDelta>> {
    let cutoff = state.clock.now() - RESEND_DELAY;
    let created_at = sqlx::query_scalar!(
        "select created_at from email_codes where email = $1 and created_at > $2",
        email,
        cutoff,
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(created_at.map(|created_at| created_at - cutoff))
}

/// Replaces the code of `email`. Returns `None` if a concurrent request just did so.
pub async fn create_code(state: &AppState, email: &str) -> sqlx::Result<Option<String>> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let now = state.clock.now();
    let result = sqlx::query!(
        "insert into email_codes (email, code_hash, created_at) values ($1, $2, $3)
         on conflict (email) do update set code_hash = $2, created_at = $3, attempt_count = 0
         where email_codes.created_at <= $4",
        email,
        hash_code(state, email, &code),
        now,
        now - RESEND_DELAY,
    )
    .execute(&state.pool)
    .await?;
    Ok((result.rows_affected() == 1).then_some(code))
}

/// Spends one attempt, and deletes the code if it matches.
pub async fn consume_code(state: &AppState, email: &str, code: &str) -> ApiResult<()> {
    // The attempt is counted before the comparison, so concurrent guesses share the limit.
    let attempt = sqlx::query!(
        "update email_codes set attempt_count = attempt_count + 1
         where email = $1 and attempt_count < $2 and created_at > $3",
        email,
        MAX_ATTEMPT_COUNT,
        state.clock.now() - CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    if attempt.rows_affected() == 0 {
        return Err(ErrorCode::CodeExpired.with_field("code"));
    }

    if delete_code(state, email, code).await?.is_none() {
        return Err(ErrorCode::IncorrectCode.with_field("code"));
    }
    Ok(())
}

/// Returns the attempts spent on `code`, or `None` if it was not the stored code of `email`.
pub async fn delete_code(state: &AppState, email: &str, code: &str) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "delete from email_codes where email = $1 and code_hash = $2 returning attempt_count",
        email,
        hash_code(state, email, code),
    )
    .fetch_optional(&state.pool)
    .await
}

pub async fn delete_expired_email_codes(state: &AppState) -> anyhow::Result<()> {
    let cutoff = state.clock.now() - CODE_LIFETIME;
    sqlx::query!("delete from email_codes where created_at <= $1", cutoff)
        .execute(&state.pool)
        .await?;
    Ok(())
}

fn hash_code(state: &AppState, email: &str, code: &str) -> Vec<u8> {
    state
        .hasher
        .compute_hash("email_code", &format!("{email}:{code}"))
}
