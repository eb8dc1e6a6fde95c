//! Opening and listing threads.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{Conversation, open_thread, send_text};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

async fn assert_thread_is_absent(chat: &Conversation, viewer: &TestUser) {
    let read_mark = json!({ "sequenceNumber": 1 });
    viewer
        .get(&chat.build_path(""))
        .await
        .assert_error(404, "not_found");
    viewer
        .get(&chat.build_path("/messages"))
        .await
        .assert_error(404, "not_found");
    viewer
        .post(&chat.build_path("/read"))
        .json(&read_mark)
        .await
        .assert_error(404, "not_found");
    assert_eq!(viewer.get_json("/threads").await["items"], json!([]));
    assert_eq!(viewer.get_json("/badges").await["unreadMessageCount"], 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn both_friends_open_the_same_thread(pool: PgPool) {
    let chat = Conversation::new(pool).await;

    assert_eq!(
        open_thread(&chat.recipient, &chat.sender).await,
        chat.thread_id
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn thread_cannot_be_opened_without_a_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Minseo").await;
    let classmate = app.create_student("Yuna").await;

    let response = student
        .post("/threads")
        .json(&json!({ "friendId": classmate.id }))
        .await;

    response.assert_error(404, "not_found");
    assert_eq!(app.count_rows("threads").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_cannot_list_threads(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.create_account()
        .await
        .get("/threads")
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn empty_thread_is_not_listed(pool: PgPool) {
    let chat = Conversation::new(pool).await;

    assert_eq!(
        chat.recipient.get_json("/threads").await["items"],
        json!([])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn list_shows_the_peer_the_last_message_and_the_unread_count(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.send_text("first").await;
    let last_message = chat.send_text("second").await;

    let page = chat.recipient.get_json("/threads").await;

    let expected_thread = json!({
        "id": chat.thread_id,
        "peer": { "id": chat.sender.id, "nickname": "Minseo", "avatarUrl": null },
        "lastMessage": last_message,
        "unreadCount": 2,
        "isReadOnly": false,
    });
    assert_eq!(page["items"], json!([expected_thread]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn list_pages_from_the_most_recently_active_thread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Minseo").await;
    for index in 0..21 {
        let friend = app.create_friend(&student, &format!("friend{index}")).await;
        app.clock.advance_by(TimeDelta::seconds(1));
        send_text(&app, &friend, &student, "hello").await;
    }

    let first_page = student.get_json("/threads").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = student.get_json(&format!("/threads?cursor={cursor}")).await;

    assert_eq!(first_page["items"][0]["peer"]["nickname"], "friend20");
    assert_eq!(second_page["items"][0]["peer"]["nickname"], "friend0");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unfriending_leaves_the_thread_read_only(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let message = chat.send_text("hello").await;

    chat.app.delete_friendships(&chat.sender).await;

    assert_eq!(
        chat.recipient.get_json(&chat.build_path("")).await["isReadOnly"],
        true
    );
    assert_eq!(chat.fetch_messages(&chat.recipient).await, json!([message]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_removes_the_thread_for_both_members(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.send_text("hello").await;
    send_text(&chat.app, &chat.recipient, &chat.sender, "hi").await;

    chat.insert_block().await;

    assert_thread_is_absent(&chat, &chat.sender).await;
    assert_thread_is_absent(&chat, &chat.recipient).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn peers_deletion_request_removes_the_thread(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.send_text("hello").await;

    chat.app.set_status(&chat.sender, "deleting").await;

    assert_thread_is_absent(&chat, &chat.recipient).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn non_member_cannot_see_the_thread(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    chat.send_text("hello").await;

    let non_member = chat.app.create_friend(&chat.sender, "Dohyun").await;

    assert_thread_is_absent(&chat, &non_member).await;
}
