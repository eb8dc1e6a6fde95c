//! Tests of notifications.

mod anonymity;
pub mod helpers;
mod jobs;
mod list;
mod reading;
mod visibility;
