//! Students who verify again: after a rejection, at a moderator's request or at a new school.

use std::time::Duration;

use serde_json::json;
use sqlx::PgPool;

use super::helpers::{create_applicant, submit_id_photo, verify_by_location};
use crate::{
    friends::helpers::send_request,
    support::{MIGRATOR, ResponseExt, StudentOptions, TestApp, TestUser},
};

async fn require_photo_verification(app: &TestApp, student: &TestUser) {
    sqlx::query(
        "update users set status = 'unverified', requires_photo_verification = true where id = $1",
    )
    .bind(student.id)
    .execute(&app.pool)
    .await
    .unwrap();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn rejected_student_can_submit_another_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    app.set_status(&applicant, "rejected").await;

    let me = submit_id_photo(&applicant, app.school_id)
        .await
        .expect_json();

    assert_eq!(me["status"], "pending");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn required_photo_excludes_the_location_check(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    require_photo_verification(&app, &student).await;

    let response = verify_by_location(&student, app.school_id).await;

    response.assert_error(403, "location_check_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn required_photo_excludes_other_schools(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let other_school_id = app.create_school().await;
    require_photo_verification(&app, &student).await;

    verify_by_location(&student, other_school_id)
        .await
        .assert_error(403, "forbidden");
    submit_id_photo(&student, other_school_id)
        .await
        .assert_error(403, "forbidden");

    assert_eq!(app.count_rows("verifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn same_school_keeps_the_nickname_and_the_friends(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.create_friend(&student, "Minseo").await;
    require_photo_verification(&app, &student).await;

    let me = submit_id_photo(&student, app.school_id).await.expect_json();

    assert_eq!(me["nickname"], "Yuna");
    assert_eq!(app.count_rows("friendships").await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn new_school_clears_the_friendships(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.create_friend(&student, "Minseo").await;
    app.set_status(&student, "unverified").await;

    verify_by_location(&student, app.create_school().await)
        .await
        .assert_status_ok();

    assert_eq!(app.count_rows("friendships").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn new_school_withdraws_a_friend_request_with_its_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let classmate = app.create_student("Minseo").await;
    send_request(&student, &classmate)
        .await
        .assert_status_success();
    app.set_status(&student, "unverified").await;

    verify_by_location(&student, app.create_school().await)
        .await
        .assert_status_ok();

    assert_eq!(app.count_rows("friend_requests").await, 0);
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nickname_that_is_available_at_the_new_school_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.set_status(&student, "unverified").await;

    let me = verify_by_location(&student, app.create_school().await)
        .await
        .expect_json();

    assert_eq!(me["nickname"], "Yuna");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nickname_that_is_taken_at_the_new_school_is_cleared(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let new_school_id = app.create_school().await;
    let options = StudentOptions {
        school_id: Some(new_school_id),
        ..StudentOptions::default()
    };
    app.create_student_with("YUNA", options).await;
    app.set_status(&student, "unverified").await;

    let response = verify_by_location(&student, new_school_id).await;

    response.assert_json_contains(&json!({ "status": "verified", "nickname": null }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn photo_requirement_during_a_location_check_refuses_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    // This lock pauses the request between its first read of the account and its transaction.
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("lock table rate_limits")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let (response, ()) = tokio::join!(verify_by_location(&applicant, app.school_id), async {
        app.wait_until_query_blocks("relation", Duration::from_secs(30))
            .await;
        require_photo_verification(&app, &applicant).await;
        transaction.commit().await.unwrap();
    });

    response.assert_error(403, "location_check_unavailable");
}
