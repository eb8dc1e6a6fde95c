//! Declining a request without telling its requester.

use serde_json::Value;
use sqlx::PgPool;

use super::helpers::{
    accept_request, cancel_request, create_pending_request, decline_request, list_nicknames,
    send_request,
};
use crate::{
    blocks::helpers::{block_student, unblock_student},
    notifications::helpers::list_notification_kinds,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
};

async fn read_requester_view(requester: &TestUser) -> [Value; 3] {
    [
        requester.get_json("/friend-requests/sent").await,
        requester.get_json("/students?q=minseo").await,
        requester.get_json("/badges").await,
    ]
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn decline_clears_the_request_for_the_addressee(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    decline_request(&minseo, &yuna).await;

    assert!(
        list_nicknames(&minseo, "/friend-requests/received")
            .await
            .is_empty()
    );
    assert!(list_notification_kinds(&app, &minseo).await.is_empty());
    assert_eq!(minseo.get_json("/badges").await["friendRequestCount"], 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn decline_changes_nothing_for_the_requester(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    let mut socket = app.connect_socket(&yuna).await;
    let expected = read_requester_view(&yuna).await;

    decline_request(&minseo, &yuna).await;

    assert_eq!(read_requester_view(&yuna).await, expected);
    socket.assert_no_event().await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn cancelled_request_looks_the_same_after_a_decline(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    cancel_request(&yuna, &minseo).await;
    let expected = read_requester_view(&yuna).await;
    send_request(&yuna, &minseo).await;
    decline_request(&minseo, &yuna).await;

    cancel_request(&yuna, &minseo).await;

    assert_eq!(read_requester_view(&yuna).await, expected);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_after_a_decline_does_not_reach_the_addressee(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    decline_request(&minseo, &yuna).await;
    cancel_request(&yuna, &minseo).await;

    let response = send_request(&yuna, &minseo).await.expect_json();

    assert_eq!(response["relationship"], "request_sent");
    assert!(
        list_nicknames(&minseo, "/friend-requests/received")
            .await
            .is_empty()
    );
    assert!(list_notification_kinds(&app, &minseo).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocking_and_unblocking_does_not_reset_a_decline(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    decline_request(&minseo, &yuna).await;
    block_student(&yuna, &minseo).await;
    unblock_student(&yuna, &minseo).await;

    send_request(&yuna, &minseo).await.assert_status_ok();

    assert!(
        list_nicknames(&minseo, "/friend-requests/received")
            .await
            .is_empty()
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn adding_a_declined_requester_creates_a_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    decline_request(&minseo, &yuna).await;

    let response = send_request(&minseo, &yuna).await.expect_json();

    assert_eq!(response["relationship"], "friend");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn declined_request_cannot_be_accepted_after_its_cancellation(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    decline_request(&minseo, &yuna).await;
    cancel_request(&yuna, &minseo).await;

    accept_request(&minseo, &yuna)
        .await
        .assert_error(404, "not_found");

    assert_eq!(app.count_rows("friendships").await, 0);
}
