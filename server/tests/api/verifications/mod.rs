//! Tests of school verification.

mod eligibility;
pub mod helpers;
mod location;
mod photo;
mod reverification;
mod school_change;
