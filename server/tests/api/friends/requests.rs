//! Sending, cancelling and accepting friend requests.

use futures_util::future::join_all;
use sqlx::PgPool;

use super::helpers::{
    accept_request, cancel_request, create_pending_request, list_nicknames, send_request,
};
use crate::{
    notifications::helpers::list_notification_kinds,
    support::{MIGRATOR, ResponseExt, TestApp},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_is_listed_for_both_students(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    assert_eq!(
        list_nicknames(&yuna, "/friend-requests/sent").await,
        ["Minseo"]
    );
    assert_eq!(
        list_nicknames(&minseo, "/friend-requests/received").await,
        ["Yuna"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_request_notifies_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    let response = send_request(&yuna, &minseo).await.expect_json();

    assert_eq!(response["relationship"], "request_sent");
    assert_eq!(
        list_notification_kinds(&app, &minseo).await,
        ["friend_request"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_sends_a_socket_event_to_the_addressee(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    let mut socket = app.connect_socket(&minseo).await;

    send_request(&yuna, &minseo).await;

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn acceptance_replaces_the_request_with_a_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    accept_request(&minseo, &yuna).await.assert_status_ok();

    assert_eq!(list_nicknames(&yuna, "/friends").await, ["Minseo"]);
    assert_eq!(list_nicknames(&minseo, "/friends").await, ["Yuna"]);
    assert_eq!(app.count_rows("friend_requests").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_acceptance_notifies_the_requester_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    accept_request(&minseo, &yuna).await.assert_status_ok();
    accept_request(&minseo, &yuna).await.assert_status_ok();

    assert_eq!(
        list_notification_kinds(&app, &yuna).await,
        ["friend_accepted"]
    );
    assert!(list_notification_kinds(&app, &minseo).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn requester_cannot_accept_their_own_request(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    accept_request(&yuna, &minseo)
        .await
        .assert_error(404, "not_found");

    assert_eq!(app.count_rows("friendships").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn crossing_request_creates_a_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    let response = send_request(&minseo, &yuna).await.expect_json();

    assert_eq!(response["relationship"], "friend");
    assert_eq!(list_nicknames(&yuna, "/friends").await, ["Minseo"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_crossing_requests_create_friendships(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let mut students = Vec::new();
    for index in 0..10 {
        students.push(app.create_student(&format!("student{index}")).await);
    }

    let pairs = students
        .iter()
        .flat_map(|student| [(&yuna, student), (student, &yuna)]);
    for response in
        join_all(pairs.map(|(requester, addressee)| send_request(requester, addressee))).await
    {
        response.assert_status_ok();
    }

    assert_eq!(app.count_rows("friendships").await, 20);
    assert_eq!(app.count_rows("friend_requests").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn cancellation_removes_the_request_and_its_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    cancel_request(&yuna, &minseo).await;

    assert!(
        list_nicknames(&minseo, "/friend-requests/received")
            .await
            .is_empty()
    );
    assert!(list_notification_kinds(&app, &minseo).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn cancellation_after_acceptance_keeps_the_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    accept_request(&minseo, &yuna).await;

    assert_eq!(
        cancel_request(&yuna, &minseo).await["relationship"],
        "friend"
    );

    assert_eq!(app.count_rows("friendships").await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fourth_request_to_one_student_in_a_day_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    for _ in 0..3 {
        send_request(&yuna, &minseo).await.assert_status_ok();
        cancel_request(&yuna, &minseo).await;
    }

    send_request(&yuna, &minseo)
        .await
        .assert_error(429, "rate_limited");

    assert_eq!(app.count_rows("friend_requests").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn addressee_must_be_another_student_of_the_school(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let outsider = app.create_student_of_another_school("Hana").await;
    let moderator = app.create_moderator(app.school_id).await;

    for addressee in [&yuna, &outsider, &moderator] {
        send_request(&yuna, addressee)
            .await
            .assert_error(404, "not_found");
    }

    assert_eq!(app.count_rows("friend_requests").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_send_or_accept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    app.insert_suspension(&minseo).await;

    send_request(&minseo, &yuna)
        .await
        .assert_error(403, "suspended");
    accept_request(&minseo, &yuna)
        .await
        .assert_error(403, "suspended");

    assert_eq!(app.count_rows("friendships").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_receives_requests(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    app.insert_suspension(&minseo).await;

    send_request(&yuna, &minseo).await.assert_status_ok();

    assert_eq!(
        list_nicknames(&minseo, "/friend-requests/received").await,
        ["Yuna"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn requests_with_one_timestamp_are_paged_without_loss(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    for index in 0..21 {
        let student = app.create_student(&format!("student{index}")).await;
        send_request(&yuna, &student).await;
        send_request(&student, &minseo).await;
    }

    assert_eq!(
        list_nicknames(&yuna, "/friend-requests/sent").await.len(),
        21
    );
    assert_eq!(
        list_nicknames(&minseo, "/friend-requests/received")
            .await
            .len(),
        21
    );
}
