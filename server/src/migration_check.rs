//! The start-up check that no migration is pending.

use anyhow::{Context, ensure};
use sqlx::PgPool;

use crate::database::MIGRATOR;

const UNDEFINED_TABLE_SQLSTATE: &str = "42P01";

/// Fails if a migration of this binary is pending. Unknown ones are accepted, so that a process of
/// the previous release can restart during a rolling update.
pub async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    let applied_versions = list_applied_versions(pool)
        .await
        .context("cannot read the applied migrations")?;
    let pending_count = MIGRATOR
        .iter()
        .filter(|migration| !applied_versions.contains(&migration.version))
        .count();
    ensure!(
        pending_count == 0,
        "the database at DATABASE_URL lacks {pending_count} of {} migrations; \
         run `hallnote-server migrate`",
        MIGRATOR.iter().len(),
    );
    Ok(())
}

async fn list_applied_versions(pool: &PgPool) -> sqlx::Result<Vec<i64>> {
    let result = sqlx::query_scalar("select version from _sqlx_migrations where success")
        .fetch_all(pool)
        .await;
    match result {
        Err(sqlx::Error::Database(error))
            if error.code().as_deref() == Some(UNDEFINED_TABLE_SQLSTATE) =>
        {
            Ok(Vec::new())
        }
        result => result,
    }
}
