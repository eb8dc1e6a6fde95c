//! Tests of polls and voting.

mod anonymity;
mod casting;
mod concurrency;
pub mod helpers;
mod polls;
mod questions;
mod rounds;
