//! Tests of a student's own profile.

mod availability;
mod edits;
pub mod helpers;
mod setup;
