//! Tests of blocking.

mod content;
pub mod helpers;
mod relationships;
