//! Opening, authenticating and closing a socket.

use chrono::TimeDelta;
use hallnote_server::realtime::ServerEvent;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::sign_out;
use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_receives_events_on_every_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut phone = app.connect_socket(&user).await;
    let mut tablet = app.connect_second_device(&user).await;

    app.state
        .hub
        .publish_event(&[user.id], &ServerEvent::AccountChanged);

    phone.expect_event("account:changed").await;
    tablet.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn event_reaches_no_other_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut other_socket = app.connect_socket(&app.create_account().await).await;

    app.state
        .hub
        .publish_event(&[user.id], &ServerEvent::AccountChanged);

    other_socket.assert_no_event().await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn handshake_without_a_token_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get_websocket("/socket")
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn token_of_a_revoked_session_is_closed_before_any_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    sign_out(&app, &user).await;

    let mut socket = app.open_socket(&user.issue_access_token()).await;

    assert!(socket.expect_close(4401).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn socket_with_an_expired_token_closes_instead_of_delivering(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut socket = app.connect_socket(&user).await;

    app.clock.advance_by(TimeDelta::minutes(15));
    app.state
        .hub
        .publish_event(&[user.id], &ServerEvent::AccountChanged);

    assert!(socket.expect_close(4401).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sign_out_closes_only_that_sessions_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut phone = app.connect_socket(&user).await;
    let mut tablet = app.connect_second_device(&user).await;

    sign_out(&app, &user).await;

    phone.expect_close(4401).await;
    tablet.assert_no_event().await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn closing_a_users_sockets_covers_every_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut phone = app.connect_socket(&user).await;
    let mut tablet = app.connect_second_device(&user).await;

    app.state.hub.close_user_sockets(user.id);

    phone.expect_close(4401).await;
    tablet.expect_close(4401).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn shutdown_closes_sockets(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut socket = app.connect_socket(&app.create_account().await).await;

    app.state.shutdown.cancel();

    socket.expect_close(1001).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unknown_event_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut socket = app.connect_socket(&app.create_account().await).await;

    socket.send_frame(json!({ "event": "unknown" })).await;

    socket.expect_close(4400).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn frame_over_128_kib_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut socket = app.connect_socket(&app.create_account().await).await;

    socket
        .send_frame(json!({ "event": "connection:ping", "padding": "a".repeat(128 * 1024) }))
        .await;

    socket.expect_close(4400).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn seventeenth_socket_of_an_account_is_closed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut sockets = Vec::new();
    for _ in 0..16 {
        sockets.push(app.connect_socket(&user).await);
    }

    let mut socket = app.open_socket(&user.issue_access_token()).await;

    socket.expect_close(4429).await;
}
