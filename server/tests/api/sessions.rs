//! Access tokens, refresh token rotation and sign-out.

use axum_test::TestResponse;
use chrono::TimeDelta;
use futures_util::future::join_all;
use hallnote_server::auth::{
    schemas::SessionTokens,
    sessions::{create_session, delete_expired_sessions},
};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{MIGRATOR, ResponseExt, TestApp};

async fn sign_in(app: &TestApp) -> SessionTokens {
    let user = app.create_account().await;
    create_session(&app.state, user.id).await.unwrap()
}

async fn send_refresh(app: &TestApp, refresh_token: &str) -> TestResponse {
    let body = json!({ "refreshToken": refresh_token });
    app.server.post("/auth/refresh").json(&body).await
}

async fn rotate_token(app: &TestApp, refresh_token: &str) -> String {
    let tokens = send_refresh(app, refresh_token).await.expect_json();
    tokens["refreshToken"].as_str().unwrap().to_owned()
}

async fn get_me(app: &TestApp, access_token: &str) -> TestResponse {
    app.server
        .get("/me")
        .authorization_bearer(access_token)
        .await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn access_token_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let tokens = sign_in(&app).await;

    app.clock.advance_by(TimeDelta::minutes(15));

    get_me(&app, &tokens.access_token)
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refresh_token_is_not_an_access_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let tokens = sign_in(&app).await;

    get_me(&app, &tokens.refresh_token)
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn consumed_refresh_token_works_while_its_successor_is_unused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let first_token = sign_in(&app).await.refresh_token;
    rotate_token(&app, &first_token).await;

    send_refresh(&app, &first_token).await.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reuse_after_the_successor_was_used_revokes_the_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let first_token = sign_in(&app).await.refresh_token;
    let second_token = rotate_token(&app, &first_token).await;
    let third_token = rotate_token(&app, &second_token).await;

    send_refresh(&app, &first_token)
        .await
        .assert_error(401, "unauthenticated");

    send_refresh(&app, &third_token)
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sign_out_invalidates_the_access_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let tokens = sign_in(&app).await;

    let body = json!({ "refreshToken": tokens.refresh_token });
    app.server.post("/auth/sign-out").json(&body).await;

    get_me(&app, &tokens.access_token)
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn job_deletes_only_expired_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_account().await;
    app.clock.advance_by(TimeDelta::days(90));
    let recent_user = app.create_account().await;

    delete_expired_sessions(&app.state).await.unwrap();

    assert_eq!(app.count_rows("sessions").await, 1);
    recent_user.get("/me").await.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_requests_get_their_own_accounts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let users = join_all((0..30).map(|_| app.create_account())).await;

    let accounts = join_all(users.iter().map(|user| user.get_json("/me"))).await;

    for (user, account) in users.iter().zip(accounts) {
        assert_eq!(account["email"], user.email);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn revoked_session_is_refused_among_concurrent_valid_ones(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (revoked, valid) = (sign_in(&app).await, sign_in(&app).await);
    let body = json!({ "refreshToken": revoked.refresh_token });
    app.server.post("/auth/sign-out").json(&body).await;
    let access_tokens = [&revoked.access_token, &valid.access_token].repeat(10);

    let responses = join_all(access_tokens.iter().map(|token| get_me(&app, token))).await;

    let statuses: Vec<_> = responses.iter().map(TestResponse::status_code).collect();
    assert_eq!(statuses, [401, 200].repeat(10));
}
