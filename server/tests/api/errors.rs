//! Refusals that happen before a handler runs use the same body as all others.

use hallnote_server::error::{ApiError, ErrorCode};
use serde_json::json;
use sqlx::{Executor, PgPool};

use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn unknown_path_has_an_error_code(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unsupported_method_has_an_error_code(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/auth/refresh")
        .await
        .assert_error(405, "method_not_allowed");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn missing_json_field_has_an_error_code(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.server.post("/auth/refresh").json(&json!({})).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn oversized_body_has_an_error_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let body = json!({ "refreshToken": "a".repeat(256 * 1024) });

    let response = app.server.post("/auth/refresh").json(&body).await;

    response.assert_error(413, "body_too_large");
}

#[sqlx::test(migrations = false)]
async fn write_to_a_read_only_database_can_be_retried(pool: PgPool) {
    let mut transaction = pool.begin_with("begin read only").await.unwrap();

    let result = transaction.execute("create table notes ()").await;

    let error = ApiError::from(result.unwrap_err());
    assert_eq!(error.code, ErrorCode::ServiceUnavailable);
}
