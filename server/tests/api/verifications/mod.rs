//! Tests of school verification.

mod eligibility;
pub mod helpers;
mod location;
mod photo;
mod reverification;
pub mod school_change;
