//! Profile Setup.

use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::create_student_without_profile;
use crate::{
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
    uploads::helpers::{download_photo, upload_photo},
};

async fn create_profile(student: &TestUser, nickname: &str) -> TestResponse {
    student
        .post("/me/profile")
        .json(&json!({ "nickname": nickname, "gender": "x" }))
        .await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn profile_opens_the_student_routes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;
    student
        .get("/badges")
        .await
        .assert_error(403, "profile_required");

    let response = create_profile(&student, " Yuna ").await;

    response.assert_json_contains(&json!({ "nickname": "Yuna", "gender": "x" }));
    student.get("/badges").await.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suggestion_to_classmates_is_off_until_chosen(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;

    let me = create_profile(&student, "Yuna").await.expect_json();

    assert_eq!(me["suggestToClassmates"], false);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn avatar_uploaded_before_the_profile_is_served(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;
    let photo = upload_photo(&student).await;

    let body = json!({ "nickname": "Yuna", "gender": "f", "avatar": photo["path"] });
    let me = student.post("/me/profile").json(&body).await.expect_json();

    download_photo(&app, &me["avatarUrl"])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_requests_for_one_nickname_have_one_winner(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;
    let other_student = create_student_without_profile(&app).await;

    let responses = tokio::join!(
        create_profile(&student, "Yuna"),
        create_profile(&other_student, "YUNA")
    );

    let mut statuses = [responses.0.status_code(), responses.1.status_code()];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_setup_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = create_profile(&student, "Minseo").await;

    response.assert_json_contains(&json!({ "nickname": "Yuna", "gender": "f" }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_cannot_create_a_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;

    create_profile(&user, "Yuna")
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_cannot_create_a_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let moderator = app.create_moderator(app.school_id).await;

    create_profile(&moderator, "Yuna")
        .await
        .assert_error(403, "forbidden");
}
