//! The jobs that publish due notifications and delete expired ones.

use super::{
    queries::{KindRecipients, claim_due_notifications, delete_expired_batch},
    schemas::NotificationArrival,
};
use crate::{realtime::ServerEvent, state::AppState};

pub const BATCH_SIZE: i64 = 1000;

/// Tells each recipient which kinds of notification became visible. An event holds nothing else, so
/// a batch is one envelope per kind, and a delivery boundary cannot overflow the hub's channels.
pub async fn publish_due_notifications(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    loop {
        let batch = claim_due_notifications(&state.pool, now, BATCH_SIZE).await?;
        if batch.is_empty() {
            return Ok(());
        }
        for KindRecipients {
            kind,
            recipient_ids,
        } in batch
        {
            let event = ServerEvent::NotificationNew(NotificationArrival { kind });
            state.hub.publish_event(&recipient_ids, &event);
        }
    }
}

pub async fn delete_expired_notifications(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    while delete_expired_batch(&state.pool, now, BATCH_SIZE).await? > 0 {}
    Ok(())
}
