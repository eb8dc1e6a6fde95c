//! The `import-schools` command.

mod formats;
mod reader;
mod records;
mod upsert;

use std::path::PathBuf;

use anyhow::Context;
use clap::Args;
use sqlx::PgPool;

pub use self::upsert::ImportSummary;
use crate::database::DatabaseConfig;

#[derive(Args)]
pub struct ImportSchoolsArguments {
    /// Korea's school location file, HIFLD Public Schools, or a CSV file with the columns
    /// schoolCode, officeCode, name, kind, lat, lng and, optionally, address
    file: PathBuf,

    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn run_import_command(arguments: ImportSchoolsArguments) -> anyhow::Result<()> {
    let path = arguments.file.display();
    let bytes = std::fs::read(&arguments.file).with_context(|| format!("cannot read {path}"))?;
    let pool = arguments.database.connect_pool().await?;
    let summary = import_schools(&pool, &bytes)
        .await
        .with_context(|| format!("nothing was imported from {path}"))?;
    println!("{summary}");
    Ok(())
}

/// Adds or updates every middle and high school of a CSV file, or none if any row is invalid.
pub async fn import_schools(pool: &PgPool, bytes: &[u8]) -> anyhow::Result<ImportSummary> {
    let file = reader::read_school_file(bytes)?;
    Ok(upsert::upsert_schools(pool, &file).await?)
}
