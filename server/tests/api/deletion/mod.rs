//! Tests of account deletion.

pub mod activity;
mod erasure;
pub mod helpers;
mod requests;
mod scheduling;
