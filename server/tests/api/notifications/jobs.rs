//! The jobs that publish and delete notifications.

use chrono::TimeDelta;
use hallnote_server::notifications::jobs::{
    BATCH_SIZE, delete_expired_notifications, publish_due_notifications,
};
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    assert_notified, build_event, collect_published_events, insert_notifications,
};
use crate::{
    inbox::helpers::DeliveredVote,
    support::{MIGRATOR, TestApp, TestUser, list_field},
};

async fn start_with_due_rows(pool: PgPool, row_count: i64) -> (TestApp, TestUser) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    insert_notifications(&app, &student, "report_kept", row_count).await;
    (app, student)
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn many_notifications_of_one_kind_cause_one_event(pool: PgPool) {
    let (app, student) = start_with_due_rows(pool, 200).await;

    let events = collect_published_events(&app, &student).await;

    assert_eq!(events, [build_event("report_kept")]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn notification_is_published_once(pool: PgPool) {
    let (app, student) = start_with_due_rows(pool, 1).await;

    publish_due_notifications(&app.state).await.unwrap();

    assert!(collect_published_events(&app, &student).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn other_student_is_not_notified(pool: PgPool) {
    let (app, _) = start_with_due_rows(pool, 1).await;

    assert_notified(&app, &app.create_student("Jun").await, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn one_run_publishes_more_than_a_batch(pool: PgPool) {
    let (app, _) = start_with_due_rows(pool, BATCH_SIZE + 1).await;

    publish_due_notifications(&app.state).await.unwrap();

    assert_eq!(app.count_rows("notification_queue").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn locked_notification_is_left_for_the_next_run(pool: PgPool) {
    let (app, student) = start_with_due_rows(pool, 1).await;
    let mut transaction = app.pool.begin().await.unwrap();
    let lock_query = sqlx::query("select from notification_queue for update");
    lock_query.execute(&mut *transaction).await.unwrap();

    assert!(collect_published_events(&app, &student).await.is_empty());
    transaction.rollback().await.unwrap();

    assert_notified(&app, &student, Some("report_kept")).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_notifications_older_than_30_days_are_deleted(pool: PgPool) {
    let (app, student) = start_with_due_rows(pool, BATCH_SIZE + 1).await;
    app.clock.advance_by(TimeDelta::seconds(1));
    insert_notifications(&app, &student, "report_removed", 1).await;
    publish_due_notifications(&app.state).await.unwrap();
    app.clock.advance_by(TimeDelta::days(30));

    delete_expired_notifications(&app.state).await.unwrap();

    assert_eq!(
        list_field(&student, "/notifications", "kind").await,
        json!(["report_removed"])
    );
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_outlasts_its_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.clock.advance_by(TimeDelta::days(30));

    delete_expired_notifications(&app.state).await.unwrap();

    assert_notified(&app, &vote.target, None).await;
    assert_eq!(
        list_field(&vote.target, "/inbox", "id").await,
        json!([vote.id])
    );
}
