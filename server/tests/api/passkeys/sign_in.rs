//! Sign-in with a passkey.

use chrono::TimeDelta;
use hallnote_server::passkeys::ceremonies::delete_expired_ceremonies;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{Authenticator, SIGN_IN_START_PATH, finish_sign_in, register_passkey};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

async fn start_with_passkey(pool: PgPool) -> (TestApp, TestUser, Authenticator) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let authenticator = register_passkey(&student).await;
    (app, student, authenticator)
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn passkey_signs_in_without_an_email(pool: PgPool) {
    let (app, student, mut authenticator) = start_with_passkey(pool).await;

    let tokens = authenticator.sign_in(&app).await.expect_json();

    let access_token = tokens["accessToken"].as_str().unwrap();
    let response = app
        .server
        .get("/me")
        .authorization_bearer(access_token)
        .await;
    assert_eq!(response.expect_json()["id"], json!(student.id));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sign_in_records_the_last_use(pool: PgPool) {
    let (app, student, mut authenticator) = start_with_passkey(pool).await;
    app.clock.advance_by(TimeDelta::days(1));

    authenticator.sign_in(&app).await.assert_status_ok();

    let passkeys = student.get_json("/passkeys").await;
    assert_eq!(passkeys["items"][0]["lastUsedAt"], "2027-03-04T09:01:10Z");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn response_cannot_be_replayed(pool: PgPool) {
    let (app, _, mut authenticator) = start_with_passkey(pool).await;
    let body = authenticator.answer_sign_in(&app).await;
    finish_sign_in(&app, &body).await.assert_status_ok();

    finish_sign_in(&app, &body)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn failed_attempt_consumes_the_challenge(pool: PgPool) {
    let (app, _, mut authenticator) = start_with_passkey(pool).await;
    let body = authenticator.answer_sign_in(&app).await;
    let mut forged_body = body.clone();
    forged_body["credential"]["response"]["signature"] = "AAAA".into();
    finish_sign_in(&app, &forged_body)
        .await
        .assert_error(422, "invalid_passkey");

    finish_sign_in(&app, &body)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn challenge_expires_after_5_minutes(pool: PgPool) {
    let (app, _, mut authenticator) = start_with_passkey(pool).await;
    let body = authenticator.answer_sign_in(&app).await;

    app.clock.advance_by(TimeDelta::minutes(5));

    finish_sign_in(&app, &body)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lower_signature_counter_is_refused(pool: PgPool) {
    let (app, _, mut authenticator) = start_with_passkey(pool).await;
    let earlier_body = authenticator.answer_sign_in(&app).await;

    authenticator.sign_in(&app).await.assert_status_ok();

    finish_sign_in(&app, &earlier_body)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn response_from_another_origin_is_refused(pool: PgPool) {
    let (app, _, mut authenticator) = start_with_passkey(pool).await;

    authenticator.origin = "https://other.hallnote.test".parse().unwrap();

    authenticator
        .sign_in(&app)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn user_handle_of_another_account_is_refused(pool: PgPool) {
    let (app, _, mut authenticator) = start_with_passkey(pool).await;

    authenticator.user_id = app.create_student("Jun").await.id;

    authenticator
        .sign_in(&app)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleting_account_gets_no_session(pool: PgPool) {
    let (app, student, mut authenticator) = start_with_passkey(pool).await;
    app.set_status(&student, "deleting").await;
    let session_count = app.count_rows("sessions").await;

    let response = authenticator.sign_in(&app).await;

    response.assert_error(403, "account_deleting");
    assert_eq!(app.count_rows("sessions").await, session_count);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ip_address_is_limited_to_3000_challenges(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.server.post(SIGN_IN_START_PATH).await.assert_status_ok();
    sqlx::query("update rate_limits set request_count = 3000")
        .execute(&app.pool)
        .await
        .unwrap();

    let response = app.server.post(SIGN_IN_START_PATH).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn job_deletes_only_expired_ceremonies(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.server.post(SIGN_IN_START_PATH).await.assert_status_ok();
    app.clock.advance_by(TimeDelta::minutes(5));
    app.server.post(SIGN_IN_START_PATH).await.assert_status_ok();

    delete_expired_ceremonies(&app.state).await.unwrap();

    assert_eq!(app.count_rows("passkey_ceremonies").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn server_at_an_ip_address_has_no_passkeys(pool: PgPool) {
    let app = TestApp::with_overrides(pool, |config, _| {
        config.public_url = "http://127.0.0.1:5173/api".parse().unwrap();
    })
    .await;

    let response = app.server.post(SIGN_IN_START_PATH).await;

    response.assert_error(503, "passkeys_unavailable");
}
