//! The operator's subcommands.

pub mod moderators;
pub mod queues;
pub mod school_settings;

use clap::Subcommand;

use self::school_settings::SchoolSettingChanges;
use crate::{
    clock::{Clock, SystemClock},
    database::DatabaseConfig,
};

#[derive(Subcommand)]
pub enum OperatorCommand {
    /// Create a staff account that moderates one school
    GrantModerator {
        /// An address that no student account uses
        email: String,
        /// The school's code in the imported school file
        school_code: String,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Remove a moderator's role and end their sessions
    RevokeModerator {
        /// The moderator's address
        email: String,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Change the given settings of one school, and print its settings
    ConfigureSchool {
        /// The school's code in the imported school file
        school_code: String,
        #[command(flatten)]
        changes: SchoolSettingChanges,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the waiting work of each school in use, and flag schools with no moderator
    ListQueues(DatabaseConfig),
}

pub async fn run_operator_command(command: OperatorCommand) -> anyhow::Result<()> {
    let now = SystemClock.now();
    let output = match command {
        OperatorCommand::GrantModerator {
            email,
            school_code,
            database,
        } => {
            let pool = database.connect_pool().await?;
            moderators::grant_moderator(&pool, &email, &school_code, now).await?
        }
        OperatorCommand::RevokeModerator { email, database } => {
            moderators::revoke_moderator(&database.connect_pool().await?, &email).await?
        }
        OperatorCommand::ConfigureSchool {
            school_code,
            changes,
            database,
        } => {
            let pool = database.connect_pool().await?;
            school_settings::configure_school(&pool, &school_code, changes).await?
        }
        OperatorCommand::ListQueues(database) => {
            queues::list_queues(&database.connect_pool().await?, now).await?
        }
    };
    println!("{output}");
    Ok(())
}
