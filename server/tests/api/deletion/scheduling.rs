//! When the erasure job takes a request.

use chrono::TimeDelta;
use hallnote_server::deletion::{ERASURE_DELAY, erasure::erase_due_accounts};
use sqlx::PgPool;

use super::helpers::{AnonymousText, request_deletion, run_erasure_jobs};
use crate::support::{MIGRATOR, TestApp};

async fn start_with_request(pool: PgPool) -> TestApp {
    let app = TestApp::new(pool).await;
    request_deletion(&app.create_student("Yuna").await, AnonymousText::Erase).await;
    app
}

/// A foreign key keeps the account from being deleted.
async fn start_with_failing_request(pool: PgPool) -> TestApp {
    let app = start_with_request(pool).await;
    sqlx::raw_sql(
        "create table restricting_references (user_id uuid references users);
         insert into restricting_references select id from users",
    )
    .execute(&app.pool)
    .await
    .unwrap();
    app
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn account_is_erased_seven_days_after_the_request(pool: PgPool) {
    let app = start_with_request(pool).await;

    app.clock
        .advance_by(TimeDelta::days(7) - TimeDelta::seconds(1));
    run_erasure_jobs(&app).await;
    assert_eq!(app.count_rows("users").await, 1);

    app.clock.advance_by(TimeDelta::seconds(1));
    run_erasure_jobs(&app).await;
    assert_eq!(app.count_rows("users").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_locked_by_another_process_is_skipped(pool: PgPool) {
    let app = start_with_request(pool).await;
    app.clock.advance_by(ERASURE_DELAY);
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("select from deletion_requests for update")
        .execute(&mut *transaction)
        .await
        .unwrap();

    run_erasure_jobs(&app).await;

    assert_eq!(app.count_rows("users").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn failed_erasure_stays_due_and_does_not_stop_the_next_one(pool: PgPool) {
    let app = start_with_failing_request(pool).await;
    app.clock.advance_by(TimeDelta::seconds(1));
    request_deletion(&app.create_student("Minseo").await, AnonymousText::Erase).await;
    app.clock.advance_by(ERASURE_DELAY);

    erase_due_accounts(&app.state).await.ok();

    assert_eq!(app.count_rows("users where nickname = 'Minseo'").await, 0);
    assert_eq!(app.count_rows("deletion_requests").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn failed_erasure_fails_the_job(pool: PgPool) {
    let app = start_with_failing_request(pool).await;
    app.clock.advance_by(ERASURE_DELAY);

    let result = erase_due_accounts(&app.state).await;

    assert!(result.is_err());
}
