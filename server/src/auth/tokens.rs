//! Access and refresh tokens as HS256 JWTs. They name a session and carry no role or status.

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::schemas::SessionTokens;
use crate::error::{ApiResult, ErrorCode};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
pub const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "lowercase")]
enum TokenKind {
    Access,
    Refresh,
}

#[derive(Serialize, Deserialize)]
pub struct Claims {
    kind: TokenKind,
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    /// The number of rotations of the session before this token was issued.
    pub generation: i32,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let validation = Validation {
            // jsonwebtoken would compare `exp` with the system time instead of the injected clock.
            validate_exp: false,
            ..Validation::default()
        };

        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_tokens(
        &self,
        user_id: Uuid,
        session_id: Uuid,
        generation: i32,
        now: DateTime<Utc>,
    ) -> anyhow::Result<SessionTokens> {
        let encode_token = |kind: TokenKind, lifetime: TimeDelta| {
            let claims = Claims {
                kind,
                user_id,
                session_id,
                generation,
                expires_at: now + lifetime,
            };
            jsonwebtoken::encode(&Header::default(), &claims, &self.encoding_key)
        };

        Ok(SessionTokens {
            user_id,
            access_token: encode_token(TokenKind::Access, ACCESS_TOKEN_LIFETIME)?,
            refresh_token: encode_token(TokenKind::Refresh, REFRESH_TOKEN_LIFETIME)?,
        })
    }

    pub fn decode_access_token(&self, token: &str, now: DateTime<Utc>) -> ApiResult<Claims> {
        self.decode_token(token, TokenKind::Access, now)
    }

    pub fn decode_refresh_token(&self, token: &str, now: DateTime<Utc>) -> ApiResult<Claims> {
        self.decode_token(token, TokenKind::Refresh, now)
    }

    fn decode_token(&self, token: &str, kind: TokenKind, now: DateTime<Utc>) -> ApiResult<Claims> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|token| token.claims)
            .filter(|claims| claims.kind == kind && claims.expires_at > now)
            .ok_or_else(|| ErrorCode::Unauthenticated.into())
    }
}
