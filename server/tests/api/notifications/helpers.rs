//! Set-up and requests for tests of notifications.

use hallnote_server::notifications::jobs::publish_due_notifications;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, list_field};

pub async fn get_newest_notification(user: &TestUser) -> Value {
    user.get_json("/notifications").await["items"][0].take()
}

pub async fn get_unread_count(student: &TestUser) -> Value {
    student.get_json("/badges").await["unreadNotificationCount"].take()
}

/// Runs the publishing job and returns every event that it sent to `user`.
pub async fn collect_published_events(app: &TestApp, user: &TestUser) -> Vec<Value> {
    let mut socket = app.connect_socket(user).await;
    publish_due_notifications(&app.state).await.unwrap();
    socket.drain_events().await
}

pub fn build_event(kind: &str) -> Value {
    json!({ "event": "notification:new", "data": { "kind": kind } })
}

/// Asserts that the list, the badge and the socket each show one notification of `expected_kind`,
/// or none.
pub async fn assert_notified(app: &TestApp, student: &TestUser, expected_kind: Option<&str>) {
    let expected_kinds = expected_kind.as_slice();
    assert_eq!(
        list_field(student, "/notifications", "kind").await,
        json!(expected_kinds)
    );
    assert_eq!(get_unread_count(student).await, expected_kinds.len());
    assert_eq!(
        collect_published_events(app, student).await,
        expected_kind.map(build_event).as_slice()
    );
}

/// Inserts `row_count` notifications of a `kind` that has no subject, due now.
pub async fn insert_notifications(app: &TestApp, user: &TestUser, kind: &str, row_count: i64) {
    sqlx::query(
        "insert into notifications (user_id, kind, visible_at)
         select $1, $2::notification_kind, $3 from generate_series(1, $4)",
    )
    .bind(user.id)
    .bind(kind)
    .bind(app.state.clock.now())
    .bind(row_count)
    .execute(&app.pool)
    .await
    .unwrap();
}

pub async fn list_notification_kinds(app: &TestApp, student: &TestUser) -> Vec<String> {
    sqlx::query_scalar("select kind::text from list_notifications($1, $2) order by 1")
        .bind(student.id)
        .bind(app.state.clock.now())
        .fetch_all(&app.pool)
        .await
        .unwrap()
}
