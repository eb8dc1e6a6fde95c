//! The server under test.

use std::{net::SocketAddr, sync::Arc};

use axum_test::TestServer;
use chrono::TimeDelta;
use clap::{Args, Command, FromArgMatches};
use hallnote_server::{
    background_tasks::BackgroundTasks,
    config::Config,
    database::PLANNER_SETTINGS,
    router::build_router,
    state::{AppState, Dependencies},
};
use lettre::transport::stub::AsyncStubTransport;
use object_store::memory::InMemory;
use sqlx::PgPool;
use uuid::Uuid;

use super::{clock::TestClock, fixtures::insert_school};

/// The server on a loopback port, with a fixed clock, an in-memory photo store and one school.
pub struct TestApp {
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<TestClock>,
    pub mailer: AsyncStubTransport,
    /// The school of new students, at latitude 37.55 and longitude 126.92.
    pub school_id: Uuid,
    _background_tasks: BackgroundTasks,
}

impl TestApp {
    pub async fn new(pool: PgPool) -> Self {
        Self::with_overrides(pool, |_, _| {}).await
    }

    pub async fn with_overrides(
        pool: PgPool,
        apply_overrides: impl FnOnce(&mut Config, &mut Dependencies),
    ) -> Self {
        pool.set_connect_options((*pool.connect_options()).clone().options(PLANNER_SETTINGS));
        let clock = Arc::new(TestClock::default());
        let mailer = AsyncStubTransport::new_ok();
        let mut config = build_default_config();
        let mut dependencies = Dependencies {
            pool: pool.clone(),
            clock: clock.clone(),
            mailer: Arc::new(mailer.clone()),
            upload_store: Arc::new(InMemory::new()),
        };
        apply_overrides(&mut config, &mut dependencies);
        let state = AppState::new(config, dependencies).unwrap();

        Self {
            _background_tasks: BackgroundTasks::start(&state).await.unwrap(),
            server: Arc::new(start_server(&state)),
            school_id: insert_school(&pool).await,
            state,
            pool,
            clock,
            mailer,
        }
    }

    /// Advances the clock by one delivery interval, so that every vote, answer and interest is visible.
    pub fn deliver_anonymous_items(&self) {
        let interval_seconds = self.state.config.anonymous_delivery_interval_seconds.get();
        self.clock
            .advance_by(TimeDelta::seconds(interval_seconds.into()));
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

fn start_server(state: &AppState) -> TestServer {
    let service = build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    TestServer::builder().http_transport().build(service)
}

/// The production defaults, whatever the environment of the test process holds.
fn build_default_config() -> Config {
    let matches = Config::augment_args(Command::new("serve"))
        .mut_args(|argument| argument.env(None))
        .get_matches_from([
            "serve",
            "--public-url=https://hallnote.test",
            "--jwt-secret=0123456789abcdef0123456789abcdef",
            "--smtp-url=smtp://localhost",
            "--mail-from=Hallnote <hello@hallnote.test>",
            "--upload-store-url=memory:///",
        ]);
    Config::from_arg_matches(&matches).unwrap()
}
