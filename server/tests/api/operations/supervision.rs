//! The failure of a background task.

use std::sync::atomic::{AtomicBool, Ordering};

use hallnote_server::{background_tasks::BackgroundTasks, realtime::ServerEvent};
use sqlx::{PgPool, postgres::PgPoolOptions};

use crate::support::{MIGRATOR, TestApp};

static SHOULD_PANIC: AtomicBool = AtomicBool::new(false);

/// Keeps no idle connection, so every query runs `after_connect` in the task that sends it.
fn build_panicking_pool(pool: &PgPool) -> PgPool {
    PgPoolOptions::new()
        .after_release(|_, _| Box::pin(async { Ok(false) }))
        .after_connect(|_, _| {
            assert!(
                !SHOULD_PANIC.load(Ordering::Relaxed),
                "expected by the test"
            );
            Box::pin(async { Ok(()) })
        })
        .connect_lazy_with(pool.connect_options().as_ref().clone())
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn panic_of_a_background_task_is_reported(pool: PgPool) {
    let app = TestApp::with_overrides(pool, |_, dependencies| {
        dependencies.pool = build_panicking_pool(&dependencies.pool);
    })
    .await;
    let mut tasks = BackgroundTasks::start(&app.state).await.unwrap();
    SHOULD_PANIC.store(true, Ordering::Relaxed);

    app.state
        .hub
        .publish_event(&[], &ServerEvent::AccountChanged);

    let error = tasks.wait_for_failure().await;
    assert!(error.to_string().contains("expected by the test"));
}
