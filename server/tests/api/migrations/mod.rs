//! Rows that were stored under an earlier schema read the same after the later migrations.

use serde_json::json;
use sqlx::{Executor, PgPool};

use crate::{
    notifications::helpers::{build_event, collect_published_events},
    support::{MIGRATOR, TestApp, TestUser, list_field},
};

/// Returns the app and the only student of `version_16.sql`.
async fn migrate_from_version_16(pool: PgPool) -> (TestApp, TestUser) {
    MIGRATOR.run_to(16, &pool).await.unwrap();
    pool.execute(include_str!("version_16.sql")).await.unwrap();
    MIGRATOR.run(&pool).await.unwrap();

    let app = TestApp::new(pool).await;
    let student = app.load_account("yuna@hallnote.test").await;
    (app, student)
}

#[sqlx::test(migrations = false)]
async fn balances_are_kept(pool: PgPool) {
    let (_app, student) = migrate_from_version_16(pool).await;

    let response = student.get("/me").await;

    response.assert_json_contains(&json!({ "coins": 145, "primeCoins": 30 }));
}

#[sqlx::test(migrations = false)]
async fn notifications_keep_their_read_state(pool: PgPool) {
    let (_app, student) = migrate_from_version_16(pool).await;

    let read_states = list_field(&student, "/notifications", "isRead").await;

    assert_eq!(read_states, json!([false, false, true, false]));
}

#[sqlx::test(migrations = false)]
async fn only_the_unpublished_notification_is_published(pool: PgPool) {
    let (app, student) = migrate_from_version_16(pool).await;

    let events = collect_published_events(&app, &student).await;

    assert_eq!(events, [build_event("vote")]);
}

#[sqlx::test(migrations = false)]
async fn earlier_post_is_found_by_search(pool: PgPool) {
    let (_app, student) = migrate_from_version_16(pool).await;

    let titles = list_field(&student, "/posts/search?q=green", "title").await;

    assert_eq!(titles, json!(["Lost umbrella"]));
}
