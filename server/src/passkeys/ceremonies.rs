//! The state between a challenge and its response, stored so that any process can finish it.

use chrono::TimeDelta;
use serde::{Serialize, de::DeserializeOwned};
use sqlx::types::Json;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub const CEREMONY_LIFETIME: TimeDelta = TimeDelta::minutes(5);

/// Returns the ceremony's ID. `user_id` is `None` for a sign-in; a registration replaces the
/// account's previous one.
pub(super) async fn save_ceremony(
    state: &AppState,
    user_id: Option<Uuid>,
    ceremony: &(impl Serialize + Sync),
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "insert into passkey_ceremonies (user_id, state, expires_at) values ($1, $2, $3)
         on conflict (user_id) do update set id = excluded.id, state = $2, expires_at = $3
         returning id",
        user_id,
        Json(ceremony) as _,
        state.clock.now() + CEREMONY_LIFETIME,
    )
    .fetch_one(&state.pool)
    .await
}

/// Deletes the ceremony before its response is verified, so that a challenge gets one attempt.
pub(super) async fn consume_ceremony<T: DeserializeOwned + Send + Unpin + 'static>(
    state: &AppState,
    user_id: Option<Uuid>,
    ceremony_id: Uuid,
) -> ApiResult<T> {
    let Json(ceremony) = sqlx::query_scalar!(
        r#"delete from passkey_ceremonies
           where id = $1 and user_id is not distinct from $2 and expires_at > $3
           returning state as "state: Json<T>""#,
        ceremony_id,
        user_id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        ApiError::from(ErrorCode::InvalidPasskey)
            .with_message("ceremonyId is unknown, used or expired")
    })?;
    Ok(ceremony)
}

pub async fn delete_expired_ceremonies(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "delete from passkey_ceremonies where expires_at <= $1",
        state.clock.now()
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
