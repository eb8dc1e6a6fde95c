//! Sign-in with an emailed code.

use std::sync::Arc;

use axum_test::TestResponse;
use chrono::TimeDelta;
use futures_util::future::{BoxFuture, join_all};
use hallnote_server::{auth::email_codes::delete_expired_email_codes, mail::Mailer};
use lettre::transport::stub::AsyncStubTransport;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{MIGRATOR, ResponseExt, TestApp};

const EMAIL: &str = "yuna@hallnote.test";

/// Spends one attempt on the code that it was asked to send, then fails.
struct GuessingMailer(PgPool);

impl Mailer for GuessingMailer {
    fn send_message(&self, _message: lettre::Message) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async {
            sqlx::query("update email_codes set attempt_count = 1")
                .execute(&self.0)
                .await?;
            anyhow::bail!("the relay refused the message")
        })
    }
}

async fn create_app_with_mailer(pool: PgPool, mailer: impl Mailer + 'static) -> TestApp {
    TestApp::with_overrides(pool, |_, dependencies| {
        dependencies.mailer = Arc::new(mailer)
    })
    .await
}

async fn start_sign_in(app: &TestApp, email: &str) -> TestResponse {
    app.server
        .post("/auth/email/start")
        .json(&json!({ "email": email }))
        .await
}

async fn request_code(app: &TestApp, email: &str) -> String {
    start_sign_in(app, email).await.assert_status_ok();
    let (_, message) = app.mailer.messages().await.pop().unwrap();
    message.split_once("Subject: ").unwrap().1[..6].to_owned()
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code });
    app.server.post("/auth/email/verify").json(&body).await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn first_sign_in_creates_an_unverified_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = request_code(&app, EMAIL).await;

    let tokens = verify_code(&app, EMAIL, &code).await.expect_json();

    let access_token = tokens["accessToken"].as_str().unwrap();
    let me = app
        .server
        .get("/me")
        .authorization_bearer(access_token)
        .await;
    me.assert_json_contains(&json!({ "email": EMAIL, "status": "unverified" }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn address_is_trimmed_and_case_insensitive(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let typed_email = format!(" {} ", student.email.to_uppercase());
    let code = request_code(&app, &typed_email).await;

    let tokens = verify_code(&app, &typed_email, &code).await.expect_json();

    assert_eq!(tokens["userId"], json!(student.id));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pasted_code_may_contain_spaces(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = request_code(&app, EMAIL).await;

    let response = verify_code(&app, EMAIL, &format!(" {} {}", &code[..3], &code[3..])).await;

    response.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn known_and_unknown_addresses_get_the_same_response(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let known_response = start_sign_in(&app, &student.email).await;
    let unknown_response = start_sign_in(&app, EMAIL).await;

    assert_eq!(known_response.expect_json(), unknown_response.expect_json());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn address_with_a_line_break_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = start_sign_in(&app, "a@hallnote.test\r\nBcc: b@hallnote.test").await;

    response.assert_error(422, "invalid_email");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn address_with_a_quoted_local_part_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = start_sign_in(&app, "\"a b\"@hallnote.test").await;

    response.assert_error(422, "invalid_email");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn code_works_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = request_code(&app, EMAIL).await;
    verify_code(&app, EMAIL, &code).await.assert_status_ok();

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(422, "code_expired");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn code_expires_after_10_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = request_code(&app, EMAIL).await;

    app.clock.advance_by(TimeDelta::minutes(10));

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(422, "code_expired");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn correct_code_is_refused_after_5_incorrect_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = request_code(&app, EMAIL).await;

    for _ in 0..5 {
        verify_code(&app, EMAIL, "incorrect").await;
    }

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(422, "code_expired");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_guesses_share_the_5_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    request_code(&app, EMAIL).await;

    let responses = join_all((0..30).map(|_| verify_code(&app, EMAIL, "incorrect"))).await;

    let compared_count = responses
        .iter()
        .filter(|response| response.text().contains("incorrect_code"))
        .count();
    assert_eq!(compared_count, 5);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeat_within_the_resend_delay_sends_no_second_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    request_code(&app, EMAIL).await;
    app.clock.advance_by(TimeDelta::seconds(10));

    let response = start_sign_in(&app, EMAIL).await;

    response.assert_json(&json!({ "resendAfterSeconds": 20 }));
    assert_eq!(app.mailer.messages().await.len(), 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sixth_unused_code_is_rate_limited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..5 {
        request_code(&app, EMAIL).await;
        app.clock.advance_by(TimeDelta::seconds(30));
    }

    start_sign_in(&app, EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn smtp_failure_is_reported_and_leaves_no_code(pool: PgPool) {
    let app = create_app_with_mailer(pool, AsyncStubTransport::new_error()).await;

    start_sign_in(&app, EMAIL)
        .await
        .assert_error(503, "email_unavailable");

    assert_eq!(app.count_rows("email_codes").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn smtp_failures_do_not_count_toward_the_limit(pool: PgPool) {
    let app = create_app_with_mailer(pool, AsyncStubTransport::new_error()).await;
    for _ in 0..5 {
        start_sign_in(&app, EMAIL).await;
    }

    let response = start_sign_in(&app, EMAIL).await;

    response.assert_error(503, "email_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn undelivered_codes_that_were_guessed_at_count_toward_the_limit(pool: PgPool) {
    let app = create_app_with_mailer(pool.clone(), GuessingMailer(pool)).await;
    for _ in 0..5 {
        start_sign_in(&app, EMAIL).await;
    }

    let response = start_sign_in(&app, EMAIL).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn address_padded_with_invisible_characters_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let email = format!("yuna@hall{}note.test", "\u{ad}".repeat(200));

    let response = start_sign_in(&app, &email).await;

    response.assert_error(422, "invalid_email");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn account_with_a_deletion_request_cannot_sign_in(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.set_status(&student, "deleting").await;
    let code = request_code(&app, &student.email).await;

    let response = verify_code(&app, &student.email, &code).await;

    response.assert_error(403, "account_deleting");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn job_deletes_only_expired_codes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    request_code(&app, "expired@hallnote.test").await;
    app.clock.advance_by(TimeDelta::minutes(10));
    let current_code = request_code(&app, EMAIL).await;

    delete_expired_email_codes(&app.state).await.unwrap();

    assert_eq!(app.count_rows("email_codes").await, 1);
    verify_code(&app, EMAIL, &current_code)
        .await
        .assert_status_ok();
}
