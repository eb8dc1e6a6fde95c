//! Tests of interest signals.

mod anonymity;
pub mod helpers;
mod sending;
