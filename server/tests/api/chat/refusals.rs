//! Messages that the server refuses.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{Conversation, build_text_request};
use crate::support::{MIGRATOR, TestApp};

async fn assert_refused(chat: &Conversation, ack: &Value, expected_code: &str) {
    assert_eq!(ack["error"]["code"], expected_code, "ack: {ack}");
    assert_eq!(chat.app.count_rows("messages").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refusal_names_the_client_id(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let request = build_text_request(chat.thread_id, " ");

    let ack = chat.socket.send_message(request.clone()).await;

    assert_eq!(ack["clientId"], request["clientId"]);
    assert_refused(&chat, &ack, "text_too_short").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn text_over_1000_characters_is_refused(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;

    let ack = chat.send_text(&"가".repeat(1001)).await;

    assert_refused(&chat, &ack, "text_too_long").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn filtered_text_is_refused(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;

    let ack = chat.send_text("fuck you").await;

    assert_refused(&chat, &ack, "text_blocked").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn text_together_with_a_photo_is_refused(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let mut request = build_text_request(chat.thread_id, "hello");
    request["photoUrl"] = json!(chat.app.insert_upload(&chat.sender).await);

    let ack = chat.socket.send_message(request).await;

    assert_refused(&chat, &ack, "invalid_request").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn upload_of_another_student_is_refused(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let upload_path = chat.app.insert_upload(&chat.recipient).await;

    let ack = chat.send_photo(&upload_path).await;

    assert_refused(&chat, &ack, "upload_unavailable").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_applies_to_an_open_socket(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.app.insert_suspension(&chat.sender).await;

    let ack = chat.send_text("hello").await;

    assert_refused(&chat, &ack, "suspended").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_still_receives(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.app.insert_suspension(&chat.recipient).await;

    let ack = chat.send_text("hello").await;

    assert_eq!(chat.fetch_messages(&chat.recipient).await, json!([ack]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn former_friend_cannot_send(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.app.delete_friendships(&chat.sender).await;

    let ack = chat.send_text("hello").await;

    assert_refused(&chat, &ack, "not_friends").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocked_student_cannot_send(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.insert_block().await;

    let ack = chat.send_text("hello").await;

    assert_refused(&chat, &ack, "not_found").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn non_member_cannot_send(pool: PgPool) {
    let chat = Conversation::new(pool).await;
    let non_member = chat.app.create_friend(&chat.recipient, "Dohyun").await;
    let mut socket = chat.app.connect_socket(&non_member).await;

    let ack = socket
        .send_message(build_text_request(chat.thread_id, "hello"))
        .await;

    assert_refused(&chat, &ack, "not_found").await;
}

async fn exhaust_rate_limit(pool: PgPool) -> Conversation {
    let mut chat = Conversation::with_app(TestApp::new(pool).await).await;
    for _ in 0..10 {
        chat.send_text("hello").await;
    }
    chat
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn rate_limit_covers_all_sockets_of_an_account(pool: PgPool) {
    let chat = exhaust_rate_limit(pool).await;
    let mut tablet = chat.app.connect_second_device(&chat.sender).await;

    let ack = tablet
        .send_message(build_text_request(chat.thread_id, "hello"))
        .await;

    assert_eq!(ack["error"]["code"], "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn rate_limit_refills_over_time(pool: PgPool) {
    let mut chat = exhaust_rate_limit(pool).await;

    chat.app.clock.advance_by(TimeDelta::milliseconds(100));

    assert_eq!(chat.send_text("hello").await["sequenceNumber"], 11);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_message_of_a_blocked_student_publishes_no_event(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let request = build_text_request(chat.thread_id, "hello");
    chat.socket.send_message(request.clone()).await;
    chat.insert_block().await;
    let mut blocker_socket = chat.app.connect_socket(&chat.recipient).await;

    chat.socket.send_message(request).await;

    blocker_socket.assert_no_event().await;
}
