//! Tests of Prime receipts and the coin history.

pub mod helpers;
mod history;
mod purchases;
mod refunds;
mod renewals;
mod verification;
