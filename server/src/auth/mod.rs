//! Email sign-in, sessions, and the extractors that authorize a request.

pub mod client_address;
mod code_email;
pub mod email_address;
pub mod email_codes;
mod extractors;
mod handlers;
pub mod schemas;
mod session_reader;
pub mod sessions;
pub mod tokens;
mod user;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    extractors::{ActiveStudent, EnrolledStudent, Moderator, SchoolMember, VerifiedStudent},
    session_reader::{SessionQueue, run_session_reader},
    user::{AuthenticatedUser, Role, UserStatus, authenticate_token},
};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::start_email_sign_in))
        .routes(routes!(handlers::verify_email_code))
        .routes(routes!(handlers::refresh_tokens))
        .routes(routes!(handlers::sign_out))
}
