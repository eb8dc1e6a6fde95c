use std::time::Duration;

use anyhow::Context;
use clap::Args;
use sqlx::{
    PgPool, PgTransaction,
    migrate::Migrator,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use uuid::Uuid;

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of PostgreSQL connections of this process
    #[arg(long, env, default_value_t = 16)]
    pub database_pool_size: u32,
}

impl DatabaseConfig {
    pub async fn connect_pool(&self) -> anyhow::Result<PgPool> {
        let options: PgConnectOptions = self
            .database_url
            .parse()
            .context("DATABASE_URL is not a PostgreSQL URL")?;
        let address = format!("{}:{}", options.get_host(), options.get_port());

        PgPoolOptions::new()
            .max_connections(self.database_pool_size)
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .connect_with(options)
            .await
            .with_context(|| format!("cannot connect to PostgreSQL at {address}"))
    }
}

pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    MIGRATOR.run(pool).await.context("migration failed")
}

/// Starts a transaction that holds the `users` row of `user_id`. Foreign key checks still pass.
pub async fn lock_user(pool: &PgPool, user_id: Uuid) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("select from users where id = $1 for no key update", user_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

pub fn violates_constraint(error: &sqlx::Error, constraint_name: &str) -> bool {
    error
        .as_database_error()
        .and_then(|error| error.constraint())
        == Some(constraint_name)
}
