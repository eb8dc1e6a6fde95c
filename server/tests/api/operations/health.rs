//! The liveness and readiness probes.

use sqlx::PgPool;

use crate::{
    support::{MIGRATOR, ResponseExt, TestApp},
    uploads::helpers::start_app_with_failing_store,
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn process_without_a_database_is_not_ready(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.state.pool.close().await;

    let response = app.server.get("/health/ready").await;

    response.assert_error(503, "service_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn process_without_a_database_is_live(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.state.pool.close().await;

    let response = app.server.get("/health/live").await;

    response.assert_status_no_content();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn process_without_a_photo_store_is_ready(pool: PgPool) {
    let (app, _store_root) = start_app_with_failing_store(pool).await;

    let response = app.server.get("/health/ready").await;

    response.assert_status_no_content();
}
