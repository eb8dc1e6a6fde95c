use lettre::Address;

use crate::error::{ApiResult, ErrorCode};

/// Parses an address into the form that `users.email` holds: trimmed and in lower case.
pub fn parse_email_address(input: &str) -> ApiResult<Address> {
    input
        .trim()
        .to_lowercase()
        .parse()
        .map_err(|_| ErrorCode::InvalidEmail.with_field("email"))
}
