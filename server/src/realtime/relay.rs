//! Carries the hub's envelopes between processes through `LISTEN/NOTIFY`.
//!
//! A process that may have missed an envelope closes all its sockets. The clients then
//! authenticate again and catch up, which covers lost revocations as well as lost events.

use std::{mem, sync::Arc, time::Duration};

use anyhow::Context;
use serde::{Deserialize, Serialize};
use sqlx::{Executor, postgres::PgListener};
use tokio::{
    sync::broadcast::Receiver,
    task::JoinHandle,
    time::{sleep, timeout},
};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{
    hub::Envelope,
    relay_payloads::{decode_payload, encode_payloads},
};
use crate::state::AppState;

const CHANNEL: &str = "realtime";

/// `NOTIFY` takes an instance-wide lock, so a busy process sends few, large batches.
const MIN_BATCH_INTERVAL: Duration = Duration::from_millis(10);
const RETRY_DELAY: Duration = Duration::from_millis(500);

/// A listener only reads, so without a probe it would never notice a half-open connection.
const PROBE_INTERVAL: Duration = Duration::from_secs(15);

#[derive(Serialize, Deserialize)]
struct Batch {
    /// The origin dropped envelopes since its previous batch.
    has_gap: bool,
    envelopes: Vec<Arc<Envelope>>,
}

#[derive(Clone)]
pub struct Relay {
    state: AppState,
    origin_id: Uuid,
}

impl Relay {
    pub fn new(state: AppState) -> Self {
        Self {
            state,
            origin_id: Uuid::new_v4(),
        }
    }

    /// The task ends once `stop_token` is cancelled and every published envelope is relayed.
    pub fn spawn_notifier(self, stop_token: CancellationToken) -> JoinHandle<()> {
        let envelopes = self.state.hub.subscribe_relay();
        tokio::spawn(self.run_notifier(envelopes, stop_token))
    }

    async fn run_notifier(
        self,
        mut envelopes: Receiver<Arc<Envelope>>,
        stop_token: CancellationToken,
    ) {
        loop {
            let mut batch = tokio::select! {
                biased;
                batch = collect_batch(&mut envelopes) => batch,
                () = stop_token.cancelled() => return,
            };
            while let Err(error) = self.notify_batch(&batch).await {
                tracing::error!("cannot relay events: {error:#}");
                if stop_token.is_cancelled() {
                    return;
                }
                // The failed batch may have been delivered, so it is not repeated.
                batch = Batch {
                    has_gap: true,
                    envelopes: Vec::new(),
                };
                sleep(RETRY_DELAY).await;
            }
            sleep(MIN_BATCH_INTERVAL).await;
        }
    }

    async fn notify_batch(&self, batch: &Batch) -> anyhow::Result<()> {
        let payloads = encode_payloads(self.origin_id, &serde_json::to_string(batch)?);
        sqlx::query!(
            "select pg_notify($1, payload) from unnest($2::text[]) as payload",
            CHANNEL,
            &payloads
        )
        .execute(&self.state.pool)
        .await?;
        Ok(())
    }

    pub async fn connect_listener(&self) -> sqlx::Result<PgListener> {
        let mut listener = PgListener::connect_with(&self.state.pool).await?;
        listener.eager_reconnect(false);
        listener.listen(CHANNEL).await?;
        Ok(listener)
    }

    pub async fn run_listener(self, mut listener: PgListener) {
        loop {
            if let Err(error) = self.receive_batches(listener).await {
                tracing::error!("cannot receive relayed events: {error:#}");
            }
            listener = loop {
                match self.connect_listener().await {
                    Ok(listener) => break listener,
                    Err(_) => sleep(RETRY_DELAY).await,
                }
            };
            self.state.hub.end_subscriptions();
        }
    }

    async fn receive_batches(&self, mut listener: PgListener) -> anyhow::Result<()> {
        let mut partial_batch = String::new();
        loop {
            let Ok(result) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
                timeout(PROBE_INTERVAL, listener.execute("select 1")).await??;
                continue;
            };
            let notification = result?.context("the connection was closed")?;
            let payload = decode_payload(notification.payload()).context("malformed payload")?;
            if payload.origin_id == self.origin_id {
                continue;
            }

            partial_batch.push_str(payload.chunk);
            if payload.is_last {
                self.deliver_batch(&serde_json::from_str(&mem::take(&mut partial_batch))?);
            }
        }
    }

    fn deliver_batch(&self, batch: &Batch) {
        if batch.has_gap {
            self.state.hub.end_subscriptions();
        }
        for envelope in &batch.envelopes {
            self.state.hub.deliver_locally(envelope);
        }
    }
}

/// Waits for one envelope and takes all that are queued behind it.
async fn collect_batch(envelopes: &mut Receiver<Arc<Envelope>>) -> Batch {
    // `None` stands for the envelopes that overflowed the channel.
    let mut results = vec![envelopes.recv().await.ok()];
    while !envelopes.is_empty() {
        results.push(envelopes.try_recv().ok());
    }
    Batch {
        has_gap: results.iter().any(Option::is_none),
        envelopes: results.into_iter().flatten().collect(),
    }
}
