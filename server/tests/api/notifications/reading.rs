//! Marking notifications read.

use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{get_newest_notification, get_unread_count, insert_notifications};
use crate::{
    inbox::helpers::DeliveredVote,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser, get_id, list_field},
    votes::helpers::{cast_vote, create_voter},
};

async fn mark_read_until(student: &TestUser, last_visible_at: &Value) {
    let body = json!({ "lastVisibleAt": last_visible_at });
    let response = student.post("/notifications/read").json(&body).await;
    response.assert_status_no_content();
}

async fn submit_read_mark(student: &TestUser, notification: &Value) -> TestResponse {
    let path = format!("/notifications/{}/read", get_id(notification));
    student.post(&path).await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn marking_read_clears_the_bell_and_keeps_the_vote_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let target = DeliveredVote::create(&app).await.target;

    mark_read_until(
        &target,
        &get_newest_notification(&target).await["visibleAt"],
    )
    .await;

    let expected_badges = json!({ "unreadVoteCount": 1, "unreadNotificationCount": 0 });
    target
        .get("/badges")
        .await
        .assert_json_contains(&expected_badges);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn notification_after_the_last_shown_one_stays_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let target = DeliveredVote::create(&app).await.target;
    let shown_notification = get_newest_notification(&target).await;
    app.clock.advance_by(TimeDelta::seconds(1));
    insert_notifications(&app, &target, "report_kept", 1).await;

    mark_read_until(&target, &shown_notification["visibleAt"]).await;

    assert_eq!(
        list_field(&target, "/notifications", "isRead").await,
        json!([false, true])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn future_time_does_not_mark_an_undelivered_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    cast_vote(&voter, &friends[0]).await;

    mark_read_until(&friends[0], &json!("2099-01-01T00:00:00Z")).await;

    app.deliver_anonymous_items();
    assert_eq!(get_unread_count(&friends[0]).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn marking_one_notification_leaves_the_other_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    insert_notifications(&app, &student, "report_kept", 2).await;

    let response = submit_read_mark(&student, &get_newest_notification(&student).await).await;

    response.assert_status_no_content();
    assert_eq!(
        list_field(&student, "/notifications", "isRead").await,
        json!([true, false])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn notification_of_another_student_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    let response =
        submit_read_mark(&vote.voter, &get_newest_notification(&vote.target).await).await;

    response.assert_error(404, "not_found");
    assert_eq!(get_unread_count(&vote.target).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn marking_the_notification_of_a_vote_keeps_the_vote_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let target = DeliveredVote::create(&app).await.target;

    submit_read_mark(&target, &get_newest_notification(&target).await).await;

    let expected_badges = json!({ "unreadVoteCount": 1, "unreadNotificationCount": 0 });
    target
        .get("/badges")
        .await
        .assert_json_contains(&expected_badges);
}
