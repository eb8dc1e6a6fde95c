//! Fixed-window rate limits, stored in PostgreSQL so that they hold across processes.

use std::fmt::Display;

use chrono::TimeDelta;

use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

pub struct RateLimit {
    pub name: &'static str,
    pub max_request_count: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Counts one request of `subject` (an account, an email address or an IP address) and refuses
    /// it past the limit. It takes its own connection: call it before opening a transaction.
    pub async fn count_request(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        let now = state.clock.now();
        let request_count = sqlx::query_scalar!(
            "insert into rate_limits as existing (key_hash, request_count, window_ends_at)
             values ($1, 1, $3)
             on conflict (key_hash) do update set
                 request_count = case when existing.window_ends_at <= $2
                     then 1 else existing.request_count + 1 end,
                 window_ends_at = case when existing.window_ends_at <= $2
                     then $3 else existing.window_ends_at end
             returning request_count",
            self.compute_key_hash(state, subject),
            now,
            now + self.window,
        )
        .fetch_one(&state.pool)
        .await?;

        if request_count > self.max_request_count {
            return Err(ErrorCode::RateLimited.into());
        }
        Ok(())
    }

    /// Reverts one `count_request`, for a request that failed through no fault of the caller.
    pub async fn refund_request(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        sqlx::query!(
            "update rate_limits set request_count = request_count - 1
             where key_hash = $1 and request_count > 0",
            self.compute_key_hash(state, subject),
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }

    pub async fn reset_count(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        let key_hash = self.compute_key_hash(state, subject);
        sqlx::query!("delete from rate_limits where key_hash = $1", key_hash)
            .execute(&state.pool)
            .await?;
        Ok(())
    }

    fn compute_key_hash(&self, state: &AppState, subject: impl Display) -> Vec<u8> {
        state
            .hasher
            .compute_hash("rate_limit", &format!("{}:{subject}", self.name))
    }
}

pub async fn delete_expired_rate_limits(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "delete from rate_limits where window_ends_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
