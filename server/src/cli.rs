//! The subcommands of `hallnote-server`.

use clap::{Parser, Subcommand};

use crate::{
    config::Config,
    database::{DatabaseConfig, run_migrations},
    moderation::operator::{OperatorCommand, run_operator_command},
    openapi::build_openapi,
    schools::import::{ImportSchoolsArguments, run_import_command},
    serve::run_server,
    text_filter::command::{CheckTextArguments, check_text},
};

/// The server of the Hallnote app.
#[derive(Parser)]
#[command(version)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the HTTP API and the WebSocket, and run the background jobs
    Serve {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        config: Box<Config>,
    },
    /// Apply the pending database migrations
    Migrate(DatabaseConfig),
    /// Print the OpenAPI document
    PrintOpenapi,
    /// Add or update the middle and high schools of a CSV file
    ImportSchools(ImportSchoolsArguments),
    #[command(flatten)]
    Operator(OperatorCommand),
    /// Print `blocked` or `allowed` for each line of standard input
    CheckText(CheckTextArguments),
}

impl Cli {
    pub async fn run_command(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve { database, config } => {
                run_server(*config, database.connect_pool().await?).await
            }
            Command::Migrate(database) => run_migrations(&database.connect_pool().await?).await,
            Command::PrintOpenapi => {
                println!("{}", build_openapi().to_pretty_json()?);
                Ok(())
            }
            Command::ImportSchools(arguments) => run_import_command(arguments).await,
            Command::Operator(command) => run_operator_command(command).await,
            Command::CheckText(arguments) => check_text(arguments),
        }
    }
}
