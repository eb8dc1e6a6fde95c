//! Group commit: a writer stores all its waiting messages in one statement, then acknowledges and
//! publishes them.

use std::{array, slice};

use metrics::counter;
use tokio::task::JoinSet;

use super::{
    append::{AppendResult, NewMessage, append_messages},
    schemas::ThreadUnread,
};
use crate::{
    batch_queue::{BatchQueue, Reply},
    error::{ApiError, ApiResult},
    realtime::ServerEvent,
    state::AppState,
};

/// With fewer writers, a message often waits for another's commit. With more, batches get smaller.
const WRITER_COUNT: usize = 3;

/// Partitioned by thread, so that writers never wait for each other's locks and a process
/// publishes the messages of a thread in order.
pub struct MessageQueue {
    partitions: [BatchQueue<NewMessage, AppendResult>; WRITER_COUNT],
}

impl Default for MessageQueue {
    fn default() -> Self {
        Self {
            partitions: array::from_fn(|_| BatchQueue::new(1)),
        }
    }
}

impl MessageQueue {
    pub(super) async fn write_message(&self, message: NewMessage) -> ApiResult<AppendResult> {
        let partition = &self.partitions[message.thread_id.as_u128() as usize % WRITER_COUNT];
        partition.submit_request(message).await
    }
}

pub fn spawn_message_writers(state: &AppState, tasks: &mut JoinSet<()>) {
    for partition_index in 0..WRITER_COUNT {
        tasks.spawn(run_writer(state.clone(), partition_index));
    }
}

async fn run_writer(state: AppState, partition_index: usize) {
    state.message_queue.partitions[partition_index]
        .run_worker(|messages, replies| process_batch(&state, messages, replies))
        .await;
}

async fn process_batch(
    state: &AppState,
    messages: Vec<NewMessage>,
    replies: Vec<Reply<AppendResult>>,
) {
    let results = commit_batch(state, &messages).await;
    for ((message, reply), result) in messages.iter().zip(replies).zip(results) {
        // The recipient gets the message even if the sender has disconnected.
        let _ = reply.send(result.clone());
        publish_result(state, message, result);
    }
}

async fn commit_batch(state: &AppState, messages: &[NewMessage]) -> Vec<AppendResult> {
    match append_messages(state, messages).await {
        Ok(results) => results,
        // Two concurrent sends share a client ID or a photo. Alone, each gets its proper result.
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
            let mut results = Vec::new();
            for message in messages {
                let result = append_messages(state, slice::from_ref(message)).await;
                results.extend(result.unwrap_or_else(|error| refuse_messages(error, 1)));
            }
            results
        }
        Err(error) => refuse_messages(error, messages.len()),
    }
}

fn refuse_messages(error: sqlx::Error, message_count: usize) -> Vec<AppendResult> {
    vec![AppendResult::Refused(ApiError::from(error).code); message_count]
}

fn publish_result(state: &AppState, request: &NewMessage, result: AppendResult) {
    let AppendResult::Stored {
        message,
        recipient_id,
        recipient_unread_count,
    } = result
    else {
        return;
    };
    counter!("hallnote_messages_stored_total").increment(1);
    let unread = ThreadUnread {
        thread_id: message.thread_id,
        unread_count: recipient_unread_count,
        last_sequence_number: message.sequence_number,
    };
    let member_ids = [recipient_id, request.sender_id];
    state.hub.publish_to_other_sessions(
        &member_ids,
        request.session_id,
        &ServerEvent::MessageNew(*message),
    );
    state
        .hub
        .publish_event(&[recipient_id], &ServerEvent::ThreadUnread(unread));
}
