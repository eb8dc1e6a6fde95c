//! Tests of what an operator relies on.

mod health;
mod metrics;
mod middleware;
mod migration_check;
mod supervision;
