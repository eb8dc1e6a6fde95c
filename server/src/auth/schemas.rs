//! Request and response types for email sign-in and sessions.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::language::Language;

#[derive(Deserialize, ToSchema)]
pub struct StartEmailSignInRequest {
    pub email: String,
    /// The language of the email.
    #[serde(default)]
    pub language: Language,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartEmailSignInResponse {
    pub resend_after_seconds: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyEmailCodeRequest {
    pub email: String,
    /// Whitespace is ignored.
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshTokenRequest {
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    pub user_id: Uuid,
    pub access_token: String,
    pub refresh_token: String,
}
