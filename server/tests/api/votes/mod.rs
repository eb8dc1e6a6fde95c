//! Tests of polls and voting.

mod anonymity;
mod casting;
pub mod helpers;
mod polls;
mod questions;
mod rounds;
