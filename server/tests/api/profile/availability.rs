//! The availability of a nickname.

use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::create_student_without_profile;
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

async fn check_nickname(user: &TestUser, nickname: &str) -> TestResponse {
    user.get("/nicknames/availability")
        .add_query_param("nickname", nickname)
        .await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nickname_is_taken_in_any_case_width_or_spacing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;
    app.create_student("Yuna K").await;

    for nickname in ["yuna k", " YUNA K ", "Ｙｕｎａ K", "Yuna  K"] {
        check_nickname(&student, nickname)
            .await
            .assert_json(&json!({ "isAvailable": false }));
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nickname_used_at_another_school_is_available(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;
    app.create_student_of_another_school("Yuna").await;

    check_nickname(&student, "Yuna")
        .await
        .assert_json(&json!({ "isAvailable": true }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn own_nickname_is_available(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    check_nickname(&student, "YUNA")
        .await
        .assert_json(&json!({ "isAvailable": true }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn invalid_nickname_is_refused_with_its_reason(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = create_student_without_profile(&app).await;
    let cases = [
        ("Y", "text_too_short"),
        ("YunaYunaYunaY", "text_too_long"),
        ("Yu\u{200B}na", "invalid_characters"),
        ("fuck you", "text_blocked"),
    ];

    for (nickname, expected_code) in cases {
        let response = check_nickname(&student, nickname).await;

        response.assert_json_contains(&json!({ "code": expected_code, "field": "nickname" }));
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pending_student_cannot_look_up_nicknames(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.set_status(&student, "pending").await;

    check_nickname(&student, "Minseo")
        .await
        .assert_error(403, "not_verified");
}
