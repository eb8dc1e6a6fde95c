//! Parsing and normalization of an email address.

use lettre::Address;

use crate::error::{ApiResult, ErrorCode};

/// SMTP's limit. lettre measures a domain only after removing the characters that IDNA ignores.
const MAX_ADDRESS_BYTES: usize = 254;

/// Parses an address into the form that `users.email` holds: trimmed and in lower case.
pub fn parse_email_address(input: &str) -> ApiResult<Address> {
    let email = input.trim().to_lowercase();
    // A quoted local part is valid, but relays refuse it or read it as another spelling of a mailbox.
    let is_supported = email.len() <= MAX_ADDRESS_BYTES && !email.starts_with('"');
    match email.parse() {
        Ok(address) if is_supported => Ok(address),
        _ => Err(ErrorCode::InvalidEmail.with_field("email")),
    }
}
