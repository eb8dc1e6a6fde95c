//! Two `TestApp`s on one database stand for two processes.

use hallnote_server::realtime::ServerEvent;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::sign_out;
use crate::{
    chat::helpers::{Conversation, build_longest_text},
    support::{MIGRATOR, TestApp},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn event_reaches_the_socket_on_each_process_once(pool: PgPool) {
    let (first_app, second_app) = (TestApp::new(pool.clone()).await, TestApp::new(pool).await);
    let user = first_app.create_account().await;
    let mut first_socket = first_app.connect_socket(&user).await;
    let mut second_socket = second_app.connect_socket(&user).await;

    first_app
        .state
        .hub
        .publish_event(&[user.id], &ServerEvent::AccountChanged);

    second_socket.expect_event("account:changed").await;
    // This close follows the first process's own notification, which it must have ignored.
    second_app.state.hub.close_user_sockets(user.id);
    assert_eq!(first_socket.expect_close(4401).await.len(), 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn longest_message_crosses_processes(pool: PgPool) {
    let mut chat = Conversation::new(pool.clone()).await;
    let second_app = TestApp::new(pool).await;
    let mut recipient_socket = second_app.connect_socket(&chat.recipient).await;
    let text = build_longest_text();

    chat.send_text(&text).await;

    assert_eq!(
        recipient_socket.expect_event("message:new").await["text"],
        text
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sign_out_closes_the_socket_on_another_process(pool: PgPool) {
    let (first_app, second_app) = (TestApp::new(pool.clone()).await, TestApp::new(pool).await);
    let user = first_app.create_account().await;
    let mut socket = second_app.connect_socket(&user).await;

    sign_out(&first_app, &user).await;

    socket.expect_close(4401).await;
}

async fn terminate_listeners(pool: &PgPool) {
    sqlx::query(
        "select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and query like 'LISTEN%'",
    )
    .execute(pool)
    .await
    .unwrap();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lost_listener_connection_makes_clients_catch_up(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut socket = app.connect_socket(&app.create_account().await).await;

    terminate_listeners(&app.pool).await;

    socket.expect_close(4409).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reconnected_listener_relays_events(pool: PgPool) {
    let first_app = TestApp::new(pool.clone()).await;
    let user = first_app.create_account().await;
    let mut closed_socket = first_app.connect_socket(&user).await;
    terminate_listeners(&pool).await;
    closed_socket.expect_close(4409).await;
    let mut socket = first_app.connect_socket(&user).await;
    let second_app = TestApp::new(pool).await;

    second_app
        .state
        .hub
        .publish_event(&[user.id], &ServerEvent::AccountChanged);

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn relay_overflow_makes_clients_of_other_processes_catch_up(pool: PgPool) {
    let (first_app, second_app) = (TestApp::new(pool.clone()).await, TestApp::new(pool).await);
    let mut socket = second_app
        .connect_socket(&second_app.create_account().await)
        .await;

    for _ in 0..10_000 {
        first_app
            .state
            .hub
            .publish_event(&[Uuid::nil()], &ServerEvent::AccountChanged);
    }

    socket.expect_close(4409).await;
}
