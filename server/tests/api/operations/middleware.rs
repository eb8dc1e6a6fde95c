//! The headers, timeouts and panic handling that all routes share.

use std::{future::pending, time::Duration};

use axum::{
    Router,
    routing::{MethodRouter, get, post},
};
use axum_test::{TestServer, multipart::MultipartForm};
use hallnote_server::middleware::apply_middleware;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{MIGRATOR, ResponseExt, TestApp};

fn serve_route(route: MethodRouter) -> TestServer {
    TestServer::new(apply_middleware(Router::new().route("/", route)))
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn api_response_may_not_be_cached(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = student.get("/me").await;

    response.assert_header("cache-control", "no-store");
}

#[tokio::test]
async fn cache_policy_of_a_handler_is_kept() {
    let server = serve_route(get(async || [("cache-control", "private")]));

    let response = server.get("/").await;

    response.assert_header("cache-control", "private");
}

#[tokio::test]
async fn each_response_has_its_own_request_id() {
    let server = serve_route(get(async || ()));

    let (first, second) = (server.get("/").await, server.get("/").await);

    assert_ne!(first.header("x-request-id"), second.header("x-request-id"));
}

#[tokio::test]
async fn request_id_of_the_caller_is_replaced() {
    let server = serve_route(get(async || ()));

    let response = server.get("/").add_header("x-request-id", "yuna").await;

    assert!(Uuid::try_parse_ascii(response.header("x-request-id").as_bytes()).is_ok());
}

#[tokio::test]
async fn panic_is_answered_with_an_error_code() {
    let server = serve_route(get(async || -> () { panic!("expected by the test") }));

    server.get("/").await.assert_error(500, "internal");
}

#[tokio::test(start_paused = true)]
async fn stalled_request_is_answered_with_an_error_code() {
    let server = serve_route(get(pending::<()>));

    let response = server.get("/").await;

    response.assert_error(503, "service_unavailable");
}

#[tokio::test(start_paused = true)]
async fn upload_may_take_two_minutes() {
    let server = serve_route(post(|| tokio::time::sleep(Duration::from_secs(120))));

    let response = server.post("/").multipart(MultipartForm::new()).await;

    response.assert_status_ok();
}
