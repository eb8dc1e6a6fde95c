mod metrics;
mod middleware;
mod migration_check;
mod supervision;
