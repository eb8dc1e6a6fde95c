//! The effect of a block on friendships, requests and search.

use sqlx::PgPool;

use super::helpers::{block_student, unblock_student};
use crate::{
    friends::helpers::{accept_request, create_pending_request, list_nicknames, send_request},
    support::{MIGRATOR, ResponseExt, TestApp},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_ends_the_friendship_and_its_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    accept_request(&minseo, &yuna).await.assert_status_ok();

    block_student(&minseo, &yuna).await;

    assert_eq!(app.count_rows("friendships").await, 0);
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_removes_requests_in_either_direction(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    let haneul = app.create_student("Haneul").await;
    send_request(&haneul, &yuna).await.assert_status_ok();

    block_student(&yuna, &minseo).await;
    block_student(&yuna, &haneul).await;

    assert_eq!(app.count_rows("friend_requests").await, 0);
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_hides_both_students_from_search(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;

    block_student(&yuna, &minseo).await;

    assert!(list_nicknames(&yuna, "/students?q=minseo").await.is_empty());
    assert!(list_nicknames(&minseo, "/students?q=yuna").await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_refuses_requests_in_both_directions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;

    block_student(&yuna, &minseo).await;

    send_request(&yuna, &minseo)
        .await
        .assert_error(404, "not_found");
    send_request(&minseo, &yuna)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_acceptance_leaves_no_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;

    for index in 0..10 {
        let student = app.create_student(&format!("student{index}")).await;
        send_request(&yuna, &student).await.assert_status_ok();
        tokio::join!(
            block_student(&yuna, &student),
            accept_request(&student, &yuna)
        );
    }

    assert_eq!(app.count_rows("friendships").await, 0);
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_block_is_listed_once_and_only_for_the_blocker(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;

    block_student(&yuna, &minseo).await;
    block_student(&yuna, &minseo).await;

    assert_eq!(list_nicknames(&yuna, "/blocks").await, ["Minseo"]);
    assert!(list_nicknames(&minseo, "/blocks").await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_can_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    app.insert_suspension(&yuna).await;

    block_student(&yuna, &minseo).await;

    assert_eq!(list_nicknames(&yuna, "/blocks").await, ["Minseo"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_with_a_pending_verification_can_be_blocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    app.set_status(&minseo, "pending").await;

    block_student(&yuna, &minseo).await;

    assert_eq!(app.count_rows("blocks").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_another_student_of_the_school_can_be_blocked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let outsider = app.create_student_of_another_school("Hana").await;
    let moderator = app.create_moderator(app.school_id).await;

    for user in [&yuna, &outsider, &moderator] {
        let response = yuna.put(&format!("/blocks/{}", user.id)).await;
        response.assert_error(404, "not_found");
    }

    assert_eq!(app.count_rows("blocks").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unblock_restores_search_but_not_the_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    block_student(&yuna, &minseo).await;

    unblock_student(&yuna, &minseo).await;

    let page = yuna.get_json("/students?q=minseo").await;
    assert_eq!(page["items"][0]["relationship"], "none");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unblock_keeps_the_block_by_the_other_student(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    block_student(&yuna, &minseo).await;
    block_student(&minseo, &yuna).await;

    unblock_student(&yuna, &minseo).await;

    assert_eq!(list_nicknames(&minseo, "/blocks").await, ["Yuna"]);
}
