//! Tests of passkeys.

mod association;
pub mod helpers;
mod registration;
mod sign_in;
