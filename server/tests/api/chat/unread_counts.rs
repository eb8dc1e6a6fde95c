//! Unread counts and read marks.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{Conversation, send_text};
use crate::support::{MIGRATOR, ResponseExt, TestUser};

async fn mark_read(chat: &Conversation, sequence_number: i64) -> Value {
    let body = json!({ "sequenceNumber": sequence_number });
    chat.recipient
        .post(&chat.build_path("/read"))
        .json(&body)
        .await
        .expect_json()
}

async fn get_badge(student: &TestUser) -> Value {
    student.get_json("/badges").await["unreadMessageCount"].take()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_member_counts_only_the_others_messages(pool: PgPool) {
    let chat = Conversation::with_unread_messages(pool, 2).await;

    send_text(&chat.app, &chat.recipient, &chat.sender, "hi").await;

    assert_eq!(get_badge(&chat.recipient).await, 2);
    assert_eq!(get_badge(&chat.sender).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn messages_after_the_read_mark_stay_unread(pool: PgPool) {
    let chat = Conversation::with_unread_messages(pool, 3).await;

    mark_read(&chat, 2).await;

    assert_eq!(get_badge(&chat.recipient).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn older_read_mark_does_not_raise_the_count(pool: PgPool) {
    let chat = Conversation::with_unread_messages(pool, 3).await;
    mark_read(&chat, 3).await;

    assert_eq!(mark_read(&chat, 1).await["unreadCount"], 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn read_mark_reaches_the_readers_other_device(pool: PgPool) {
    let chat = Conversation::with_unread_messages(pool, 1).await;
    let mut tablet = chat.app.connect_second_device(&chat.recipient).await;

    mark_read(&chat, 1).await;

    assert_eq!(tablet.expect_event("thread:unread").await["unreadCount"], 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sender_cannot_tell_that_a_message_was_read(pool: PgPool) {
    let mut chat = Conversation::with_unread_messages(pool, 1).await;
    let threads_before = chat.sender.get_json("/threads").await;

    mark_read(&chat, 1).await;

    chat.socket.assert_no_event().await;
    assert_eq!(chat.sender.get_json("/threads").await, threads_before);
}
