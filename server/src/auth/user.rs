//! The caller's account, read from the database on every request.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_role", rename_all = "lowercase")]
pub enum Role {
    Student,
    Moderator,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_status", rename_all = "lowercase")]
pub enum UserStatus {
    Unverified,
    Pending,
    Verified,
    Rejected,
    /// Never stored: `GET /me` reports it for a verified account with an active suspension.
    Suspended,
    Deleting,
}

/// Any signed-in account.
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub token_expires_at: DateTime<Utc>,
    pub role: Role,
    pub status: UserStatus,
    pub school_id: Option<Uuid>,
    pub has_profile: bool,
    pub is_prime: bool,
    pub is_suspended: bool,
}

pub async fn authenticate_token(
    state: &AppState,
    access_token: &str,
) -> ApiResult<AuthenticatedUser> {
    let now = state.clock.now();
    let claims = state.token_codec.decode_access_token(access_token, now)?;
    let row = sqlx::query!(
        r#"select users.id, role as "role: Role", status as "status: UserStatus", school_id,
               nickname is not null as "has_profile!",
               coalesce(prime_until > $2, false) as "is_prime!",
               exists (select from find_active_suspensions(users.id, $2)) as "is_suspended!"
           from sessions
           join users on users.id = sessions.user_id
           where sessions.id = $1 and status <> 'deleting'"#,
        claims.session_id,
        now,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::Unauthenticated)?;

    Ok(AuthenticatedUser {
        id: row.id,
        session_id: claims.session_id,
        token_expires_at: claims.expires_at,
        role: row.role,
        status: row.status,
        school_id: row.school_id,
        has_profile: row.has_profile,
        is_prime: row.is_prime,
        is_suspended: row.is_suspended,
    })
}
