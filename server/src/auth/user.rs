//! The caller's account, read from the database on every request.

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
#[derive(Clone)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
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
    let user = state
        .session_queue
        .submit_request(claims.session_id)
        .await??;
    Ok(user.ok_or(ErrorCode::Unauthenticated)?)
}
