//! Start and shutdown of the tasks that requests and sockets depend on.

use anyhow::{Context, anyhow};
use tokio::task::JoinSet;
use tokio_util::{sync::CancellationToken, task::AbortOnDropHandle};

use crate::{
    auth::run_session_reader,
    chat::{prune_rate_limiter, spawn_message_writers},
    page_reader::PageReader,
    realtime::Relay,
    state::AppState,
    votes::spawn_vote_writers,
};

/// The workers of the batch queues, and the relay. Dropping this aborts them.
pub struct BackgroundTasks {
    state: AppState,
    notifier: AbortOnDropHandle<()>,
    notifier_stop_token: CancellationToken,
    other_tasks: JoinSet<()>,
}

impl BackgroundTasks {
    pub async fn start(state: &AppState) -> anyhow::Result<Self> {
        let relay = Relay::new(state.clone());
        let listener = relay
            .connect_listener()
            .await
            .context("cannot listen for relayed events")?;

        let mut other_tasks = JoinSet::new();
        other_tasks.spawn(relay.clone().run_listener(listener));
        other_tasks.spawn(prune_rate_limiter(state.clone()));
        other_tasks.spawn(run_session_reader(state.clone()));
        PageReader::spawn_workers(state, &mut other_tasks, |state| &state.inbox_reader);
        PageReader::spawn_workers(state, &mut other_tasks, |state| &state.ask_feed_reader);
        PageReader::spawn_workers(state, &mut other_tasks, |state| &state.post_feed_reader);
        spawn_vote_writers(state, &mut other_tasks);
        spawn_message_writers(state, &mut other_tasks);

        let notifier_stop_token = CancellationToken::new();
        let notifier = relay.spawn_notifier(notifier_stop_token.clone());
        Ok(Self {
            state: state.clone(),
            notifier: AbortOnDropHandle::new(notifier),
            notifier_stop_token,
            other_tasks,
        })
    }

    /// Resolves if a task panics. The process must then exit: it would stay ready while that
    /// task's work is left undone.
    pub async fn wait_for_failure(&mut self) -> anyhow::Error {
        let result = tokio::select! {
            result = &mut self.notifier => result,
            Some(result) = self.other_tasks.join_next() => result,
        };
        anyhow!("a background task ended before shutdown: {result:?}")
    }

    /// Call after `state.shutdown` is cancelled. Waits for the sockets to close and for the last
    /// events to be relayed.
    pub async fn stop(mut self) -> anyhow::Result<()> {
        self.state.hub.wait_until_sockets_close().await;
        self.notifier_stop_token.cancel();
        self.notifier.await?;
        self.other_tasks.shutdown().await;
        Ok(())
    }
}
