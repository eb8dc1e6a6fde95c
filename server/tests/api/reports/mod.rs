//! Tests of students' reports.

mod automatic_hiding;
mod creating;
pub mod helpers;
mod snapshots;
mod takedowns;
