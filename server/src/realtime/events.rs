//! Every frame is `{"event": name, "data": payload}`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    chat::schemas::{Message, MessageAck, MessageVisibility, SendMessageRequest, ThreadUnread},
    notifications::schemas::NotificationArrival,
};

#[derive(Serialize, ToSchema)]
#[serde(tag = "event", content = "data")]
pub enum ServerEvent {
    /// The first event of a socket. Every later change arrives as an event, so the client can now
    /// fetch what it missed.
    #[serde(rename = "connection:ready")]
    ConnectionReady,
    #[serde(rename = "connection:pong")]
    Pong,
    /// The response of `GET /me` or `GET /badges` may have changed.
    #[serde(rename = "account:changed")]
    AccountChanged,
    #[serde(rename = "message:ack")]
    MessageAck(MessageAck),
    #[serde(rename = "message:new")]
    MessageNew(Message),
    #[serde(rename = "message:hidden")]
    MessageHidden(MessageVisibility),
    #[serde(rename = "thread:unread")]
    ThreadUnread(ThreadUnread),
    #[serde(rename = "notification:new")]
    NotificationNew(NotificationArrival),
}

impl ServerEvent {
    pub fn encode_frame(&self) -> String {
        serde_json::to_string(self).expect("an event has only string keys")
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "event", content = "data")]
pub enum ClientEvent {
    /// The heartbeat. JavaScript can neither send nor observe WebSocket ping frames.
    #[serde(rename = "connection:ping")]
    Ping,
    #[serde(rename = "message:send")]
    MessageSend(SendMessageRequest),
}
