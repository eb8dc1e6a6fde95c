//! Set-up and requests for tests of one-to-one chat.

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestSocket, TestUser, get_id};

/// Returns the ID of the thread between two friends.
pub async fn open_thread(student: &TestUser, friend: &TestUser) -> Uuid {
    let body = json!({ "friendId": friend.id });
    get_id(&student.post("/threads").json(&body).await.expect_json())
}

/// Sends one text between two friends on a socket of its own, and returns the ack.
pub async fn send_text(
    app: &TestApp,
    sender: &TestUser,
    recipient: &TestUser,
    text: &str,
) -> Value {
    let thread_id = open_thread(sender, recipient).await;
    app.connect_socket(sender)
        .await
        .send_message(build_text_request(thread_id, text))
        .await
}

pub fn build_text_request(thread_id: Uuid, text: &str) -> Value {
    json!({ "threadId": thread_id, "clientId": Uuid::new_v4(), "text": text })
}

pub fn build_photo_request(thread_id: Uuid, upload_path: &str) -> Value {
    json!({ "threadId": thread_id, "clientId": Uuid::new_v4(), "photoUrl": upload_path })
}

/// 1,000 grapheme clusters of 35 bytes each.
pub fn build_longest_text() -> String {
    "👩🏽‍❤️‍💋‍👨🏿".repeat(1000)
}

impl TestSocket {
    /// Sends `message:send` and returns its ack, skipping the events that arrive first.
    pub async fn send_message(&mut self, request: Value) -> Value {
        self.send_frame(json!({ "event": "message:send", "data": request }))
            .await;
        loop {
            let mut event = self.receive_event().await;
            if event["event"] == "message:ack" {
                return event["data"].take();
            }
        }
    }
}

/// Two friends, their empty thread, and the sender's socket.
pub struct Conversation {
    pub app: TestApp,
    pub sender: TestUser,
    pub recipient: TestUser,
    pub thread_id: Uuid,
    pub socket: TestSocket,
}

impl Conversation {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::with_overrides(pool, |config, _| {
            config.message_rate_limit_per_second = 1000.try_into().unwrap();
        });
        Self::with_app(app.await).await
    }

    pub async fn with_unread_messages(pool: PgPool, message_count: usize) -> Self {
        let mut chat = Self::new(pool).await;
        for _ in 0..message_count {
            chat.send_text("hello").await;
        }
        chat
    }

    pub async fn with_app(app: TestApp) -> Self {
        let sender = app.create_student("Minseo").await;
        let recipient = app.create_friend(&sender, "Yuna").await;
        Self {
            thread_id: open_thread(&sender, &recipient).await,
            socket: app.connect_socket(&sender).await,
            app,
            sender,
            recipient,
        }
    }

    pub async fn send_text(&mut self, text: &str) -> Value {
        self.socket
            .send_message(build_text_request(self.thread_id, text))
            .await
    }

    pub async fn send_photo(&mut self, upload_path: &str) -> Value {
        self.socket
            .send_message(build_photo_request(self.thread_id, upload_path))
            .await
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/threads/{}{suffix}", self.thread_id)
    }

    pub async fn fetch_messages(&self, viewer: &TestUser) -> Value {
        viewer.get_json(&self.build_path("/messages")).await["items"].take()
    }

    /// The recipient blocks the sender.
    pub async fn insert_block(&self) {
        self.app.delete_friendships(&self.sender).await;
        sqlx::query("insert into blocks (blocker_id, blocked_id, created_at) values ($1, $2, $3)")
            .bind(self.recipient.id)
            .bind(self.sender.id)
            .bind(self.app.state.clock.now())
            .execute(&self.app.pool)
            .await
            .unwrap();
    }
}
