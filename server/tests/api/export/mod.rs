//! Tests of the data export.

mod anonymity;
mod contents;
mod helpers;
