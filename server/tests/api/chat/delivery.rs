//! Storing, acknowledging and delivering a message.

use futures_util::future::join_all;
use hallnote_server::{
    chat::schemas::{MessageAck, MessageRefusal},
    error::{ApiError, ErrorCode},
    realtime::ServerEvent,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{Conversation, build_photo_request, build_text_request};
use crate::support::{MIGRATOR, TestApp, TestSocket, collect_field};

#[sqlx::test(migrator = "MIGRATOR")]
async fn recipient_gets_the_acknowledged_message_and_the_unread_count(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let mut recipient_socket = chat.app.connect_socket(&chat.recipient).await;

    let ack = chat.send_text("library at 5?").await;

    assert_eq!(recipient_socket.expect_event("message:new").await, ack);
    assert_eq!(
        recipient_socket.expect_event("thread:unread").await,
        json!({ "threadId": chat.thread_id, "unreadCount": 1, "lastSequenceNumber": 1 })
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn acknowledged_message_is_stored_trimmed(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;

    let ack = chat.send_text("  library at 5?\n").await;

    assert_eq!(ack["text"], "library at 5?");
    assert_eq!(chat.fetch_messages(&chat.recipient).await, json!([ack]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_the_senders_other_device_gets_a_copy(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let mut tablet = chat.app.connect_second_device(&chat.sender).await;

    let ack = chat.send_text("hello").await;

    assert_eq!(tablet.expect_event("message:new").await, ack);
    chat.socket.assert_no_event().await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn photo_message_attaches_its_upload(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let upload_path = chat.app.insert_upload(&chat.sender).await;

    let ack = chat.send_photo(&upload_path).await;

    assert_eq!(ack["photo"]["path"], upload_path);
    assert_eq!(
        chat.app
            .count_rows("uploads where state = 'attached'")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn resend_is_acknowledged_with_the_first_message(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let request = build_photo_request(chat.thread_id, &chat.app.insert_upload(&chat.sender).await);
    let first_ack = chat.socket.send_message(request.clone()).await;

    let second_ack = chat.socket.send_message(request).await;

    assert_eq!(second_ack, first_ack);
    assert_eq!(chat.app.count_rows("messages").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn resend_repeats_only_the_unread_count_to_the_recipient(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let request = build_text_request(chat.thread_id, "hello");
    chat.socket.send_message(request.clone()).await;
    let mut recipient_socket = chat.app.connect_socket(&chat.recipient).await;

    chat.socket.send_message(request).await;

    assert_eq!(
        recipient_socket.expect_event("thread:unread").await["unreadCount"],
        1
    );
    recipient_socket.assert_no_event().await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pipelined_sends_are_stored_in_order(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;

    for text in ["one", "two", "three"] {
        let request = build_text_request(chat.thread_id, text);
        chat.socket
            .send_frame(json!({ "event": "message:send", "data": request }))
            .await;
    }
    for _ in 0..3 {
        chat.socket.expect_event("message:ack").await;
    }

    let messages = chat.fetch_messages(&chat.recipient).await;
    assert_eq!(
        collect_field(&messages, "text"),
        json!(["three", "two", "one"])
    );
}

/// Sends each request on a socket of its own, all at once, so that they share batches.
async fn send_concurrently(chat: &Conversation, requests: Vec<Value>) -> Vec<Value> {
    let mut sockets = join_all(
        requests
            .iter()
            .map(|_| chat.app.connect_socket(&chat.sender)),
    )
    .await;
    join_all(
        sockets
            .iter_mut()
            .zip(requests)
            .map(|(socket, request)| socket.send_message(request)),
    )
    .await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn waiting_messages_share_a_commit(pool: PgPool) {
    let chat = Conversation::new(pool).await;
    let requests = (0..10).map(|_| build_text_request(chat.thread_id, "hello"));

    send_concurrently(&chat, requests.collect()).await;

    assert_eq!(chat.app.count_rows("messages").await, 10);
    let commit_count = chat
        .app
        .count_rows("(select distinct xmin::text from messages) as commits")
        .await;
    assert!(commit_count < 10, "{commit_count} commits");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refused_and_duplicate_messages_do_not_fail_their_batch(pool: PgPool) {
    let chat = Conversation::new(pool).await;
    let upload_path = chat.app.insert_upload(&chat.sender).await;
    let duplicate = build_text_request(chat.thread_id, "twice");
    let requests = vec![
        build_text_request(chat.thread_id, "first"),
        duplicate.clone(),
        duplicate,
        build_photo_request(chat.thread_id, &upload_path),
        build_photo_request(chat.thread_id, &upload_path),
        build_text_request(chat.thread_id, "last"),
    ];

    let acks = send_concurrently(&chat, requests).await;

    let error_codes: Vec<_> = acks
        .iter()
        .filter_map(|ack| ack["error"]["code"].as_str())
        .collect();
    assert_eq!(error_codes, ["upload_unavailable"]);
    let messages = chat.fetch_messages(&chat.recipient).await;
    assert_eq!(
        collect_field(&messages, "sequenceNumber"),
        json!([4, 3, 2, 1])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn members_on_two_processes_get_gapless_sequence_numbers(pool: PgPool) {
    let mut chat = Conversation::new(pool.clone()).await;
    let second_app = TestApp::new(pool).await;
    let mut recipient_socket = second_app.connect_socket(&chat.recipient).await;
    let send_ten_messages = async |socket: &mut TestSocket| {
        for _ in 0..10 {
            socket
                .send_message(build_text_request(chat.thread_id, "hello"))
                .await;
        }
    };

    tokio::join!(
        send_ten_messages(&mut chat.socket),
        send_ten_messages(&mut recipient_socket)
    );

    let messages = chat.fetch_messages(&chat.recipient).await;
    assert_eq!(
        collect_field(&messages, "sequenceNumber"),
        (1..=20).rev().collect::<Value>()
    );
}

/// Publishes more bytes than the TCP buffers of the recipient's open sockets can hold.
fn fill_tcp_buffers(chat: &Conversation) {
    let padding = ServerEvent::MessageAck(MessageAck::Refused(MessageRefusal {
        client_id: Uuid::nil(),
        error: ApiError::from(ErrorCode::Internal).with_message("a".repeat(1 << 20)),
    }));
    for _ in 0..12 {
        chat.app
            .state
            .hub
            .publish_event(&[chat.recipient.id], &padding);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn client_that_stops_reading_does_not_hold_up_others(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let _stalled_socket = chat.app.connect_socket(&chat.recipient).await;
    fill_tcp_buffers(&chat);
    let mut reading_socket = chat.app.connect_second_device(&chat.recipient).await;

    for _ in 0..40 {
        let ack = chat.send_text("hello").await;

        assert_eq!(reading_socket.expect_event("message:new").await, ack);
        reading_socket.expect_event("thread:unread").await;
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn client_that_stops_reading_is_dropped_and_catches_up(pool: PgPool) {
    let mut chat = Conversation::new(pool).await;
    let mut stalled_socket = chat.app.connect_socket(&chat.recipient).await;
    chat.send_text("received").await;
    fill_tcp_buffers(&chat);
    for _ in 0..40 {
        chat.send_text("missed").await;
    }

    let events = stalled_socket.expect_close(4409).await;

    let last_event = events
        .iter()
        .rfind(|event| event["event"] == "message:new")
        .unwrap();
    let path = format!("/messages?after={}", last_event["data"]["sequenceNumber"]);
    let page = chat.recipient.get_json(&chat.build_path(&path)).await;
    assert_eq!(
        collect_field(&page["items"], "sequenceNumber"),
        (2..=41).rev().collect::<Value>()
    );
}
