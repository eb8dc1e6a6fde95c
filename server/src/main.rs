//! The entry point: sets up logging and runs one subcommand.

use std::process::ExitCode;

use clap::Parser;
use hallnote_server::cli::Cli;
use mimalloc::MiMalloc;
use tracing_subscriber::{EnvFilter, filter::LevelFilter};

/// glibc's allocator takes a tenth of the server's CPU time for a page.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    let log_filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_writer(std::io::stderr)
        .init();

    match Cli::parse().run_command().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
