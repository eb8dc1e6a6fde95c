//! The start-up check for pending migrations.

use hallnote_server::migration_check::check_migrations;
use sqlx::PgPool;

use crate::support::MIGRATOR;

#[sqlx::test(migrations = false)]
async fn empty_database_is_refused_with_the_command_to_run(pool: PgPool) {
    let error = check_migrations(&pool).await.unwrap_err();

    assert!(error.to_string().ends_with("run `hallnote-server migrate`"));
}

#[sqlx::test(migrations = false)]
async fn partly_migrated_database_is_refused(pool: PgPool) {
    MIGRATOR.run_to(1, &pool).await.unwrap();

    assert!(check_migrations(&pool).await.is_err());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn migration_of_a_newer_release_is_accepted(pool: PgPool) {
    sqlx::query(
        "insert into _sqlx_migrations (version, description, success, checksum, execution_time)
         values (9999, 'newer release', true, '', 0)",
    )
    .execute(&pool)
    .await
    .unwrap();

    assert!(check_migrations(&pool).await.is_ok());
}
