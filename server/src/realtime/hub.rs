//! Routes events and revocations to the sockets of a user.

use std::sync::Arc;

use dashmap::DashMap;
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use tokio_util::task::{TaskTracker, task_tracker::TaskTrackerToken};
use uuid::Uuid;

use super::{ServerEvent, close_reason::CloseReason};

/// A socket that falls further behind is closed. Every connected user allocates all the slots.
const USER_CHANNEL_CAPACITY: usize = 64;
const RELAY_CHANNEL_CAPACITY: usize = 8192;
const MAX_SOCKETS_PER_USER: usize = 16;

#[derive(Serialize, Deserialize)]
pub(super) struct Envelope {
    user_ids: Vec<Uuid>,
    pub command: Command,
}

#[derive(Serialize, Deserialize)]
pub(super) enum Command {
    Send {
        frame: String,
        excluded_session_id: Option<Uuid>,
    },
    CloseSession(Uuid),
    CloseAllSessions,
}

struct UserChannel {
    sender: broadcast::Sender<Arc<Envelope>>,
    socket_count: usize,
}

/// Publishing never waits or fails, and reaches every process. Publish after the commit.
pub struct Hub {
    user_channels: DashMap<Uuid, UserChannel>,
    relay_channel: broadcast::Sender<Arc<Envelope>>,
    open_sockets: TaskTracker,
}

impl Default for Hub {
    fn default() -> Self {
        Self {
            user_channels: DashMap::new(),
            relay_channel: broadcast::Sender::new(RELAY_CHANNEL_CAPACITY),
            open_sockets: TaskTracker::new(),
        }
    }
}

impl Hub {
    pub fn publish_event(&self, user_ids: &[Uuid], event: &ServerEvent) {
        let frame = event.encode_frame();
        self.publish_command(
            user_ids,
            Command::Send {
                frame,
                excluded_session_id: None,
            },
        );
    }

    /// Publishes `event` to every session of `user_ids` except `session_id`.
    pub fn publish_to_other_sessions(
        &self,
        user_ids: &[Uuid],
        session_id: Uuid,
        event: &ServerEvent,
    ) {
        let frame = event.encode_frame();
        self.publish_command(
            user_ids,
            Command::Send {
                frame,
                excluded_session_id: Some(session_id),
            },
        );
    }

    pub fn close_session_sockets(&self, user_id: Uuid, session_id: Uuid) {
        self.publish_command(&[user_id], Command::CloseSession(session_id));
    }

    pub fn close_user_sockets(&self, user_id: Uuid) {
        self.publish_command(&[user_id], Command::CloseAllSessions);
    }

    pub fn count_open_sockets(&self) -> usize {
        self.open_sockets.len()
    }

    fn publish_command(&self, user_ids: &[Uuid], command: Command) {
        let envelope = Arc::new(Envelope {
            user_ids: user_ids.to_vec(),
            command,
        });
        self.deliver_locally(&envelope);
        // `send` fails only when nothing is subscribed.
        let _ = self.relay_channel.send(envelope);
    }

    pub(super) fn deliver_locally(&self, envelope: &Arc<Envelope>) {
        for user_id in &envelope.user_ids {
            if let Some(channel) = self.user_channels.get(user_id) {
                let _ = channel.sender.send(envelope.clone());
            }
        }
    }

    /// Ends every subscription of this process, which closes its socket with `EventsLost`.
    pub(super) fn end_subscriptions(&self) {
        self.user_channels.clear();
    }

    pub(super) fn subscribe_user(&self, user_id: Uuid) -> Result<Subscription<'_>, CloseReason> {
        let mut channel = self
            .user_channels
            .entry(user_id)
            .or_insert_with(|| UserChannel {
                sender: broadcast::Sender::new(USER_CHANNEL_CAPACITY),
                socket_count: 0,
            });
        if channel.socket_count == MAX_SOCKETS_PER_USER {
            return Err(CloseReason::TooManySockets);
        }
        channel.socket_count += 1;
        Ok(Subscription {
            hub: self,
            user_id,
            receiver: channel.sender.subscribe(),
        })
    }

    pub(super) fn subscribe_relay(&self) -> broadcast::Receiver<Arc<Envelope>> {
        self.relay_channel.subscribe()
    }

    /// Counts a socket as open until the returned token is dropped.
    pub(super) fn track_socket(&self) -> TaskTrackerToken {
        self.open_sockets.token()
    }

    pub async fn wait_until_sockets_close(&self) {
        self.open_sockets.close();
        self.open_sockets.wait().await;
    }
}

pub(super) struct Subscription<'a> {
    hub: &'a Hub,
    user_id: Uuid,
    pub receiver: broadcast::Receiver<Arc<Envelope>>,
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        self.hub
            .user_channels
            .remove_if_mut(&self.user_id, |_, channel| {
                // After `end_subscriptions`, the entry belongs to newer sockets.
                if !self.receiver.is_closed() {
                    channel.socket_count -= 1;
                }
                channel.socket_count == 0
            });
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::from_u128(1);

    #[test]
    fn last_subscription_frees_the_channel() {
        let hub = Hub::default();
        let subscriptions = [hub.subscribe_user(USER_ID), hub.subscribe_user(USER_ID)];

        drop(subscriptions);

        assert!(hub.user_channels.is_empty());
    }

    #[test]
    fn ended_subscription_does_not_remove_its_successor() {
        let hub = Hub::default();
        let ended_subscription = hub.subscribe_user(USER_ID).unwrap();
        hub.end_subscriptions();
        let subscription = hub.subscribe_user(USER_ID).unwrap();

        drop(ended_subscription);

        assert!(!subscription.receiver.is_closed());
    }
}
