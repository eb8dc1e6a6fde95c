//! Tests of what an operator relies on.

mod metrics;
mod middleware;
mod migration_check;
mod supervision;
