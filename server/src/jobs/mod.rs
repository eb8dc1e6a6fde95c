//! Background jobs. Every process runs all of them, so a job must be safe to run concurrently.

use std::{str::FromStr, time::Instant};

use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick};
use cron::Schedule;
use futures_util::future::{BoxFuture, try_join_all};
use metrics::histogram;

use crate::{
    auth, billing, deletion, notifications, passkeys, rate_limit, reports, state::AppState, uploads,
};

const EVERY_SECOND: &str = "* * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "0 0 * * * *";

struct Job {
    name: &'static str,
    /// A cron expression with a seconds field.
    schedule: &'static str,
    run: fn(&AppState) -> BoxFuture<'_, anyhow::Result<()>>,
}

static JOBS: &[Job] = &[
    Job {
        name: "delete_expired_email_codes",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(auth::email_codes::delete_expired_email_codes(state)),
    },
    Job {
        name: "delete_expired_sessions",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(auth::sessions::delete_expired_sessions(state)),
    },
    Job {
        name: "delete_expired_rate_limits",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(rate_limit::delete_expired_rate_limits(state)),
    },
    Job {
        name: "delete_expired_snapshots",
        schedule: EVERY_HOUR,
        run: |state| Box::pin(reports::snapshots::delete_expired_snapshots(state)),
    },
    Job {
        name: "delete_unused_uploads",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(uploads::cleanup::delete_unused_uploads(state)),
    },
    Job {
        name: "delete_expired_passkey_ceremonies",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(passkeys::ceremonies::delete_expired_ceremonies(state)),
    },
    Job {
        name: "apply_due_renewals",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(billing::renewals::apply_due_renewals(state)),
    },
    Job {
        name: "publish_due_notifications",
        schedule: EVERY_SECOND,
        run: |state| Box::pin(notifications::jobs::publish_due_notifications(state)),
    },
    Job {
        name: "delete_expired_notifications",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(notifications::jobs::delete_expired_notifications(state)),
    },
    Job {
        name: "erase_due_accounts",
        schedule: EVERY_MINUTE,
        run: |state| Box::pin(deletion::erasure::erase_due_accounts(state)),
    },
];

/// Runs one apalis worker per job until `state.shutdown` is cancelled.
pub async fn run_jobs(state: &AppState) -> anyhow::Result<()> {
    try_join_all(JOBS.iter().map(|job| supervise_worker(job, state))).await?;
    Ok(())
}

/// apalis-cron stops a worker with a poll error when the next tick is already past, as it is after
/// a slow run. A new worker continues with the next tick that is still ahead.
async fn supervise_worker(job: &'static Job, state: &AppState) -> anyhow::Result<()> {
    let schedule = Schedule::from_str(job.schedule)?;
    while !state.shutdown.is_cancelled() {
        match run_worker(job, schedule.clone(), state.clone()).await {
            Err(WorkerError::BackendError(_)) => {
                tracing::warn!(job = job.name, "job missed a tick")
            }
            result => result?,
        }
    }
    Ok(())
}

async fn run_worker(
    job: &'static Job,
    schedule: Schedule,
    state: AppState,
) -> Result<(), WorkerError> {
    let shutdown = state.shutdown.clone();
    WorkerBuilder::new(job.name)
        .backend(CronScheduler::new(schedule))
        .concurrency(1)
        .data(job)
        .data(state)
        .build(handle_tick)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

/// A failure is only logged: the rows stay due, and the next tick retries them.
async fn handle_tick(_tick: Tick, job: Data<&'static Job>, state: Data<AppState>) {
    let started_at = Instant::now();
    let outcome = match (job.run)(&state).await {
        Ok(()) => "success",
        Err(error) => {
            tracing::error!(job = job.name, "job failed: {error:#}");
            "failure"
        }
    };
    histogram!("hallnote_job_duration_seconds", "name" => job.name, "outcome" => outcome)
        .record(started_at.elapsed());
}
