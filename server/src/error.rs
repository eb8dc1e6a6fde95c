//! Error codes, their HTTP statuses and the body of a refusal.

use std::borrow::Cow;

use axum::{
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every reason for which the server refuses a request. The app translates each code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    #[error("the request is malformed")]
    InvalidRequest,

    #[error("the token is missing, invalid, expired or revoked")]
    Unauthenticated,

    #[error("the coin balance is lower than the price")]
    NotEnoughCoins,
    #[error("the Prime Coin balance is lower than the price")]
    NotEnoughPrimeCoins,
    #[error("the operation requires an active Prime membership")]
    PrimeRequired,

    #[error("the caller's role does not allow the operation")]
    Forbidden,
    #[error("the account has no verified school")]
    NotVerified,
    #[error("the account has no nickname")]
    ProfileRequired,
    #[error("the minimum age and the community rules are not confirmed")]
    RulesNotAccepted,
    #[error("the account is suspended")]
    Suspended,
    #[error("the account has a pending deletion request")]
    AccountDeleting,
    #[error("the two students are not friends")]
    NotFriends,
    #[error("the school or the account requires a photo verification")]
    LocationCheckUnavailable,
    #[error("the school does not allow anonymous posts or comments")]
    AnonymousPostsDisabled,
    #[error("the target does not accept interests")]
    InterestNotAccepted,

    #[error("the resource does not exist")]
    NotFound,

    #[error("the path does not support the HTTP method")]
    MethodNotAllowed,

    #[error("the account is already verified")]
    AlreadyVerified,
    #[error("another student of the school has the nickname")]
    NicknameTaken,
    #[error("the poll already has a vote")]
    DuplicateVote,
    #[error("the poll or the option is not the one that was issued last")]
    PollExpired,
    #[error("the vote round is in its cooldown")]
    RoundLocked,
    #[error("the item has no such hint")]
    HintUnavailable,
    #[error("the caller already answered the Ask")]
    AlreadyAnswered,
    #[error("the caller already reported the item")]
    AlreadyReported,
    #[error("a moderator already decided the item")]
    AlreadyDecided,
    #[error("the caller sent the target an interest in the last 7 days")]
    InterestAlreadySent,
    #[error("the caller has the maximum number of muted words")]
    TooManyMutedWords,
    #[error("the caller has the maximum number of passkeys")]
    TooManyPasskeys,

    #[error("the request body exceeds the size limit")]
    BodyTooLarge,
    #[error("the photo exceeds the size limit or the pixel limit")]
    PhotoTooLarge,

    #[error("the value is not an email address")]
    InvalidEmail,
    #[error("the sign-in code does not match")]
    IncorrectCode,
    #[error("the sign-in code has expired or has no attempts left")]
    CodeExpired,
    #[error("the passkey response failed verification")]
    InvalidPasskey,
    #[error("the text is shorter than the minimum length")]
    TextTooShort,
    #[error("the text exceeds the maximum length")]
    TextTooLong,
    #[error("the text contains control or invisible characters")]
    InvalidCharacters,
    #[error("the text filter blocked the text")]
    TextBlocked,
    #[error("the file is not a valid JPEG or PNG image")]
    UnsupportedPhoto,
    #[error("the upload does not exist, has another owner or is already attached")]
    UploadUnavailable,
    #[error("the location is more than 500 m from the school")]
    TooFarFromSchool,
    #[error("the receipt failed verification")]
    InvalidReceipt,

    #[error("the rate limit is exceeded")]
    RateLimited,

    #[error("the server failed to process the request")]
    Internal,

    #[error("the database is unreachable or the server is overloaded")]
    ServiceUnavailable,
    #[error("the SMTP relay did not accept the email")]
    EmailUnavailable,
    #[error("the photo store is unreachable")]
    PhotoStoreUnavailable,
    #[error("passkeys need a PUBLIC_URL whose host is a domain")]
    PasskeysUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;

        match code {
            InvalidRequest => Self::BAD_REQUEST,
            Unauthenticated => Self::UNAUTHORIZED,
            NotEnoughCoins | NotEnoughPrimeCoins | PrimeRequired => Self::PAYMENT_REQUIRED,
            Forbidden
            | NotVerified
            | ProfileRequired
            | RulesNotAccepted
            | Suspended
            | AccountDeleting
            | NotFriends
            | LocationCheckUnavailable
            | AnonymousPostsDisabled
            | InterestNotAccepted => Self::FORBIDDEN,
            NotFound => Self::NOT_FOUND,
            MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            AlreadyVerified | NicknameTaken | DuplicateVote | PollExpired | RoundLocked
            | HintUnavailable | AlreadyAnswered | AlreadyReported | AlreadyDecided
            | InterestAlreadySent | TooManyMutedWords | TooManyPasskeys => Self::CONFLICT,
            BodyTooLarge | PhotoTooLarge => Self::PAYLOAD_TOO_LARGE,
            InvalidEmail | IncorrectCode | CodeExpired | InvalidPasskey | TextTooShort
            | TextTooLong | InvalidCharacters | TextBlocked | UnsupportedPhoto
            | UploadUnavailable | TooFarFromSchool | InvalidReceipt => Self::UNPROCESSABLE_ENTITY,
            RateLimited => Self::TOO_MANY_REQUESTS,
            Internal => Self::INTERNAL_SERVER_ERROR,
            ServiceUnavailable | EmailUnavailable | PhotoStoreUnavailable | PasskeysUnavailable => {
                Self::SERVICE_UNAVAILABLE
            }
        }
    }
}

impl ErrorCode {
    /// Attributes the refusal to one request field, named as in JSON.
    pub fn with_field(self, field: &'static str) -> ApiError {
        ApiError {
            field: Some(field),
            ..self.into()
        }
    }
}

/// The body of every refusal.
#[derive(Clone, Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// For developers. The app never shows it.
    pub message: Cow<'static, str>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<&'static str>,
}

impl ApiError {
    pub fn with_message(self, message: impl Into<Cow<'static, str>>) -> Self {
        Self {
            message: message.into(),
            ..self
        }
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self {
            code,
            message: code.to_string().into(),
            field: None,
        }
    }
}

/// A connection failure, a standby after a failover, a deadlock, exhausted resources, and a start-up
/// or shutdown.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 5] = ["0800", "25006", "40P01", "53", "57"];

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        // `Display` omits PostgreSQL's DETAIL line, which can hold the values of a row.
        tracing::error!(%error, "database query failed");
        let is_transient = match &error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
            sqlx::Error::Database(error) => error.code().is_some_and(|code| {
                TRANSIENT_SQLSTATE_PREFIXES
                    .iter()
                    .any(|prefix| code.starts_with(prefix))
            }),
            _ => false,
        };
        if is_transient {
            ErrorCode::ServiceUnavailable.into()
        } else {
            ErrorCode::Internal.into()
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        tracing::error!("request failed: {error:#}");
        ErrorCode::Internal.into()
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (StatusCode::from(self.code), axum::Json(self)).into_response()
    }
}
