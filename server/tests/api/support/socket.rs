//! A WebSocket client with assertions on events.

use std::time::Duration;

use axum::http::header::SEC_WEBSOCKET_PROTOCOL;
use axum_test::{TestWebSocket, WsMessage};
use hallnote_server::auth::sessions::create_session;
use serde_json::{Value, json};
use tokio::time::timeout;

use super::{TestApp, TestUser};

/// Turns a missing frame into a failure instead of a hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct TestSocket(TestWebSocket);

impl TestApp {
    /// Opens a socket and waits until it is subscribed.
    pub async fn connect_socket(&self, user: &TestUser) -> TestSocket {
        self.connect_with_token(&user.issue_access_token()).await
    }

    /// Opens a socket in a new session of `user`.
    pub async fn connect_second_device(&self, user: &TestUser) -> TestSocket {
        let tokens = create_session(&self.state, user.id).await.unwrap();
        self.connect_with_token(&tokens.access_token).await
    }

    async fn connect_with_token(&self, access_token: &str) -> TestSocket {
        let mut socket = self.open_socket(access_token).await;
        socket.expect_event("connection:ready").await;
        socket
    }

    pub async fn open_socket(&self, access_token: &str) -> TestSocket {
        let protocols = format!("hallnote.v1, bearer.{access_token}");
        let request = self.server.get_websocket("/socket");
        TestSocket(
            request
                .add_header(SEC_WEBSOCKET_PROTOCOL, protocols)
                .await
                .into_websocket()
                .await,
        )
    }
}

impl TestSocket {
    pub async fn send_frame(&mut self, frame: Value) {
        self.0.send_json(&frame).await;
    }

    /// Asserts the name of the next event and returns its payload.
    pub async fn expect_event(&mut self, expected_name: &str) -> Value {
        let mut event = self.receive_event().await;
        assert_eq!(event["event"], expected_name, "event: {event}");
        event["data"].take()
    }

    /// Asserts that the socket is open and that this process has published nothing to it: the
    /// server sends waiting events before it answers a ping.
    pub async fn assert_no_event(&mut self) {
        self.send_frame(json!({ "event": "connection:ping" })).await;
        self.expect_event("connection:pong").await;
    }

    /// Returns every event that this process has published to the socket since the last read.
    pub async fn drain_events(&mut self) -> Vec<Value> {
        self.send_frame(json!({ "event": "connection:ping" })).await;
        let mut events = Vec::new();
        loop {
            let event = self.receive_event().await;
            if event["event"] == "connection:pong" {
                return events;
            }
            events.push(event);
        }
    }

    /// Asserts the close code, and returns the events that came before it.
    pub async fn expect_close(&mut self, expected_code: u16) -> Vec<Value> {
        let mut events = Vec::new();
        loop {
            match self.receive_frame().await {
                WsMessage::Close(frame) => {
                    assert_eq!(u16::from(frame.unwrap().code), expected_code);
                    return events;
                }
                frame => events.push(parse_event(&frame)),
            }
        }
    }

    pub async fn receive_event(&mut self) -> Value {
        parse_event(&self.receive_frame().await)
    }

    async fn receive_frame(&mut self) -> WsMessage {
        loop {
            let frame = timeout(RECEIVE_TIMEOUT, self.0.receive_message())
                .await
                .expect("no frame arrived");
            if !frame.is_ping() {
                return frame;
            }
        }
    }
}

fn parse_event(frame: &WsMessage) -> Value {
    assert!(frame.is_text(), "expected an event, received {frame:?}");
    serde_json::from_str(frame.to_text().unwrap()).unwrap()
}
