//! The Prometheus metrics and their labels.

use axum::http::Method;
use axum_test::TestServer;
use hallnote_server::monitoring::{build_metrics_router, build_recorder};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    chat::helpers::send_text,
    support::{MIGRATOR, ResponseExt, TestApp},
};

/// A test and its server share one thread, so a thread-local recorder sees this test alone.
async fn scrape_after<T>(app: &TestApp, action: impl IntoFuture<Output = T>) -> String {
    let recorder = build_recorder().unwrap();
    let _guard = metrics::set_default_local_recorder(&recorder);
    let _output = action.await;
    let server = TestServer::new(build_metrics_router(app.state.clone(), recorder.handle()));
    server.get("/metrics").await.text()
}

#[track_caller]
fn assert_sample(exposition: &str, expected_line: &str) {
    let has_line = exposition.lines().any(|line| line == expected_line);
    assert!(has_line, "expected `{expected_line}` in:\n{exposition}");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_is_labelled_with_its_route_template(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let exposition = scrape_after(&app, student.get(&format!("/threads/{}", Uuid::max()))).await;

    assert_sample(
        &exposition,
        r#"hallnote_http_request_duration_seconds_count{route="GET /threads/{id}",status="404"} 1"#,
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unknown_path_is_no_label(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let exposition = scrape_after(&app, app.server.get("/unknown")).await;

    assert_sample(
        &exposition,
        r#"hallnote_http_request_duration_seconds_count{route="unmatched",status="404"} 1"#,
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unknown_method_is_no_label(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let method = Method::from_bytes(b"UNKNOWN").unwrap();

    let exposition = scrape_after(&app, app.server.method(method, "/me")).await;

    assert_sample(
        &exposition,
        r#"hallnote_http_request_duration_seconds_count{route="unmatched",status="405"} 1"#,
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn open_socket_is_counted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let exposition = scrape_after(&app, app.connect_socket(&student)).await;

    assert_sample(&exposition, "hallnote_open_sockets 1");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn stored_message_is_counted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let sender = app.create_student("Yuna").await;
    let recipient = app.create_friend(&sender, "Minho").await;

    let exposition = scrape_after(&app, send_text(&app, &sender, &recipient, "Hello")).await;

    assert_sample(&exposition, "hallnote_messages_stored_total 1");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn public_listener_has_no_metrics(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.server.get("/metrics").await;

    response.assert_error(404, "not_found");
}
