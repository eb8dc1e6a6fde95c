//! Tests of received votes.

pub mod helpers;
mod hints;
mod list;
