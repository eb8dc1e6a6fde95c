//! Messages that a report or a moderator hides.

use hallnote_server::chat::set_message_hidden;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::Conversation;
use crate::support::{MIGRATOR, TestUser, get_id};

async fn set_hidden(chat: &Conversation, message: &Value, is_hidden: bool) {
    let mut connection = chat.app.pool.acquire().await.unwrap();
    let change = set_message_hidden(&mut connection, get_id(message), is_hidden).await;
    change.unwrap().publish(&chat.app.state);
}

async fn assert_hidden_for(chat: &Conversation, viewer: &TestUser, mut message: Value) {
    message["text"] = Value::Null;
    message["photo"] = Value::Null;
    message["isHidden"] = json!(true);

    assert_eq!(chat.fetch_messages(viewer).await[0], message);
    assert_eq!(
        viewer.get_json(&chat.build_path("")).await["lastMessage"],
        message
    );
    assert_eq!(
        viewer.get_json("/threads").await["items"][0]["lastMessage"],
        message
    );
    assert_eq!(
        viewer.get_json("/messages/hidden").await["messageIds"],
        json!([message["id"]])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_text_is_on_no_route_of_either_member(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let message = chat.send_text("hello").await;

    set_hidden(&chat, &message, true).await;

    assert_hidden_for(&chat, &chat.recipient, message.clone()).await;
    assert_hidden_for(&chat, &chat.sender, message).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_photo_has_no_url(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let upload_path = chat.app.insert_upload(&chat.sender).await;
    let message = chat.send_photo(&upload_path).await;

    set_hidden(&chat, &message, true).await;

    assert_hidden_for(&chat, &chat.recipient, message).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_message_is_hidden_for_its_reporter_only(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let message = chat.send_text("hello").await;

    chat.app
        .insert_report(&chat.recipient, "message", &message)
        .await;

    assert_eq!(chat.fetch_messages(&chat.sender).await[0], message);
    assert_eq!(
        chat.sender.get_json("/messages/hidden").await["messageIds"],
        json!([])
    );
    assert_hidden_for(&chat, &chat.recipient, message).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hiding_is_published_to_both_members(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let message = chat.send_text("hello").await;
    let mut recipient_socket = chat.app.connect_socket(&chat.recipient).await;

    set_hidden(&chat, &message, true).await;

    let expected = json!({ "id": message["id"], "threadId": chat.thread_id, "isHidden": true });
    assert_eq!(
        recipient_socket.expect_event("message:hidden").await,
        expected
    );
    assert_eq!(chat.socket.expect_event("message:hidden").await, expected);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn restored_message_has_its_text_again(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let message = chat.send_text("hello").await;
    set_hidden(&chat, &message, true).await;

    set_hidden(&chat, &message, false).await;

    assert_eq!(chat.fetch_messages(&chat.recipient).await, json!([message]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn restoring_a_visible_message_is_not_published_to_its_sender(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let message = chat.send_text("hello").await;
    let mut recipient_socket = chat.app.connect_socket(&chat.recipient).await;

    set_hidden(&chat, &message, false).await;

    assert_eq!(
        recipient_socket.expect_event("message:hidden").await["isHidden"],
        false
    );
    chat.socket.assert_no_event().await;
}
