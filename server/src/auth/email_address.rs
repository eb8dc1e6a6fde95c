//! Parsing and normalization of an email address.

use lettre::Address;

use crate::error::{ApiResult, ErrorCode};

/// SMTP's limit. lettre measures a domain only after removing the characters that IDNA ignores.
const MAX_ADDRESS_BYTES: usize = 254;

/// Parses an address into the form that `users.email` holds: trimmed and in lower case.
pub fn parse_email_address(input: &str) -> ApiResult<Address> {
    let email = input.trim().to_lowercase();
    match email.parse() {
        Ok(address) if email.len() <= MAX_ADDRESS_BYTES => Ok(address),
        _ => Err(ErrorCode::InvalidEmail.with_field("email")),
    }
}
