//! The reasons for closing a socket, and their close codes.

use axum::extract::ws::{CloseFrame, close_code};

use crate::error::{ApiError, ErrorCode};

/// Why the server closes a socket.
#[derive(Clone, Copy, Debug, thiserror::Error)]
pub enum CloseReason {
    #[error("the client closed the connection")]
    Disconnected,
    #[error("the server is shutting down")]
    Shutdown,
    #[error("the database is unreachable")]
    Unavailable,
    #[error("the frame is malformed or exceeds the size limit")]
    InvalidFrame,
    #[error("the token is invalid, expired or revoked")]
    Unauthenticated,
    #[error("the client stopped sending or reading")]
    Timeout,
    #[error("events were lost; reconnect and catch up")]
    EventsLost,
    #[error("the account has too many sockets")]
    TooManySockets,
}

impl From<CloseReason> for CloseFrame {
    fn from(reason: CloseReason) -> Self {
        let code = match reason {
            CloseReason::Disconnected => close_code::NORMAL,
            CloseReason::Shutdown => close_code::AWAY,
            CloseReason::InvalidFrame => 4400,
            CloseReason::Unauthenticated => 4401,
            CloseReason::Timeout => 4408,
            CloseReason::EventsLost => 4409,
            CloseReason::TooManySockets => 4429,
            CloseReason::Unavailable => 4503,
        };
        Self {
            code,
            reason: reason.to_string().into(),
        }
    }
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        match error.code {
            ErrorCode::Unauthenticated => Self::Unauthenticated,
            _ => Self::Unavailable,
        }
    }
}
